import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { BackHandler, Platform, StyleSheet, View, type TextInput } from 'react-native';

import { PasswordField } from '@/components/account/password-field';
import { PigeonFlying } from '@/components/drawings/pigeon-flying';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Field } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { ScreenHeader } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toasts';
import { Type } from '@/components/ui/type';
import { CodeText, WelcomeText } from '@/constants/strings/account';
import { Space } from '@/constants/theme';
import { useAttempt } from '@/hooks/account/use-attempt';
import { useDrawingWidth } from '@/hooks/use-drawing-width';
import { passwordResetFor, sendCode, signInWithCode } from '@/lib/account/sign-in';
import type { CodeMail } from '@/types/account';

const DRAWING_WIDTH = 140;

/** This form is no route of its own, so Android's back button would otherwise close the app. */
const useAndroidBack = (onBack: () => void) =>
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

/** Takes an e-mailed code, and for a reset, the new password with it. */
export const CodeForm = ({ mail, onBack }: { mail: CodeMail; onBack: () => void }) => {
  const isReset = mail.purpose === 'reset';
  const { title, action } = CodeText.purposes[mail.purpose];
  const drawingWidth = useDrawingWidth(DRAWING_WIDTH);
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const [resetPassword] = useState(() => passwordResetFor(mail.email));
  const passwordInput = useRef<ComponentRef<typeof TextInput>>(null);
  const { start, running, messages, correcting } = useAttempt({
    submit: () =>
      isReset
        ? resetPassword(code, password).then(() => showToast(CodeText.passwordSaved))
        : signInWithCode(mail.email, code),
    resend: () => sendCode(mail).then(() => showToast(CodeText.resent)),
  });
  const submit = () => start('submit');
  useAndroidBack(onBack);

  return (
    <>
      <ScreenHeader title={title} onExit={onBack} />
      <FormBody>
        <View role="status" style={styles.sent}>
          {drawingWidth > 0 && <PigeonFlying width={drawingWidth} />}
          <Type kind="aside" tone="secondary" centred style={styles.lead}>
            {isReset ? CodeText.maybeSentTo : CodeText.sentTo}
          </Type>
          <Type kind="button" centred style={styles.address}>
            {mail.email}
          </Type>
        </View>
        <View role="form" style={styles.form}>
          <Field
            label={CodeText.code}
            kind="headline"
            value={code}
            onChangeText={correcting(setCode)}
            error={messages.code}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            enterKeyHint={isReset ? 'next' : 'go'}
            onSubmitEditing={isReset ? () => passwordInput.current?.focus() : submit}
            style={styles.digits}
          />
          {isReset && (
            <PasswordField
              ref={passwordInput}
              label={WelcomeText.newPassword}
              isNew
              value={password}
              onChangeText={correcting(setPassword)}
              error={messages.password}
              onSubmitEditing={submit}
            />
          )}
          <ErrorText message={messages.form} />
          <Button label={action} busy={running === 'submit'} onPress={submit} />
        </View>
        <View>
          <Button
            look="plain"
            label={CodeText.resend}
            busy={running === 'resend'}
            onPress={() => start('resend')}
          />
          <Type tone="secondary" centred>
            {CodeText.noMail}
          </Type>
        </View>
      </FormBody>
    </>
  );
};

const styles = StyleSheet.create({
  sent: { alignItems: 'center', paddingBottom: Space.sm },
  lead: { paddingTop: Space.md },
  address: { maxWidth: '100%' },
  form: { gap: Space.lg },
  digits: { letterSpacing: Space.xs },
});
