import type { Instant } from '@/types/calendar';
import type { DesignId } from '@/types/issues';

export type Member = {
  id: string;
  displayName: string;
  role: 'editor' | 'member';
  joinedAt: Instant;
};

export type Invite = { code: string; expiresAt: Instant };

/** The signed-in person's family, as the `my_family` SQL function returns it. */
export type Family = {
  id: string;
  paperName: string;
  editorId: string;
  timeZone: string;
  defaultDesign: DesignId;
  memberLimit: number;
  planActive: boolean;
  /** Product ids of the packs that the family has. */
  packs: string[];
  createdAt: Instant;
  /** Longest-standing first. */
  members: Member[];
  /** Null for everyone but the editor. */
  invite: Invite | null;
};
