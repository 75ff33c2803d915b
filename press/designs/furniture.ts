// The parts of a page's furniture that the designs share.
import { box, centreOf, rect, type Point } from '@/press/art/figures';
import { creditLabels, dateLabels, numberLabel, pageLabel } from '@/press/copy/folio';
import type { Cell, Folio } from '@/press/design';
import type { Align, Box, Line, Mark } from '@/press/page';
import { fitText, setLabel, type Style } from '@/press/type/lines';

export const nameplate = (folio: Folio, style: Style, within: Box, most: number, align: Align) =>
  fitText(folio.paperName, style, within, { most, least: folio.print.label, align });

/** From the left of the leftmost line to the right of the rightmost. */
export const spanOf = (lines: Line[]) => ({
  left: Math.min(...lines.map(({ x }) => x)),
  right: Math.max(...lines.map(({ x, width }) => x + width)),
});

/** The number over its dates, at the right of a box. */
const numberAndDates = (folio: Folio, style: Style, within: Box, size = folio.print.label) => {
  const leading = size * 1.3;
  const middle = within.y + within.height / 2;
  const width = Math.min(within.width, size * 15);
  const row = (y: number) => box(within.x + within.width - width, y, width, leading);
  return [
    ...setLabel(numberLabel(folio), style, size, row(middle - leading), 'right'),
    ...setLabel(dateLabels(folio), style, size, row(middle), 'right'),
  ];
};

/** The paper's name on the left, and its number and dates on the right. */
export const runningHead = (folio: Folio, name: Style, label: Style, within: Box, most = 58) => {
  const details = numberAndDates(folio, label, within);
  const room = { ...within, width: spanOf(details).left - within.x - 28 };
  return [...nameplate(folio, name, room, most, 'left'), ...details];
};

/** The writers on the left, and "Page 2 of 3" on the right. */
export const footLine = (
  folio: Folio,
  style: Style,
  within: Box,
  wording: (names: string) => string,
) => {
  const size = Math.max(22, folio.print.label);
  const page = setLabel(pageLabel(folio), style, size, within, 'right');
  if (folio.writers.length === 0) return page;
  const room = { ...within, width: spanOf(page).left - within.x - 28 };
  return [...setLabel(creditLabels(folio, wording), style, size, room, 'left'), ...page];
};

/** An article's own photo and lines. */
export const matterOf = ({ picture, lines }: Cell): Mark[] =>
  picture ? [picture, ...lines] : lines;

/** A fine line round a photo, so that a white sky does not run into the paper. */
export const keyline = ({ picture }: Cell, stroke: string) =>
  picture ? [rect(picture.box, { stroke, weight: 2 }, picture.radius)] : [];

/** Draws an ornament above an article and another below it, if it leaves room, and to suit that room. */
export const ornaments = (
  { box: outer, content }: Cell,
  draw: (spot: Point, scale: number, index: number) => Mark[],
) => {
  const room = content.y - outer.y;
  if (room < 110) return [];
  const [x] = centreOf(outer);
  const scale = Math.min(1.6, Math.max(1, room / 190), outer.width / 380);
  const away = Math.min(90 * scale, (room - 20) / 2);
  return [content.y - away, content.y + content.height + away].flatMap((y, index) =>
    draw([x, y], scale, index),
  );
};
