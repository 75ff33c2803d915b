import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanSheet } from '@/components/purchases/plan-sheet';
import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { ShareWidth } from '@/constants/limits';
import { PickerText, ShareText } from '@/constants/strings/viewer';
import { Color, Size, Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { Feel } from '@/lib/haptics';

export type Quality = keyof typeof ShareWidth;

const QUALITIES: Quality[] = ['standard', 'high'];

type Props = { value: Quality; onChange: (quality: Quality) => void };

/** High quality without the plan opens the paywall, and is chosen once the plan is bought. */
export const QualityChoice = ({ value, onChange }: Props) => {
  const { planActive } = useFamily().family;
  const [paywall, setPaywall] = useState(false);
  const choose = (quality: Quality) => {
    setPaywall(false);
    Feel.chose();
    onChange(quality);
  };

  return (
    <View>
      <View role="radiogroup" aria-label={ShareText.quality.title} style={styles.choices}>
        {QUALITIES.map((quality) => {
          const name = ShareText.quality[quality];
          const size = ShareText.quality.width(ShareWidth[quality]);
          const locked = quality === 'high' && !planActive;
          const chosen = quality === value;
          return (
            <Touch
              key={quality}
              role="radio"
              aria-checked={chosen}
              aria-label={`${locked ? PickerText.locked(name) : name}, ${size}`}
              onPress={() => (locked ? setPaywall(true) : choose(quality))}
              style={[styles.choice, chosen && styles.chosen]}
            >
              <View style={styles.name}>
                {(locked || chosen) && <Icon name={locked ? 'lock' : 'check'} size={16} />}
                <Type kind="strong">{name}</Type>
              </View>
              <Type kind="small" tone="secondary">
                {size}
              </Type>
            </Touch>
          );
        })}
      </View>
      {paywall && <PlanSheet onClose={() => setPaywall(false)} onOwned={() => choose('high')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm, paddingBottom: Space.xs },
  choice: {
    flexGrow: 1,
    minWidth: '48%',
    alignItems: 'center',
    padding: Space.sm,
    borderRadius: Space.sm,
    borderWidth: Size.thinRule,
    borderColor: Color.fieldLine,
  },
  chosen: { padding: Space.sm - 1, borderWidth: Size.thickRule, borderColor: Color.text },
  name: { flexDirection: 'row', alignItems: 'center', gap: Space.xs },
});
