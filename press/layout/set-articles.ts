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
  // A photo beside its text keeps away from the next article, or else changes sides down the page.
  let flipped = turn % 2 === 1;

  const place = (plan: Plan, box: Box, depth: number) => {
    if (plan.cut === null) {
      const { brief, shape } = plan;
      const spansPage = box.width === area.width;
      const cell = compose(brief, shape, box, spansPage ? flipped : box.x > area.x);
      if (spansPage && (shape.form === 'beside' || shape.form === 'banner')) flipped = !flipped;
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
    const framed = plan.first.cut === null && plan.first.brief.inset === design.insets.poster;
    if (design.divide && !framed)
      marks.push(...design.divide({ box: part(first + gap / 2, 0), depth }));
    place(plan.second, part(first + gap, box[extent] - first - gap), deeper);
  };

  place(planPage(tight, grid, design.leads[turn % design.leads.length]!), area, 0);
  return { marks, places };
};
