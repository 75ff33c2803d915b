import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeForm } from '@/components/account/code-form';
import { SignInForm } from '@/components/account/sign-in-form';
import { PigeonMark } from '@/components/drawings/pigeon-mark';
import { FormBody } from '@/components/ui/form-body';
import { Notice } from '@/components/ui/notice';
import { QuietButton } from '@/components/ui/quiet-button';
import { Screen } from '@/components/ui/screen';
import { Type } from '@/components/ui/type';
import { WelcomeText } from '@/constants/strings/account';
import { CommonText } from '@/constants/strings/common';
import { PrivacyText } from '@/constants/strings/privacy';
import { Space } from '@/constants/theme';
import { useArrival } from '@/hooks/account/use-arrival';
import { useDrawingWidth } from '@/hooks/use-drawing-width';
import type { CodeMail } from '@/types/account';

const MARK_WIDTH = 176;

export const WelcomeScreen = () => {
  const { expired, inviteCode } = useArrival();
  const markWidth = useDrawingWidth(MARK_WIDTH);
  const [email, setEmail] = useState('');
  const [mail, setMail] = useState<CodeMail | null>(null);

  if (mail) {
    return (
      <Screen>
        <CodeForm mail={mail} onBack={() => setMail(null)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <FormBody contentStyle={styles.content}>
        <View style={styles.nameplate}>
          {markWidth > 0 && <PigeonMark width={markWidth} />}
          <Type kind="nameplate" role="heading" centred>
            {CommonText.appName}
          </Type>
          <Type kind="aside" tone="secondary" centred>
            {WelcomeText.tagline}
          </Type>
        </View>
        {expired && <Notice {...WelcomeText.expired} />}
        {!expired && inviteCode && <Notice {...WelcomeText.invited} />}
        <SignInForm
          key={inviteCode}
          firstMode={inviteCode && !expired ? 'signUp' : 'signIn'}
          email={email}
          onChangeEmail={setEmail}
          onMailed={setMail}
        />
        <View style={styles.foot}>
          <QuietButton label={PrivacyText.title} onPress={() => router.navigate('/privacy')} />
        </View>
      </FormBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: Space.sm },
  nameplate: { alignItems: 'center', paddingTop: Space.xxl, paddingBottom: Space.sm },
  foot: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
