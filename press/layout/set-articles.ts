import { spokenOf } from '@/press/copy/labels';
import type { Design, Print } from '@/press/design';
import type { Brief } from '@/press/layout/brief';
import { compose } from '@/press/layout/compose';
import { gridOn } from '@/press/layout/grid';
import { planPage } from '@/press/layout/plan-page';
import type { Plan } from '@/press/layout/search';
import type { Box, Mark, Place } from '@/press/page';

export type Matter = { marks: Mark[]; places: Place[] };

/** Arranges a page's articles in an area, and has the design dress them. `turn` is the page's index. */
export const setArticles = (
  tight: Brief[],
  area: Box,
  design: Design,
  print: Print,
  turn: number,
): Matter => {
  const { gap } = design;
  const grid = gridOn(area, gap);
  const marks: Mark[] = [];
  const places: Place[] = [];
  // Photos beside their text change sides down the page.
  let flipped = turn % 2 === 1;

  const place = (plan: Plan, box: Box, depth: number) => {
    if (plan.cut === null) {
      const cell = compose(plan.brief, plan.shape, box, flipped);
      if (plan.shape.form === 'beside' || plan.shape.form === 'banner') flipped = !flipped;
      marks.push(...design.dress(cell, print));
      if (cell.article) places.push({ id: cell.article.id, box, spoken: spokenOf(cell.article) });
      return;
    }
    const across = plan.cut === 'across';
    const [start, extent] = across ? (['y', 'height'] as const) : (['x', 'width'] as const);
    const first = across ? grid.heightOf(plan.at) : grid.widthOf(plan.at);
    const part = (offset: number, size: number) => ({
      ...box,
      [start]: box[start] + offset,
      [extent]: size,
    });
    const deeper = across ? depth : depth + 1;
    place(plan.first, part(0, first), deeper);
    marks.push(...(design.divide?.({ box: part(first + gap / 2, 0), depth }) ?? []));
    place(plan.second, part(first + gap, box[extent] - first - gap), deeper);
  };

  place(planPage(tight, grid, design.leads[turn % design.leads.length]!), area, 0);
  return { marks, places };
};
