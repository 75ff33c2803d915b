import { LeavingText } from '@/constants/strings/family';
import type { Family, Member } from '@/types/family';

/** What becomes of the family when this member goes, in words. Undefined if it stays as it is. */
export const consequenceOfLeaving = ({ members, paperName }: Family, leaver: Member) => {
  const longestStanding = members.find(({ id }) => id !== leaver.id);
  if (!longestStanding) return LeavingText.lastMember(paperName);
  return leaver.role === 'editor' ? LeavingText.handOver(longestStanding.displayName) : undefined;
};
