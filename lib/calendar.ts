// All of the app's time-zone arithmetic. The server decides which week a post belongs to.
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Day, Instant } from '@/types/calendar';

let clockErrorMs = 0;

/** From here on, `now` follows the server's clock, however the device's is set. */
export const followServerClock = (serverTime: Instant) => {
  clockErrorMs = parseISO(serverTime).getTime() - Date.now();
};

export const now = (): Instant => new Date(Date.now() + clockErrorMs).toISOString();

/** One spelling for every moment (UTC, milliseconds), so that they compare as strings. */
export const toInstant = (timestamp: string): Instant => parseISO(timestamp).toISOString();

/** The day that a date's local fields read. */
export const toDay = (date: Date): Day => formatISO(date, { representation: 'date' });

/** Whether text from outside, such as a link, names a real day. */
export const isDay = (text: string) => /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

/** A date whose local fields read what a wall clock in the zone showed at that moment. */
export const wallClock = (instant: Instant, timeZone: string) =>
  toZonedTime(parseISO(instant), timeZone);

export const dayIn = (timeZone: string, instant: Instant = now()) =>
  toDay(wallClock(instant, timeZone));

export const daysAfter = (day: Day, count: number) => toDay(addDays(parseISO(day), count));

/** The Monday that starts the day's week. */
export const weekOf = (day: Day) => toDay(startOfISOWeek(parseISO(day)));
