import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { Type, type Tone } from '@/components/ui/type';
import type { IconName } from '@/constants/icons';
import { Color, Size, Space } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';

type Props = {
  label: string;
  detail?: string;
  tone?: Tone;
  /** Leads a row that is a button. */
  icon?: IconName;
  /** Makes the whole row a button. */
  onPress?: () => void;
  /** A control at the end of a row that is not itself a button. */
  children?: ReactNode;
};

/** One ruled line of a Section. */
export const Row = ({ label, detail, tone, icon, onPress, children }: Props) => {
  const stacked = useLargeText() && !!children;
  const words = (
    <View style={stacked ? styles.fullWidth : styles.words}>
      <Type kind="strong" tone={tone} style={styles.line}>
        {label}
      </Type>
      {detail && (
        <Type tone="secondary" style={styles.line}>
          {detail}
        </Type>
      )}
    </View>
  );
  return onPress ? (
    <Touch onPress={() => onPress()} style={styles.row}>
      {icon && <Icon name={icon} />}
      {words}
      <Icon name="forward" size={20} color={Color.textSecondary} />
    </Touch>
  ) : (
    <View style={[styles.row, stacked && styles.stacked]}>
      {words}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: Size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingVertical: Space.sm,
    borderBottomWidth: Size.thinRule,
    borderBottomColor: Color.divider,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  words: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
  // A name in a right-to-left script still lines up with the rest.
  line: { textAlign: 'left' },
});
