import { DetailText, ListText } from '@/constants/strings/articles';
import { now, wallClock } from '@/lib/calendar';
import { dayLabel, weekdayLabel } from '@/press/copy/dates';
import type { Article } from '@/types/articles';
import type { Day, Instant } from '@/types/calendar';

const JUST_NOW_MS = 2 * 60_000;
const WEEK_MS = 7 * 24 * 60 * 60_000;

export const weeksBetween = (monday: Day, laterMonday: Day) =>
  (Date.parse(laterMonday) - Date.parse(monday)) / WEEK_MS;

export const inOtherYear = (day: Day, today: Day) => day.slice(0, 4) !== today.slice(0, 4);

/** "8:05 PM" */
const clockLabel = (instant: Instant, timeZone: string) => {
  const clock = wallClock(instant, timeZone);
  const hours = clock.getHours();
  const minutes = String(clock.getMinutes()).padStart(2, '0');
  return `${hours % 12 || 12}:${minutes}\u00a0${hours < 12 ? 'AM' : 'PM'}`;
};

/** "Jan 10", with the year unless it is this one. */
export const shortDayLabel = (day: Day, today: Day) =>
  dayLabel(day, { short: true, year: inOtherYear(day, today) });

/** "Sunday, January 10", with the year unless it is this one. */
export const fullDayLabel = (day: Day, today: Day) =>
  `${weekdayLabel(day)}, ${dayLabel(day, { year: inOtherYear(day, today) })}`;

/** "Just now", "8:05 PM" or "Saturday": enough to place an article within its week. */
export const briefTimeLabel = ({ createdAt, writtenOn }: Article, today: Day, timeZone: string) => {
  if (Date.parse(now()) - Date.parse(createdAt) < JUST_NOW_MS) return ListText.justNow;
  return writtenOn === today ? clockLabel(createdAt, timeZone) : weekdayLabel(writtenOn);
};

export const fullTimeLabel = ({ createdAt, writtenOn }: Article, today: Day, timeZone: string) =>
  DetailText.at(fullDayLabel(writtenOn, today), clockLabel(createdAt, timeZone));
