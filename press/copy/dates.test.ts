import { expect, test } from 'vitest';

import { dayLabel, weekdayLabel, weekLabel } from '@/press/copy/dates';

test.each([
  ['2027-01-04', { year: true }, 'January 4 – 10, 2027'],
  ['2026-12-28', { year: true }, 'December 28 – January 3, 2027'],
  ['2028-02-28', { short: true }, 'Feb 28 – Mar 5'],
])('the week of %s, %o, reads "%s"', (monday, style, label) => {
  expect(weekLabel(monday, style)).toBe(label);
});

test('a day has a weekday and a date', () => {
  expect(`${weekdayLabel('2027-01-10')}, ${dayLabel('2027-01-10')}`).toBe('Sunday, January 10');
});
