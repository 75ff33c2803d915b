import { useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';

import { NameField } from '@/components/family/name-field';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { StartText } from '@/constants/strings/family';
import { useFamilyChange } from '@/hooks/family/use-family-change';
import { messageOf } from '@/lib/failure';
import { createFamily } from '@/lib/family/membership';
import { isValidName } from '@/lib/family/names';

type Typed = { paperName: string; displayName: string };
type Props = { typed: Typed; onType: (change: Partial<Typed>) => void };

export const CreateForm = ({ typed: { paperName, displayName }, onType }: Props) => {
  const [submitted, setSubmitted] = useState(false);
  const nameInput = useRef<ComponentRef<typeof TextInput>>(null);
  const { mutate, isPending, error } = useFamilyChange(createFamily);

  const submit = () => {
    setSubmitted(true);
    const valid = isValidName('paperName', paperName) && isValidName('displayName', displayName);
    if (valid && !isPending) mutate({ paperName, displayName });
  };

  return (
    <>
      <NameField
        kind="paperName"
        value={paperName}
        onChangeText={(text) => onType({ paperName: text })}
        submitted={submitted}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => nameInput.current?.focus()}
      />
      <NameField
        ref={nameInput}
        kind="displayName"
        value={displayName}
        onChangeText={(text) => onType({ displayName: text })}
        submitted={submitted}
        onSubmitEditing={submit}
      />
      <ErrorText message={error && messageOf(error)} />
      <Button label={StartText.create} busy={isPending} onPress={submit} />
    </>
  );
};
