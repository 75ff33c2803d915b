import { expect, test, vi } from 'vitest';

import { briefTimeLabel, fullTimeLabel } from '@/lib/articles/time-labels';

vi.setSystemTime('2027-01-07T11:00:00Z');

test.each([
  ['2027-01-07T10:59:30Z', '2027-01-07', 'Just now', 'Thursday, January 7 at 7:59\u00a0PM'],
  ['2027-01-06T15:05:00Z', '2027-01-07', '12:05\u00a0AM', 'Thursday, January 7 at 12:05\u00a0AM'],
  [
    '2026-12-31T03:00:00Z',
    '2026-12-31',
    'Thursday',
    'Thursday, December 31, 2026 at 12:00\u00a0PM',
  ],
])("%s reads by the family's clock", (createdAt, writtenOn, brief, full) => {
  const inTokyo = [{ createdAt, writtenOn }, '2027-01-07', 'Asia/Tokyo'];
  expect(briefTimeLabel(...inTokyo)).toBe(brief);
  expect(fullTimeLabel(...inTokyo)).toBe(full);
});
