import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { FieldButton } from '@/components/articles/field-button';
import { PickerSheet } from '@/components/articles/picker-sheet';
import { ComposerText } from '@/constants/strings/articles';
import { Color } from '@/constants/theme';
import { EARLIEST_EVENT_DATE } from '@/lib/articles/article-form';
import { shortDayLabel } from '@/lib/articles/time-labels';
import { toDay } from '@/lib/calendar';
import type { DateFieldProps } from '@/types/fields';

export const DateField = ({ label, value, today, error, onChange }: DateFieldProps) => {
  const [open, setOpen] = useState(false);
  // Days pass in and out as the device's own dates, so its zone cannot shift the family's day.
  const calendar = {
    mode: 'date',
    value: parseISO(value),
    minimumDate: parseISO(EARLIEST_EVENT_DATE),
    maximumDate: parseISO(`${today}T23:59:59`),
    onValueChange: (_: unknown, date: Date) => onChange(toDay(date)),
  } as const;
  const show = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setOpen(true);

  return (
    <>
      <FieldButton
        label={label}
        value={value === today ? ComposerText.today : shortDayLabel(value, today)}
        icon="calendar"
        error={error}
        onPress={show}
      />
      {open && (
        <PickerSheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            {...calendar}
            display="inline"
            themeVariant="light"
            accentColor={Color.accent}
            style={styles.calendar}
          />
        </PickerSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
