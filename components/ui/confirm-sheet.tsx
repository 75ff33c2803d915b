import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Sheet } from '@/components/ui/sheet';
import { Type } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { messageOf } from '@/lib/failure';

type Props = {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  error?: Error | null;
};

/** Asks before something that cannot be undone. */
export const ConfirmSheet = ({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
  error,
}: Props) => (
  <Sheet
    title={title}
    onClose={onClose}
    footer={
      <>
        <ErrorText message={error && messageOf(error)} />
        <Button look="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
        <Button look="plain" label={CommonText.cancel} onPress={onClose} />
      </>
    }
  >
    <Type kind="reading">{body}</Type>
  </Sheet>
);
