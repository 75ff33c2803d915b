import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toasts';
import { LeavingText } from '@/constants/strings/family';
import { useFamily } from '@/hooks/family/use-family';
import { useFamilyChange } from '@/hooks/family/use-family-change';
import { consequenceOfLeaving } from '@/lib/family/leaving';
import { leaveFamily } from '@/lib/family/membership';

export const LeaveSheet = ({ onClose }: { onClose: () => void }) => {
  const { family, me } = useFamily();
  const isLast = family.members.length === 1;
  const { mutate, isPending, error } = useFamilyChange(leaveFamily, {
    onDone: () => showToast(LeavingText.done(family.paperName)),
  });
  const paragraphs = [!isLast && LeavingText.body, consequenceOfLeaving(family, me)];

  return (
    <ConfirmSheet
      title={LeavingText.title}
      body={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={isLast ? LeavingText.confirmLast : LeavingText.confirm}
      busy={isPending}
      error={error}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
};
