import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountFooter } from '@/components/account/account-footer';
import { PigeonFlock } from '@/components/drawings/pigeon-flock';
import { CreateForm } from '@/components/family/create-form';
import { JoinForm } from '@/components/family/join-form';
import { ChoiceTabs } from '@/components/ui/choice-tabs';
import { FormBody } from '@/components/ui/form-body';
import { Screen } from '@/components/ui/screen';
import { Type } from '@/components/ui/type';
import { StartText } from '@/constants/strings/family';
import { Space } from '@/constants/theme';
import { useArrival } from '@/hooks/account/use-arrival';
import { useDrawingWidth } from '@/hooks/use-drawing-width';

const FLOCK_WIDTH = 280;

type Mode = keyof typeof StartText.modes;

/** Family choice. It holds what is typed, so that nothing is lost by looking at the other tab. */
export const StartScreen = () => {
  const { inviteCode, wasMember } = useArrival();
  const flockWidth = useDrawingWidth(FLOCK_WIDTH);
  const [mode, setMode] = useState<Mode>(wasMember ? 'join' : 'create');
  const [typed, setTyped] = useState({ paperName: '', displayName: '', code: '' });

  // A link may be opened while this screen is already showing.
  const [codeTaken, setCodeTaken] = useState<string | null>(null);
  if (inviteCode && inviteCode !== codeTaken) {
    setCodeTaken(inviteCode);
    setTyped({ ...typed, code: inviteCode });
    setMode('join');
  }

  const Form = mode === 'create' ? CreateForm : JoinForm;

  return (
    <Screen>
      <FormBody contentStyle={styles.content}>
        <View style={styles.heading}>
          {flockWidth > 0 && <PigeonFlock width={flockWidth} />}
          <Type kind="headline" role="heading" centred style={styles.title}>
            {wasMember ? StartText.removed.title : StartText.title}
          </Type>
          <Type kind="aside" tone="secondary" centred>
            {wasMember ? StartText.removed.intro : StartText.intro[mode]}
          </Type>
        </View>
        <ChoiceTabs labels={StartText.modes} value={mode} onChange={setMode} />
        <Form typed={typed} onType={(change) => setTyped((before) => ({ ...before, ...change }))} />
        <AccountFooter />
      </FormBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: Space.sm },
  heading: { alignItems: 'center', gap: Space.xs, paddingTop: Space.xxl },
  title: { paddingTop: Space.sm },
});
