export const REMINDERS = ['write', 'send'] as const;
export type Reminder = (typeof REMINDERS)[number];

/** Weekly local notifications. What the system has scheduled is the only record of them. */
export type ReminderSchedule = {
  list(): Promise<Reminder[]>;
  /** Asks for permission if need be, and returns false when it is refused. */
  add(reminder: Reminder): Promise<boolean>;
  remove(reminder: Reminder): Promise<void>;
};
