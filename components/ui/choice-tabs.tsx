import { StyleSheet, View } from 'react-native';

import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { Color, Size, Space } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';
import { Feel } from '@/lib/haptics';

type Props<T extends string> = {
  labels: Record<T, string>;
  value: T;
  onChange: (value: T) => void;
};

/** Two or three labels in a row, with a rule under the chosen one. */
export const ChoiceTabs = <T extends string>({ labels, value, onChange }: Props<T>) => {
  const largeText = useLargeText();
  return (
    <View role="tablist" style={styles.row}>
      {(Object.keys(labels) as T[]).map((choice) => {
        const chosen = choice === value;
        const choose = () => {
          if (chosen) return;
          Feel.chose();
          onChange(choice);
        };
        return (
          <Touch
            key={choice}
            role="tab"
            aria-selected={chosen}
            onPress={choose}
            style={[styles.tab, largeText ? styles.fitted : styles.even, chosen && styles.chosen]}
          >
            <Type kind={chosen ? 'strong' : 'body'} tone={chosen ? 'text' : 'secondary'} centred>
              {labels[choice]}
            </Type>
          </Touch>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  even: { flex: 1 },
  // Labels that cannot share a line take one each, rather than breaking mid-word.
  fitted: { flexGrow: 1, flexShrink: 1 },
  tab: {
    minHeight: Size.target,
    justifyContent: 'center',
    padding: Space.xs,
    borderBottomWidth: Size.thinRule,
    borderBottomColor: Color.divider,
  },
  chosen: {
    paddingBottom: Space.xs - 1,
    borderBottomWidth: Size.thickRule,
    borderBottomColor: Color.text,
  },
});
