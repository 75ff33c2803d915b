import type { Brief } from '@/press/layout/brief';
import { bodySizeFor, briefsAt } from '@/press/layout/editor';
import type { Grid } from '@/press/layout/grid';
import { search } from '@/press/layout/search';

/** Boxes near their fair share are enough for nearly every page, and take a third of the time. */
const NEAR = 1.7;

/** The best arrangement of a page's articles. `tight` is known to fit, so there always is one. */
export const planPage = (tight: Brief[], grid: Grid, leadColumns: number[]) => {
  const attempt = (briefs: Brief[], reach: number) => search(briefs, grid, { reach, leadColumns });

  const size = bodySizeFor(tight, grid);
  const least = tight[0]!.story.print.body;
  const first = briefsAt(tight, grid, size);
  const found = attempt(first, NEAR);
  if (found) return found.plan;

  const smallest = size === least ? first : briefsAt(tight, grid, least);
  const proven = tight.map((brief, index) => ({
    ...brief,
    loose: tight.length === 1,
    share: smallest[index]!.share,
  }));
  return (attempt(smallest, Infinity) ?? attempt(proven, Infinity))!.plan;
};
