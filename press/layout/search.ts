import type { Brief } from '@/press/layout/brief';
import { Cost, missCost } from '@/press/layout/costs';
import { costOf } from '@/press/layout/fit';
import { COLUMNS, LEFT_PARTS, type Grid } from '@/press/layout/grid';
import { runKey } from '@/press/layout/least-rows';
import { offerShapes, type Shape } from '@/press/layout/shapes';

/** A page cut in two, again and again, until each part holds one article. */
export type Plan =
  | { cut: null; brief: Brief; shape: Shape }
  /** `at` is the first part's rows when the cut runs across, and its columns when it runs down. */
  | { cut: 'across' | 'down'; at: number; first: Plan; second: Plan };

/** For one run of articles at one width: the best way to fill each number of rows. */
type Table = {
  low: number;
  high: number;
  costs: Float64Array;
  shapes: Shape[];
  /** Where the run is cut: after which article, and after how many rows or, negated, columns. */
  cuts: Int8Array;
  ats: Int8Array;
};

type Options = {
  /** How many times larger or smaller than its share a box may be. */
  reach: number;
  /** The widths, in columns, that it is this page's turn to give the lead. */
  leadColumns: number[];
};

/** Where a shape costs this much more than the best one, its next two heights are passed over. */
const HOPELESS = 3;
/** Times `reach`: heights that cost a run this much more than its best are dropped. */
const UNLIKELY = 12;

/** The cheapest arrangement that keeps the articles in order and fills the grid, if there is one. */
export const search = (briefs: Brief[], grid: Grid, { reach, leadColumns }: Options) => {
  const tables = new Map<number, Table>();

  const fillWithShapes = ({ low, high, costs, shapes }: Table, brief: Brief, columns: number) => {
    const { x, top, bottom } = brief.inset;
    const padding = top + bottom + grid.gap;
    const { row } = grid;
    const ceiling = high * row - padding;
    const tryAt = (shape: Shape, rows: number) => {
      const cost = costOf(brief, shape, rows * row - padding);
      if (cost < costs[rows]!) {
        costs[rows] = cost;
        shapes[rows] = shape;
      }
      return cost;
    };

    offerShapes(brief, grid.widthOf(columns) - 2 * x, low * row - padding, ceiling, (shape) => {
      const floor = shape.head.cost + shape.body.cost;
      const first = Math.max(low, Math.ceil((shape.height + padding) / row));
      const stretch =
        shape.form === 'stack' && brief.loose ? shape.tallest : shape.tallest - shape.shortest;
      const last = Math.min(
        high,
        Math.max(first, Math.ceil((shape.height + stretch + padding) / row)),
      );
      for (let rows = first; rows <= last; rows++) {
        if (floor < costs[rows]! && tryAt(shape, rows) > costs[rows]! + HOPELESS) rows += 2;
      }
      return ceiling;
    });
    // Any shape can stand in a taller box, at the price of the blank.
    for (let rows = low + 1; rows <= high; rows++) {
      const shape = shapes[rows - 1];
      if (shape && shape !== shapes[rows]) tryAt(shape, rows);
    }

    const turn = brief.lead && !leadColumns.includes(columns) ? Cost.sameAgain : 0;
    for (let rows = low; rows <= high; rows++) {
      const area = rows * row * columns * grid.column;
      const weight = brief.lead === area < brief.share ? 0.6 : 0.25;
      costs[rows]! += turn + weight * missCost(area, brief.share);
    }
  };

  const fillWithCuts = (table: Table, from: number, to: number, columns: number) => {
    const { low, high, costs, cuts, ats } = table;
    for (let cut = from + 1; cut < to; cut++) {
      const upper = tableOf(from, cut, columns);
      const lower = tableOf(cut, to, columns);
      const below = lower.costs;
      for (let at = upper.low; at <= upper.high; at++) {
        // Three rows are the same page whichever cut comes first.
        if (upper.ats[at]! > 0 && reach < Infinity) continue;
        const above = upper.costs[at]!;
        const last = Math.min(high, at + lower.high);
        for (let rows = Math.max(low, at + lower.low); rows <= last; rows++) {
          const cost = above + below[rows - at]!;
          if (cost >= costs[rows]!) continue;
          costs[rows] = cost;
          cuts[rows] = cut;
          ats[rows] = at;
        }
      }

      const parts = LEFT_PARTS[columns]!;
      // A plain stack is the same wherever it is cut first.
      if (parts.length === 0) break;
      const detour = cut - from > 1 && to - cut > 1 ? Cost.twoStacks : 0;
      for (const at of parts) {
        if (leastOf(from, cut, at) > high || leastOf(cut, to, columns - at) > high) continue;
        const left = tableOf(from, cut, at);
        if (left.low > Math.min(high, left.high) || left.high < low) continue;
        const right = tableOf(cut, to, columns - at);
        const last = Math.min(high, left.high, right.high);
        for (let rows = Math.max(low, left.low, right.low); rows <= last; rows++) {
          const cost = left.costs[rows]! + right.costs[rows]! + detour;
          if (cost >= costs[rows]!) continue;
          costs[rows] = cost;
          cuts[rows] = cut;
          ats[rows] = -at;
        }
      }
    }
  };

  const fairRows = (from: number, to: number, columns: number) => {
    let share = 0;
    for (let i = from; i < to; i++) share += briefs[i]!.share;
    return share / (columns * grid.column * grid.row);
  };
  const leastOf = (from: number, to: number, columns: number) =>
    to - from === briefs.length ? grid.rows : Math.ceil(fairRows(from, to, columns) / reach) || 1;

  const tableOf = (from: number, to: number, columns: number) => {
    const key = runKey(from, to, columns);
    const known = tables.get(key);
    if (known) return known;
    const table: Table = {
      low: leastOf(from, to, columns),
      high: Math.min(grid.rows, Math.ceil(fairRows(from, to, columns) * reach)),
      costs: new Float64Array(grid.rows + 1).fill(Infinity),
      shapes: [],
      cuts: new Int8Array(grid.rows + 1),
      ats: new Int8Array(grid.rows + 1),
    };
    tables.set(key, table);
    if (table.low > table.high) return table;
    if (to - from === 1) fillWithShapes(table, briefs[from]!, columns);
    else fillWithCuts(table, from, to, columns);
    const bound = Math.min(...table.costs.subarray(table.low, table.high + 1)) + UNLIKELY * reach;
    while (table.low <= table.high && table.costs[table.low]! >= bound) table.low++;
    while (table.low < table.high && table.costs[table.high]! >= bound) table.high--;
    return table;
  };

  const planOf = (from: number, to: number, columns: number, rows: number): Plan => {
    const table = tableOf(from, to, columns);
    if (to - from === 1) return { cut: null, brief: briefs[from]!, shape: table.shapes[rows]! };
    const cut = table.cuts[rows]!;
    const at = Math.abs(table.ats[rows]!);
    const across = table.ats[rows]! > 0;
    return {
      cut: across ? 'across' : 'down',
      at,
      first: across ? planOf(from, cut, columns, at) : planOf(from, cut, at, rows),
      second: across ? planOf(cut, to, columns, rows - at) : planOf(cut, to, columns - at, rows),
    };
  };

  const cost = tableOf(0, briefs.length, COLUMNS).costs[grid.rows]!;
  return cost < Infinity ? { cost, plan: planOf(0, briefs.length, COLUMNS, grid.rows) } : null;
};
