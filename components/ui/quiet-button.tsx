import { StyleSheet } from 'react-native';

import type { ButtonProps } from '@/components/ui/button';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { Size } from '@/constants/theme';

type Props = Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>;

/** A word to tap that should not compete with the screen's real buttons. */
export const QuietButton = ({ label, spokenLabel = label, onPress }: Props) => (
  <Touch aria-label={spokenLabel} onPress={() => onPress()} style={styles.target}>
    <Type tone="secondary" style={styles.label}>
      {label}
    </Type>
  </Touch>
);

const styles = StyleSheet.create({
  target: {
    minWidth: Size.target,
    minHeight: Size.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
