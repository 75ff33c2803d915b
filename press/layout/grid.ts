import type { Box } from '@/press/page';

export const COLUMNS = 12;

/** For each width in columns: the widths that its left part may have, when it is cut in two. */
export const LEFT_PARTS: Record<number, number[]> = {
  4: [],
  5: [],
  6: [],
  7: [],
  8: [4],
  12: [8, 7, 6, 5, 4],
};

/** Heights are whole rows. A row is at least this high, and a height includes the gap below it. */
const LEAST_ROW = 16;

const rowsIn = (height: number, gap: number) => Math.floor((height + gap) / LEAST_ROW);

export const rowsFor = (height: number, gap: number) => Math.ceil((height + gap) / LEAST_ROW);

export const leastHeightOf = (rows: number, gap: number) => rows * LEAST_ROW - gap;

export const gridOn = (area: Box, gap: number) => {
  const rows = rowsIn(area.height, gap);
  const row = (area.height + gap) / rows;
  const column = (area.width + gap) / COLUMNS;
  return {
    gap,
    rows,
    row,
    column,
    widthOf: (columns: number) => columns * column - gap,
    heightOf: (count: number) => count * row - gap,
  };
};

export type Grid = ReturnType<typeof gridOn>;
