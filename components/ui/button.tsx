import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import type { IconName } from '@/constants/icons';
import { CommonText } from '@/constants/strings/common';
import { Color, Size, Space } from '@/constants/theme';

const INK = { solid: Color.sheet, outline: Color.text, plain: Color.text, danger: Color.error };

export type ButtonProps = {
  label: string;
  onPress: () => void;
  look?: keyof typeof INK;
  icon?: IconName;
  /** Smaller, for a button that sits beside other things. Plain buttons always are. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, when the label alone would be ambiguous. It should contain the label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  look = 'solid',
  icon,
  compact = look === 'plain',
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps) => (
  <Touch
    aria-label={spokenLabel ?? label}
    aria-busy={busy}
    disabled={disabled || busy}
    onPress={() => onPress()}
    style={[
      styles.pill,
      compact && styles.compact,
      styles[look],
      disabled && styles.disabled,
      style,
    ]}
  >
    {busy && <ActivityIndicator color={INK[look]} aria-label={CommonText.loading} />}
    {icon && !busy && <Icon name={icon} color={INK[look]} size={compact ? 20 : 24} />}
    <Type kind={compact ? 'strong' : 'button'} centred style={[styles.label, { color: INK[look] }]}>
      {label}
    </Type>
  </Touch>
);

const styles = StyleSheet.create({
  pill: {
    minHeight: Size.button,
    minWidth: Size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    paddingHorizontal: Space.gutter,
    paddingVertical: Space.sm,
    borderRadius: Space.xxl,
  },
  compact: { minHeight: Size.target, paddingHorizontal: Space.lg },
  solid: { backgroundColor: Color.text },
  outline: { borderWidth: Size.thinRule, borderColor: Color.text },
  danger: { borderWidth: Size.thinRule, borderColor: Color.error },
  plain: { paddingHorizontal: 0 },
  disabled: { opacity: 0.35 },
  label: { flexShrink: 1 },
});
