import { useState } from 'react';

import { NameField } from '@/components/family/name-field';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toasts';
import { Type } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { NameText } from '@/constants/strings/family';
import { SettingsText } from '@/constants/strings/settings';
import { useFamilyChange } from '@/hooks/family/use-family-change';
import { messageOf } from '@/lib/failure';
import { isValidName, type NameKind } from '@/lib/family/names';
import { tidy } from '@/lib/text';

type Props = { kind: NameKind; name: string; save: (name: string) => Promise<unknown> };

const RenameSheet = ({ kind, name, save, onClose }: Props & { onClose: () => void }) => {
  const { title, note, done } = SettingsText.rename[kind];
  const [typed, setTyped] = useState(name);
  const [submitted, setSubmitted] = useState(false);
  const { mutate, isPending, error } = useFamilyChange(save, {
    altersWeeks: kind === 'displayName',
    onDone: () => {
      onClose();
      showToast(done);
    },
  });

  const submit = () => {
    setSubmitted(true);
    if (tidy(typed) === name) onClose();
    else if (isValidName(kind, typed) && !isPending) mutate(typed);
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={error && messageOf(error)} />
          <Button label={CommonText.save} busy={isPending} onPress={submit} />
        </>
      }
    >
      <NameField
        kind={kind}
        value={typed}
        onChangeText={setTyped}
        submitted={submitted}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Type tone="secondary">{note}</Type>
    </Sheet>
  );
};

/** Shows a name in Settings, and opens a sheet to change it. */
export const RenameRow = (props: Props) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row label={NameText[props.kind].label} detail={props.name} onPress={() => setOpen(true)} />
      {open && <RenameSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
};
