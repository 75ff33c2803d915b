import { useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { PasswordField } from '@/components/account/password-field';
import { Button } from '@/components/ui/button';
import { ChoiceTabs } from '@/components/ui/choice-tabs';
import { ErrorText } from '@/components/ui/error-text';
import { Field } from '@/components/ui/field';
import { WelcomeText } from '@/constants/strings/account';
import { Space } from '@/constants/theme';
import { useAttempt } from '@/hooks/account/use-attempt';
import { sendCode, signIn, signUp } from '@/lib/account/sign-in';
import type { CodeMail } from '@/types/account';

type Mode = keyof typeof WelcomeText.modes;

type Props = {
  firstMode: Mode;
  email: string;
  onChangeEmail: (email: string) => void;
  onMailed: (mail: CodeMail | null) => void;
};

export const SignInForm = ({ firstMode, email, onChangeEmail, onMailed }: Props) => {
  const [mode, setMode] = useState(firstMode);
  const [password, setPassword] = useState('');
  const passwordInput = useRef<ComponentRef<typeof TextInput>>(null);
  const { start, running, messages, clearMessages, correcting } = useAttempt({
    signIn: () => signIn({ email, password }).then(onMailed),
    signUp: () => signUp({ email, password }).then(onMailed),
    code: () => sendCode({ email, purpose: 'signIn' }).then(onMailed),
    reset: () => sendCode({ email, purpose: 'reset' }).then(onMailed),
  });

  const changeMode = (next: Mode) => {
    setMode(next);
    clearMessages();
  };

  return (
    <View role="form" style={styles.form}>
      <ChoiceTabs labels={WelcomeText.modes} value={mode} onChange={changeMode} />
      <Field
        label={WelcomeText.email}
        value={email}
        onChangeText={correcting(onChangeEmail)}
        error={messages.email}
        inputMode="email"
        // Password managers pair a password with a "username", even one that is an address.
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={password ? 'go' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={() => (password ? start(mode) : passwordInput.current?.focus())}
      />
      <PasswordField
        ref={passwordInput}
        label={WelcomeText.password}
        isNew={mode === 'signUp'}
        value={password}
        onChangeText={correcting(setPassword)}
        error={messages.password}
        onSubmitEditing={() => start(mode)}
      />
      <ErrorText message={messages.form} />
      <View style={styles.actions}>
        <Button
          label={WelcomeText.modes[mode]}
          busy={running === 'signIn' || running === 'signUp'}
          onPress={() => start(mode)}
        />
        <Button
          look="outline"
          label={WelcomeText.useCode}
          busy={running === 'code'}
          onPress={() => start('code')}
        />
        {mode === 'signIn' && (
          <Button
            look="plain"
            label={WelcomeText.forgot}
            busy={running === 'reset'}
            onPress={() => start('reset')}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: Space.lg },
  actions: { gap: Space.md, paddingTop: Space.xs },
});
