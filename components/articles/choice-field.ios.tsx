import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';

import { FieldButton } from '@/components/articles/field-button';
import { PickerSheet } from '@/components/articles/picker-sheet';
import { Color } from '@/constants/theme';
import type { ChoiceFieldProps } from '@/types/fields';

export const ChoiceField = <Value extends string>(props: ChoiceFieldProps<Value>) => {
  const { label, value, choices, error, onChange } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={label}
        value={choices.find((choice) => choice.value === value)?.label ?? ''}
        icon="down"
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet title={label} onClose={() => setOpen(false)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={(chosen) => onChange(chosen)}
          >
            {choices.map((choice) => (
              <Picker.Item key={choice.value} color={Color.text} {...choice} />
            ))}
          </Picker>
        </PickerSheet>
      )}
    </>
  );
};
