import { Keyboard, StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import type { IconName } from '@/constants/icons';
import { Size, Space } from '@/constants/theme';

type Props = {
  label: string;
  value: string;
  icon: IconName;
  error?: string | null;
  onPress: () => void;
};

/** A field whose value is chosen in a picker. */
export const FieldButton = ({ label, value, icon, error, onPress }: Props) => {
  const open = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <FieldFrame label={label} error={error}>
      <Touch aria-label={label} aria-valuetext={value} onPress={open} style={styles.button}>
        <Type kind="input" style={styles.value}>
          {value}
        </Type>
        <Icon name={icon} size={20} />
      </Touch>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: Size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs,
  },
  value: { flex: 1 },
});
