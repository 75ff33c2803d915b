import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { DOUBLE_TAP_MS, singleTaps } from '@/lib/issues/single-taps';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const openedAfter = (events) => {
  const opened = [];
  const taps = singleTaps((id) => opened.push(id));
  const play = {
    touch: taps.withdraw,
    press: () => taps.press('lead'),
    gesture: taps.overrule,
    blink: () => vi.advanceTimersByTime(DOUBLE_TAP_MS - 1),
  };
  for (const event of events.split(' ')) play[event]();
  vi.runAllTimers();
  return opened;
};

test.each([
  ['a tap', 'touch press'],
  ['a tap straight after a drag', 'touch gesture touch press'],
  ['a key press some time after a drag', 'touch gesture blink press'],
])('%s opens the article once', (_, events) => {
  expect(openedAfter(events)).toEqual(['lead']);
});

test.each([
  ['a double tap whose second press is cancelled', 'touch press blink touch blink gesture'],
  ['a double tap reported before its second press', 'touch press blink touch gesture press'],
  ['a double tap reported after its second press', 'touch press blink touch press gesture'],
  ['a drag that ends on the article', 'touch blink gesture press'],
])('%s opens nothing', (_, events) => {
  expect(openedAfter(events)).toEqual([]);
});
