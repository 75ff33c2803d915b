import { box } from '@/press/art/figures';
import { PAGE_AREA, type Box, type Mark } from '@/press/page';
import { inkOf } from '@/press/type/lines';

const LEAST_SIDE = 64;
const CELL = 4;

const edgesOf = ({ x, y, width, height }: Box) => [
  box(x, y, width, 1),
  box(x, y + height, width, 1),
  box(x, y, 1, height),
  box(x + width, y, 1, height),
];

/** Type, photos, rules and the edges of frames are ink. A tint is not, and nor is a drawing. */
const inkBoxes = (mark: Mark) => {
  if (mark.kind === 'line') return [inkOf(mark)];
  if (mark.kind === 'picture') return [mark.box];
  return mark.kind === 'figure' && mark.outline ? edgesOf(mark.outline) : [];
};

/** The largest rectangle without ink in an area, 64 units or more each way, as a share of the page. */
export const largestHole = (marks: Mark[], area: Box) => {
  const columns = Math.floor(area.width / CELL);
  const rows = Math.floor(area.height / CELL);
  const inked = new Uint8Array(columns * rows);
  const cells = (from: number, length: number, count: number) => {
    const first = Math.round(from / CELL);
    const end = Math.max(first + 1, Math.round((from + length) / CELL));
    return [Math.max(0, first), Math.min(count, end)] as const;
  };
  for (const { x, y, width, height } of marks.flatMap(inkBoxes)) {
    const [left, right] = cells(x - area.x, width, columns);
    const [top, bottom] = cells(y - area.y, height, rows);
    if (left >= right) continue;
    for (let row = top; row < bottom; row++)
      inked.fill(1, row * columns + left, row * columns + right);
  }

  // Row by row, each column's blank run is a bar, and a stack finds every rectangle under the bars.
  const bars = new Uint16Array(columns + 1);
  let largest = 0;
  for (let row = 0; row < rows; row++) {
    const rising: number[] = [];
    for (let column = 0; column <= columns; column++) {
      if (column < columns) bars[column] = inked[row * columns + column] ? 0 : bars[column]! + 1;
      while (rising.length > 0 && bars[rising.at(-1)!]! >= bars[column]!) {
        const height = bars[rising.pop()!]! * CELL;
        const width = (column - (rising.at(-1) ?? -1) - 1) * CELL;
        if (Math.min(width, height) >= LEAST_SIDE) largest = Math.max(largest, width * height);
      }
      rising.push(column);
    }
  }
  return largest / PAGE_AREA;
};
