import { d, figure } from '@/press/art/figures';
import type { Figure, Line } from '@/press/page';

/** In points on the screen. Nobody can make out smaller letters. */
export const LEGIBLE_SIZE = 2.8;

const wordBars = ({ text, x, width, baseline, size }: Line) => {
  const letter = width / text.length;
  let left = x;
  let path = '';
  for (const { length } of text.split(' ')) {
    path += d`M${left} ${baseline}v${-size * 0.56}h${length * letter}V${baseline}z`;
    left += (length + 1) * letter;
  }
  return path;
};

/** A bar for each word. In a thumbnail it looks the same as type, and needs no view of its own. */
export const greeked = (lines: Line[]) => {
  const figures: Figure[] = [];
  for (const line of lines) {
    const last = figures.at(-1);
    if (last?.fill === line.color && last.tilt === line.tilt) last.path += wordBars(line);
    else figures.push(figure(wordBars(line), { fill: line.color, opacity: 0.42, tilt: line.tilt }));
  }
  return figures;
};
