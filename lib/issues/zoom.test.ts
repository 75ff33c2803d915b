import { expect, test } from 'vitest';

import { offsetAbout, pageAfterSwipe, slack } from '@/lib/issues/zoom';

test('the point under the fingers stays under them', () => {
  const [focus, offset, zoom, growth] = [120, -30, 1.5, 2];
  const onPage = (focus - offset) / zoom;
  expect(offsetAbout(focus, offset, growth) + onPage * zoom * growth).toBe(focus);
});

test('a page moves only along an axis on which it overflows the stage', () => {
  expect(slack(300, 390, 1.2)).toBe(0);
  expect(slack(300, 390, 2)).toBe(105);
});

test.each([
  ['a short drag springs back', 1, -0.1, 0, 1],
  ['a long drag turns forward', 1, -0.4, 0, 2],
  ['a short flick turns back', 1, 0.1, 2, 0],
  ['a hard flick turns one page only', 0, -0.9, -20, 1],
  ['a drag that is being taken back stays', 1, -0.4, 1.5, 1],
  ['there is nothing before the first page', 0, 0.8, 3, 0],
  ['there is nothing after the last page', 2, -0.8, -3, 2],
])('%s', (_, index, travel, velocity, landing) => {
  expect(pageAfterSwipe(index, 3, travel, velocity)).toBe(landing);
});
