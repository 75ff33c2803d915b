import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

type Props = {
  index: number;
  count: number;
  onChange: (index: number) => void;
  labels: { previous: string; next: string };
  /** Says where one is. */
  children: ReactNode;
};

/** The buttons that do what a swipe does. With nowhere to go, they are left out. */
export const Stepper = ({ index, count, onChange, labels, children }: Props) => (
  <View style={styles.row}>
    {count > 1 && (
      <IconButton
        icon="back"
        label={labels.previous}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
    )}
    <View aria-live="polite" style={styles.place}>
      {children}
    </View>
    {count > 1 && (
      <IconButton
        icon="forward"
        label={labels.next}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1, alignItems: 'center' },
});
