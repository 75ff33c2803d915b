import type { Brief } from '@/press/layout/brief';
import { LEFT_PARTS, rowsFor, type Grid } from '@/press/layout/grid';
import { offerShapes } from '@/press/layout/shapes';

/** The height of an article's box at its lowest, or Infinity if the width is too narrow for it. */
export const leastHeight = (brief: Brief, width: number) => {
  const { x, top, bottom } = brief.inset;
  let least = Infinity;
  offerShapes(brief, width - 2 * x, 0, Infinity, (shape) => (least = shape.height));
  return least + top + bottom;
};

/** Halves and thirds prove a fit nearly as well as every width would, in less time. */
const isPlain = (columns: number) => columns % 2 === 0;

/** A run is never longer, which lets one number name a run and a width. */
const MOST_RUN = 8;
export const runKey = (from: number, to: number, columns: number) =>
  (from * MOST_RUN + to - from) * 13 + columns;

/**
 * The fewest rows in which the articles `from` up to `to` can be set, in order, at a width. It is
 * cheap enough to ask of every run in an issue, and it proves that a page can be set.
 */
export const leastRowsOf = (briefs: Brief[], grid: Grid) => {
  const known = new Map<number, number>();
  const leastRows = (from: number, to: number, columns: number): number => {
    const key = runKey(from, to, columns);
    let least = known.get(key);
    if (least !== undefined) return least;
    least =
      to - from === 1
        ? rowsFor(leastHeight(briefs[from]!, grid.widthOf(columns)), grid.gap)
        : Infinity;
    const parts = LEFT_PARTS[columns]!;
    // A width that can't be cut down the middle only stacks, and then any one cut across will do.
    const lastCut = parts.length === 0 ? Math.min(from + 1, to - 1) : to - 1;
    for (let cut = from + 1; cut <= lastCut; cut++) {
      least = Math.min(least, leastRows(from, cut, columns) + leastRows(cut, to, columns));
      for (let i = 0; i < parts.length; i++) {
        const left = parts[i]!;
        if (!isPlain(left)) continue;
        const first = leastRows(from, cut, left);
        if (first < least)
          least = Math.min(least, Math.max(first, leastRows(cut, to, columns - left)));
      }
    }
    known.set(key, least);
    return least;
  };
  return leastRows;
};
