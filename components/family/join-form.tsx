import { useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';

import { NameField } from '@/components/family/name-field';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Field } from '@/components/ui/field';
import { StartText } from '@/constants/strings/family';
import { useFamilyChange } from '@/hooks/family/use-family-change';
import { messageOf, reasonOf } from '@/lib/failure';
import { inviteCodeIn } from '@/lib/family/invite-code';
import { joinFamily } from '@/lib/family/membership';
import { isValidName } from '@/lib/family/names';
import type { FailureReason } from '@/types/failures';

const FAULTS_OF_THE_CODE: FailureReason[] = ['invalid_code', 'expired_code'];

type Typed = { code: string; displayName: string };
type Props = { typed: Typed; onType: (change: Partial<Typed>) => void };

export const JoinForm = ({ typed, onType }: Props) => {
  const [submitted, setSubmitted] = useState(false);
  const nameInput = useRef<ComponentRef<typeof TextInput>>(null);
  const { mutate, reset, isPending, error } = useFamilyChange(joinFamily);

  const { displayName } = typed;
  const code = inviteCodeIn(typed.code);
  const refusal = error && messageOf(error);
  const codeRefusal = FAULTS_OF_THE_CODE.includes(reasonOf(error)) ? refusal : null;

  const typeCode = (text: string) => {
    onType({ code: text });
    setSubmitted(false);
    if (error) reset();
  };

  const submit = () => {
    setSubmitted(true);
    if (code && isValidName('displayName', displayName) && !isPending)
      mutate({ code, displayName });
  };

  return (
    <>
      <Field
        label={StartText.code}
        placeholder={StartText.codeHint}
        value={typed.code}
        onChangeText={typeCode}
        error={submitted && !code ? StartText.wrongLength : codeRefusal}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={displayName ? 'go' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={displayName ? submit : () => nameInput.current?.focus()}
      />
      <NameField
        ref={nameInput}
        kind="displayName"
        value={displayName}
        onChangeText={(text) => onType({ displayName: text })}
        submitted={submitted}
        onSubmitEditing={submit}
      />
      {!codeRefusal && <ErrorText message={refusal} />}
      <Button label={StartText.join} busy={isPending} onPress={submit} />
    </>
  );
};
