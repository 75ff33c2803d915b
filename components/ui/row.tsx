import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { Type, type Tone } from '@/components/ui/type';
import type { IconName } from '@/constants/icons';
import { Color, Size, Space } from '@/constants/theme';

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
  const words = (
    <View style={styles.words}>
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
    <View style={styles.row}>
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
  words: { flex: 1 },
  // A name in a right-to-left script still lines up with the rest.
  line: { textAlign: 'left' },
});
