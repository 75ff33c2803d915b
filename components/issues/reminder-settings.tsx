import { Linking, Switch } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { ReminderText } from '@/constants/strings/issues';
import { Color } from '@/constants/theme';
import { useReminders } from '@/hooks/issues/use-reminders';
import { messageOf } from '@/lib/failure';
import { reminderSchedule } from '@/lib/issues/reminders';
import { REMINDERS, type ReminderSchedule } from '@/types/reminders';

const Switches = ({ schedule }: { schedule: ReminderSchedule }) => {
  const { isOn, turn, denied, error } = useReminders(schedule);
  return (
    <Section title={ReminderText.title}>
      {REMINDERS.map((reminder) => (
        <Row
          key={reminder}
          label={ReminderText[reminder].label}
          detail={ReminderText[reminder].hint}
        >
          <Switch
            aria-label={ReminderText[reminder].label}
            value={isOn(reminder)}
            onValueChange={(on) => turn(reminder, on)}
            trackColor={{ false: Color.fieldLine, true: Color.text }}
            ios_backgroundColor={Color.fieldLine}
            thumbColor={Color.sheet}
          />
        </Row>
      ))}
      <ErrorText message={denied ? ReminderText.denied : error && messageOf(error)} />
      {denied && (
        <Button
          look="plain"
          label={ReminderText.openSettings}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Section>
  );
};

export const ReminderSettings = () => reminderSchedule && <Switches schedule={reminderSchedule} />;
