import { areaOf, type Design, type Print } from '@/press/design';
import { LEAST_PHOTO } from '@/press/layout/brief';
import { COLUMNS, gridOn, leastHeightOf } from '@/press/layout/grid';
import { leastHeight, leastRowsOf } from '@/press/layout/least-rows';
import { makeFit } from '@/press/layout/make-fit';
import { pageStarts } from '@/press/layout/page-breaks';
import { setArticles, type Matter } from '@/press/layout/set-articles';
import { emptyNotice, storyOf } from '@/press/layout/story';
import type { Box } from '@/press/page';
import type { Article } from '@/types/articles';

/** What goes on one page, or on part of one. `set` does the costly work, for the page's index. */
export type Sheet = { articles: Article[]; set: (turn: number) => Matter };

/** Measures articles once, for asking about any run of them. */
export const takeCopy = (articles: Article[], design: Design, print: Print, leastPhoto: number) => {
  const stories = articles.map((article, rank) => storyOf(article, rank, design, print));
  if (stories.length === 0) stories.push(emptyNotice(design, print));
  const briefs = stories.map((story) => makeFit(story, design, leastPhoto));
  const { front } = design.areas;
  const leastRows = leastRowsOf(briefs, gridOn(front, design.gap));

  return {
    count: briefs.length,
    /** A height in which the run is sure to fit. */
    heightOf: (from: number, to: number) => {
      const height = leastHeightOf(leastRows(from, to, COLUMNS), design.gap);
      const needsLoosening = to - from === 1 && height > front.height;
      return needsLoosening ? leastHeight({ ...briefs[from]!, loose: true }, front.width) : height;
    },
    sheet: (from: number, to: number | undefined, area: Box): Sheet => ({
      articles: articles.slice(from, to),
      set: (turn) => setArticles(briefs.slice(from, to), area, design, print, turn),
    }),
  };
};

/** Deals articles, in reading order, onto as many pages as they need. */
export const flow = (articles: Article[], design: Design, print: Print) => {
  const { count, heightOf, sheet } = takeCopy(articles, design, print, LEAST_PHOTO);
  const starts = pageStarts({
    count,
    design,
    fullness: (from, to) => heightOf(from, to) / areaOf(design, from === 0).height,
  });
  return starts.map((from, index) => sheet(from, starts[index + 1], areaOf(design, index === 0)));
};
