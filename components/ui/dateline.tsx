import { StyleSheet, View } from 'react-native';

import { Type, type Tone } from '@/components/ui/type';
import { Space } from '@/constants/theme';

type Props = { start: string; end: string; endTone?: Tone };

/** Two small labels at either end of a line. They stack when they cannot both fit. */
export const Dateline = ({ start, end, endTone = 'secondary' }: Props) => (
  <View style={styles.line}>
    <Type kind="label" style={styles.label}>
      {start}
    </Type>
    <Type kind="label" tone={endTone} style={styles.label}>
      {end}
    </Type>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: Space.sm,
    paddingVertical: Space.sm,
  },
  label: { flexShrink: 1 },
});
