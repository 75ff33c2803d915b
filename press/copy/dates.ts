import type { Day } from '@/types/calendar';

// Spelled out here, not through Intl, so that every device prints the same page.
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const DAY_MS = 86_400_000;

const partsOf = (day: Day, daysLater = 0) => {
  const date = new Date(Date.parse(day) + daysLater * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: MONTHS[date.getUTCMonth()]!,
    date: date.getUTCDate(),
    weekday: WEEKDAYS[date.getUTCDay()]!,
  };
};

type Parts = ReturnType<typeof partsOf>;
type DateStyle = { short?: boolean; year?: boolean };

const monthAndDate = ({ month, date }: Parts, short = false) =>
  `${short ? month.slice(0, 3) : month} ${date}`;

/** "Sunday" */
export const weekdayLabel = (day: Day) => partsOf(day).weekday;

/** "January 2027" */
export const monthLabel = (day: Day) => {
  const { month, year } = partsOf(day);
  return `${month} ${year}`;
};

/** "January 10", "Jan 10" or "January 10, 2027" */
export const dayLabel = (day: Day, { short, year }: DateStyle = {}) => {
  const parts = partsOf(day);
  return monthAndDate(parts, short) + (year ? `, ${parts.year}` : '');
};

/** "January 4 – 10", "Dec 28 – Jan 3" or "January 4 – 10, 2027". The year is Sunday's. */
export const weekLabel = (weekStart: Day, { short, year }: DateStyle = {}) => {
  const monday = partsOf(weekStart);
  const sunday = partsOf(weekStart, 6);
  const end = monday.month === sunday.month ? sunday.date : monthAndDate(sunday, short);
  return `${monthAndDate(monday, short)} – ${end}${year ? `, ${sunday.year}` : ''}`;
};
