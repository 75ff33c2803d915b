import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { allPages } from '@/dev/press/pages';
import { brokenPromises } from '@/dev/press/promises';
import { generateWeek } from '@/dev/press/weeks';
import { linesOf } from '@/press/page';
import { setIssue } from '@/press/set-issue';
import { DESIGN_IDS } from '@/types/issues';

const FORMAL = { design: 'formal', largePrint: false };
const SETTINGS = DESIGN_IDS.flatMap((design) =>
  [false, true].map((largePrint) => ({ design, largePrint })),
);

const forWeeks = (recipe, numRuns, check) =>
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 0, max: 16 }), (seed, count) => {
      check(generateWeek(seed, { count, ...recipe }));
    }),
    { seed: 2027, numRuns },
  );

/** A week of statuses with no photo, each with these changes. */
const weekOf = (...changes) => {
  const week = generateWeek('plain', { count: changes.length, kind: 'ordinary' });
  const plain = { photo: null, event: null };
  return {
    ...week,
    articles: week.articles.map((each, i) => ({ ...each, ...plain, ...changes[i] })),
  };
};

const textOf = (page) => linesOf(page).filter(({ role }) => role === 'body');
const frontText = (week) => textOf(setIssue(week, FORMAL).page(0));
const countsOf = (week, options) => allPages(week, options).map(({ places }) => places.length);

describe.each(SETTINGS)('$design, large print $largePrint', (options) => {
  const faultsOf = (week) => brokenPromises(week, options, allPages(week, options));

  test.each(['any', 'awkward'])('keeps every promise on %s weeks', async (kind) => {
    await forWeeks({ kind }, 40, (week) => expect(faultsOf(week)).toEqual([]));
  });

  test('fits the longest article of each script beside any photo', () => {
    for (const passage of ['word ', '運動会', 'حديقة ', 'x', 'a\n']) {
      for (const width of [100, 333, 750, 1500, 4000, 12_000]) {
        const body = passage.repeat(400).slice(0, 400).trim();
        const week = weekOf({ body, photo: { key: 'photo', width, height: 1000 } });
        expect(faultsOf(week), `${passage} ${width}`).toEqual([]);
      }
    }
  });

  test('gives up only size when no page could hold an article', () => {
    const photo = { key: 'sliver', width: 2048, height: 20 };
    const week = weekOf(
      { body: '🎉'.repeat(400), headline: '🎉'.repeat(40), photo },
      { body: '﷽'.repeat(400) },
    );
    expect(faultsOf(week).filter((fault) => !/is set at \d+$|too small$/.test(fault))).toEqual([]);
  });

  test('prints "No articles" for an emptied week', () => {
    const pages = allPages(generateWeek(1, { count: 0 }), options);
    expect(pages.map((page) => linesOf(page).map(({ text }) => text))).toEqual([
      expect.arrayContaining(['No articles', 'Page 1 of 1']),
    ]);
  });

  test('sets the same pages in whatever order articles come and pages are asked for', async () => {
    await forWeeks({ kind: 'awkward' }, 5, (week) => {
      const issue = setIssue({ ...week, articles: week.articles.toReversed() }, options);
      const pages = allPages(week, options);
      for (const index of [...pages.keys()].reverse()) {
        expect(issue.page(index)).toEqual(pages[index]);
        for (const { id } of pages[index].places) expect(issue.pageOf(id)).toBe(index);
      }
    });
  });
});

test('up to six ordinary articles make one page', async () => {
  await forWeeks({ kind: 'ordinary', count: 6 }, 100, (week) => {
    expect(countsOf(week, FORMAL)).toEqual([6]);
  });
});

test.each(DESIGN_IDS.filter((design) => design !== 'mini'))(
  '%s balances its pages',
  async (design) => {
    const options = { design, largePrint: false };
    await forWeeks({ kind: 'ordinary', count: 8 }, 30, (week) => {
      expect(countsOf(week, options)).toEqual([4, 4]);
    });
    await forWeeks({ kind: 'ordinary' }, 30, (week) => {
      const counts = countsOf(week, options);
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(2);
    });
  },
);

test('mini prints four articles and a short list on one page', async () => {
  await forWeeks({ count: 7 }, 100, (week) => {
    expect(countsOf(week, { design: 'mini', largePrint: false })).toEqual([7]);
  });
});

test('text is larger when the page has room', () => {
  const body = 'We took the long way home and found a field full of sheep. '.repeat(4).trim();
  const sizeAmong = (count) => frontText(weekOf(...Array(count).fill({ body }))).at(-1).size;
  expect(sizeAmong(1)).toBeGreaterThan(sizeAmong(3));
  expect(sizeAmong(3)).toBeGreaterThan(sizeAmong(6));
});

test('typed lines are kept, and joined only when they could not fit', () => {
  const list = frontText(weekOf({ body: 'eggs\r\nmilk\n\n\n  jam\ntea' }));
  expect(list.map(({ text }) => text)).toEqual(['eggs', 'milk', 'jam', 'tea']);
  expect(frontText(weekOf({ body: 'a\n'.repeat(200).trim() }))[0].text).toMatch(/^a a a /);
});

test('a right-to-left paragraph aligns right, and the next need not', () => {
  const lines = frontText(weekOf({ body: 'שלום\n3 עוגות\nHello سارة\nBye' }));
  expect(lines.map(({ align, direction }) => [align, direction])).toEqual([
    ['right', 'rtl'],
    ['right', 'rtl'],
    ['left', 'ltr'],
    ['left', undefined],
  ]);
});
