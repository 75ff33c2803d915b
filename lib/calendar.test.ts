import { afterEach, describe, expect, test, vi } from 'vitest';

import { dayIn, daysAfter, followServerClock, toInstant, weekOf } from '@/lib/calendar';

afterEach(() => {
  vi.unstubAllEnvs();
  followServerClock(new Date().toISOString());
});

// The first moment of a Monday in each zone. Some follow a clock change or cross New Year.
const MONDAYS = [
  ['Asia/Tokyo', '2027-01-03T15:00:00Z', '2027-01-04'],
  ['Asia/Kathmandu', '2027-01-03T18:15:00Z', '2027-01-04'],
  ['America/Los_Angeles', '2027-03-15T07:00:00Z', '2027-03-15'],
  ['America/Los_Angeles', '2027-11-08T08:00:00Z', '2027-11-08'],
  ['Pacific/Auckland', '2027-04-04T12:00:00Z', '2027-04-05'],
  ['Pacific/Auckland', '2027-09-26T11:00:00Z', '2027-09-27'],
  ['Pacific/Auckland', '2028-12-31T11:00:00Z', '2029-01-01'],
];

describe.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati'])(
  'on a device in %s',
  (deviceZone) => {
    test.each(MONDAYS)('the week in %s turns over at %s', (zone, midnight, monday) => {
      vi.stubEnv('TZ', deviceZone);
      const justBefore = new Date(Date.parse(midnight) - 1).toISOString();

      expect(weekOf(dayIn(zone, midnight))).toBe(monday);
      expect(dayIn(zone, justBefore)).toBe(daysAfter(monday, -1));
      expect(weekOf(dayIn(zone, justBefore))).toBe(daysAfter(monday, -7));
    });
  },
);

test("today follows the server's clock, not the device's", () => {
  followServerClock('2031-06-15T12:00:00.123456+00:00');
  expect(dayIn('UTC')).toBe('2031-06-15');
});

test('timestamps from the database are spelled one way', () => {
  expect(toInstant('2027-01-10T20:00:00.5+09:00')).toBe('2027-01-10T11:00:00.500Z');
});
