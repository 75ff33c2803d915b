import type { ReminderSchedule } from '@/types/reminders';

/** A browser cannot schedule notifications. */
export const reminderSchedule: ReminderSchedule | null = null;
