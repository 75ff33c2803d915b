import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Type } from '@/components/ui/type';
import { ComposerText } from '@/constants/strings/articles';
import { Space } from '@/constants/theme';

/** Says why the form opened with words in it, and offers a clean one. */
export const RestoredNote = ({ onStartOver }: { onStartOver: () => void }) => {
  const [step, setStep] = useState<'offered' | 'asking' | 'done'>('offered');
  const startOver = () => {
    setStep('done');
    onStartOver();
  };
  if (step === 'done') return null;
  return (
    <View style={styles.note}>
      <Type kind="aside" tone="secondary">
        {ComposerText.restored}
      </Type>
      <Button look="plain" label={ComposerText.startOver} onPress={() => setStep('asking')} />
      {step === 'asking' && (
        <ConfirmSheet
          {...ComposerText.clear}
          onConfirm={startOver}
          onClose={() => setStep('offered')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Space.lg,
    marginVertical: -Space.md,
  },
});
