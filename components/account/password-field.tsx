import { useState, type ComponentProps } from 'react';

import { Field } from '@/components/ui/field';
import { QuietButton } from '@/components/ui/quiet-button';
import { PasswordLength } from '@/constants/limits';
import { WelcomeText } from '@/constants/strings/account';

/** For the password that iOS offers to make up. */
const RULES = `minlength: ${PasswordLength.least}; maxlength: ${PasswordLength.most};`;

type Props = ComponentProps<typeof Field> & { isNew: boolean };

export const PasswordField = ({ isNew, ...field }: Props) => {
  const [shown, setShown] = useState(false);
  const { label, spoken } = shown ? WelcomeText.hide : WelcomeText.show;
  return (
    <Field
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={isNew ? RULES : undefined}
      placeholder={isNew ? WelcomeText.passwordHint : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={<QuietButton label={label} spokenLabel={spoken} onPress={() => setShown(!shown)} />}
      {...field}
    />
  );
};
