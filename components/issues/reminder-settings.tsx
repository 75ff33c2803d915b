import { Linking, StyleSheet, Switch, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Type } from '@/components/ui/type';
import { ReminderText } from '@/constants/strings/issues';
import { Color, Size, Space } from '@/constants/theme';
import { useReminders } from '@/hooks/issues/use-reminders';
import { messageOf } from '@/lib/failure';
import { reminderSchedule } from '@/lib/issues/reminders';
import { REMINDERS, type ReminderSchedule } from '@/types/reminders';

const Switches = ({ schedule }: { schedule: ReminderSchedule }) => {
  const { isOn, turn, denied, error } = useReminders(schedule);
  return (
    <View>
      <Type kind="label" role="heading" aria-level={2}>
        {ReminderText.title}
      </Type>
      {REMINDERS.map((reminder) => (
        <View key={reminder} style={styles.row}>
          <View style={styles.words}>
            <Type kind="strong">{ReminderText[reminder].label}</Type>
            <Type tone="secondary">{ReminderText[reminder].hint}</Type>
          </View>
          <Switch
            aria-label={ReminderText[reminder].label}
            value={isOn(reminder)}
            onValueChange={(on) => turn(reminder, on)}
            trackColor={{ false: Color.fieldLine, true: Color.text }}
            thumbColor={Color.sheet}
          />
        </View>
      ))}
      <ErrorText message={denied ? ReminderText.denied : error && messageOf(error)} />
      {denied && (
        <Button
          look="plain"
          label={ReminderText.openSettings}
          onPress={() => Linking.openSettings()}
        />
      )}
    </View>
  );
};

export const ReminderSettings = () => reminderSchedule && <Switches schedule={reminderSchedule} />;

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
});
