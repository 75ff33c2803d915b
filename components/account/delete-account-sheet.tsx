import { useMutation } from '@tanstack/react-query';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toasts';
import { AccountText } from '@/constants/strings/account';
import { deleteAccount } from '@/lib/account/sign-out';

const { title, body, confirm, done } = AccountText.deletion;

type Props = {
  /** What becomes of the family, if this person's going changes it. */
  consequence?: string;
  onClose: () => void;
};

export const DeleteAccountSheet = ({ consequence, onClose }: Props) => {
  const deletion = useMutation({ mutationFn: deleteAccount, onSuccess: () => showToast(done) });
  return (
    <ConfirmSheet
      title={title}
      body={consequence ? `${body}\n\n${consequence}` : body}
      confirmLabel={confirm}
      busy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
};
