import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { typeStyles } from '@/components/ui/type';
import { Color, Size, Space } from '@/constants/theme';
import type { ChoiceFieldProps } from '@/types/fields';

/** On Android and in a browser, the picker sits on the line and opens its own list. */
export const ChoiceField = <Value extends string>(props: ChoiceFieldProps<Value>) => {
  const { label, value, choices, error, onChange } = props;
  return (
    <FieldFrame label={label} error={error}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        dropdownIconColor={Color.text}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        style={[typeStyles.input, styles.picker]}
      >
        {choices.map((choice) => (
          <Picker.Item key={choice.value} style={typeStyles.input} {...choice} />
        ))}
      </Picker>
      {Platform.OS === 'web' && (
        <View style={styles.arrow}>
          <Icon name="down" size={20} />
        </View>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.target,
    color: Color.text,
    ...Platform.select({
      web: {
        appearance: 'none',
        textOverflow: 'ellipsis',
        paddingRight: Space.xl,
        borderWidth: 0,
        backgroundColor: 'transparent',
      },
    }),
  },
  arrow: { position: 'absolute', right: 0, pointerEvents: 'none' },
});
