import { expect, test, vi } from 'vitest';

import { createPauses } from '@/lib/articles/pauses';

vi.useFakeTimers();

const draft = { article: { id: 'post' }, revision: 0 };

test('pauses double up to a limit', () => {
  const pauses = createPauses(() => {});
  const seconds = Array.from({ length: 6 }, () => {
    const start = Date.now();
    pauses.begin(draft);
    vi.runAllTimers();
    return (Date.now() - start) / 1000;
  });
  expect(seconds).toEqual([2, 4, 8, 16, 32, 32]);
});

test('a changed draft does not wait', () => {
  const pauses = createPauses(() => {});
  pauses.begin(draft);
  expect([pauses.holds(draft), pauses.holds({ ...draft, revision: 1 })]).toEqual([true, false]);
});
