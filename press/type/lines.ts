import type { FaceName } from '@/constants/fonts';
import { LEAN, type Align, type Box, type Line, type Role } from '@/press/page';
import { directionAt } from '@/press/type/direction';
import { measure, type Galley } from '@/press/type/measure';
import { balance, ladder, wrap, type Wrap } from '@/press/type/wrap';

export type Style = {
  face: FaceName;
  color: string;
  /** From one baseline to the next, in ems. */
  leading: number;
  /** Spaced capitals. */
  caps?: boolean;
};

const CAPS_TRACKING = 0.06;
const FOREIGN_LEADING = 1.36;
/** The baseline lies this far below the middle of a line, which centres its ink. In ems. */
const BASELINE = 0.3;

export const galleyOf = (text: string, { face, caps }: Style) =>
  caps ? measure(text.toUpperCase(), face, CAPS_TRACKING) : measure(text, face);

export const leadingOf = (galley: Galley, style: Style) =>
  galley.foreign && style.leading < FOREIGN_LEADING ? FOREIGN_LEADING : style.leading;

export type Setting = {
  size: number;
  color: string;
  /** `start` is the right for a paragraph that runs from the right. */
  align: Align | 'start';
  role?: Role;
};

/** Puts each line of a wrap in the box that `slot` gives for it. */
export const setLines = (
  { galley, ends, widths }: Wrap,
  { size, color, align: wanted, role }: Setting,
  slot: (index: number) => Box,
) =>
  ends.map((end, index): Line => {
    const { text, face, tracking, offsets, bidirectional } = galley;
    const offset = offsets[ends[index - 1] ?? 0]!;
    const direction = bidirectional ? directionAt(text, offset) : undefined;
    const align = wanted !== 'start' ? wanted : direction === 'rtl' ? 'right' : 'left';
    const box = slot(index);
    const width = widths[index]! * size;
    return {
      kind: 'line',
      text: text.slice(offset, offsets[end]).replace(/[ \n]$/, ''),
      face,
      size,
      color,
      tracking,
      x: box.x + (box.width - width) * LEAN[align],
      width,
      align,
      baseline: box.y + box.height / 2 + size * BASELINE,
      direction,
      role,
    };
  });

/** Slots for lines that run straight down from a corner. */
export const downFrom =
  (x: number, y: number, width: number, height: number) =>
  (index: number): Box => ({ x, y: y + index * height, width, height });

const LONE_CAPITAL = /^[A-IK-PR-Z]$/;

/** From the tops of a line's tall letters to the feet of its descenders, which a drop cap lacks. */
export const inkOf = ({ x, width, baseline, size, text }: Line): Box => ({
  x,
  y: baseline - size * 0.76,
  width,
  height: size * (LONE_CAPITAL.test(text) ? 0.76 : 0.98),
});

type Fitting = { most: number; least: number; align: Align };

/** Sets a short text as large as a box allows, on as few lines as that takes, centred in its height. */
export const fitText = (text: string, style: Style, box: Box, { most, least, align }: Fitting) => {
  const galley = galleyOf(text, style);
  const leading = leadingOf(galley, style);
  const sizeOf = ({ widest, ends }: Wrap) =>
    Math.floor(Math.min(most, box.width / widest + 1e-4, box.height / (ends.length * leading)));

  // Another line has to earn its place, and a cut word all the more.
  let best = ladder(galley, 3).reduce((a, b) => (sizeOf(b) > sizeOf(a) * 1.15 ? b : a));
  if (sizeOf(best) < least) best = balance(wrap(galley, box.width / least));

  const size = Math.max(least, sizeOf(best));
  const top = box.y + (box.height - best.ends.length * size * leading) / 2;
  const slots = downFrom(box.x, top, box.width, size * leading);
  return setLines(best, { size, color: style.color, align }, slots);
};

/** Sets the first of these wordings that fits the box's width, or else the last, at one size. */
export const setLabel = (
  wordings: string | string[],
  style: Style,
  size: number,
  box: Box,
  align: Align,
) => {
  const all = [wordings].flat();
  const fits = (text: string) => galleyOf(text, style).widestParagraph * size <= box.width;
  return fitText(all.find(fits) ?? all.at(-1)!, style, box, { most: size, least: size, align });
};
