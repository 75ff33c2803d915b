import * as Notifications from 'expo-notifications';

import { ReminderText } from '@/constants/strings/issues';
import { REMINDERS, type ReminderSchedule } from '@/types/reminders';

const CHANNEL = 'reminders';

/** On the phone's own clock. Weekday 1 is Sunday. */
const TIMES = {
  write: { weekday: 1, hour: 16, minute: 0 },
  send: { weekday: 2, hour: 9, minute: 0 },
};

export const reminderSchedule: ReminderSchedule | null = {
  list: async () => {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    return REMINDERS.filter((reminder) =>
      scheduled.some(({ identifier }) => identifier === reminder),
    );
  },

  add: async (reminder) => {
    // Android 13 shows its permission prompt only once a channel exists. iOS ignores the call.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: ReminderText.title,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return false;

    const { title, body } = ReminderText[reminder];
    await Notifications.scheduleNotificationAsync({
      identifier: reminder,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL,
        ...TIMES[reminder],
      },
    });
    return true;
  },

  remove: (reminder) => Notifications.cancelScheduledNotificationAsync(reminder),
};
