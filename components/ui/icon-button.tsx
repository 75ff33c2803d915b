import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import type { IconName } from '@/constants/icons';
import { Size } from '@/constants/theme';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const IconButton = ({ icon, label, onPress, disabled, style }: Props) => (
  <Touch
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.target, disabled && styles.disabled, style]}
  >
    <Icon name={icon} />
  </Touch>
);

const styles = StyleSheet.create({
  target: {
    width: Size.target,
    height: Size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
