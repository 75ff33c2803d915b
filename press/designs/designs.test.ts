import { expect, test } from 'vitest';

import { allPages } from '@/dev/press/pages';
import { holds, overlap } from '@/dev/press/promises';
import { generateWeek } from '@/dev/press/weeks';
import { seasonOf } from '@/press/copy/season';
import { linesOf } from '@/press/page';
import { inkOf } from '@/press/type/lines';
import { DESIGN_IDS } from '@/types/issues';

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value = parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);

const contrast = (...colors) => {
  const [dark, light] = colors.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
};

/** Every colour that shows behind some part of a line. */
const groundsOf = (line, { paper, marks }) =>
  marks.reduce(
    (grounds, mark) => {
      const [area, colors] =
        mark.kind === 'sky' ? [mark.box, mark.colors] : [mark.outline, [mark.fill]];
      if (!area || !colors[0] || !overlap(area, inkOf(line))) return grounds;
      return holds(area, inkOf(line)) ? colors : [...grounds, ...colors];
    },
    [paper],
  );

test.each(DESIGN_IDS)('%s has 4.5:1 contrast on every ground, all year', (design) => {
  for (const weekStart of ['2027-01-04', '2027-04-05', '2027-07-05', '2027-10-04']) {
    const week = { ...generateWeek(weekStart, { count: 20 }), weekStart };
    for (const page of allPages(week, { design, largePrint: false })) {
      const faint = linesOf(page).flatMap((line) =>
        groundsOf(line, page)
          .filter((ground) => contrast(line.color, ground) < 4.5)
          .map((ground) => `"${line.text}" is ${line.color} on ${ground}`),
      );
      expect(faint).toEqual([]);
    }
  }
});

test.each([
  ['2027-01-04', 'Asia/Tokyo', 'winter'],
  ['2027-01-04', 'Pacific/Auckland', 'summer'],
  ['2027-04-05', 'America/Argentina/Salta', 'autumn'],
  ['2027-05-31', 'Europe/Oslo', 'summer'],
  ['2027-11-22', 'Australia/Perth', 'spring'],
])('the week of %s in %s is in %s', (weekStart, timeZone, season) => {
  expect(seasonOf(weekStart, timeZone)).toBe(season);
});
