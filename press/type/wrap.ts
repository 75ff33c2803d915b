import { measure, type Galley } from '@/press/type/measure';

/** A galley broken into lines. Lengths are ems. */
export type Wrap = {
  galley: Galley;
  /** For each line: the index after its last piece, and its width. */
  ends: number[];
  widths: number[];
  widest: number;
  /** All the lines, end to end. */
  ink: number;
  /** It ends in one short word that nothing could be brought down to join. */
  stranded: boolean;
};

/** The first lines are shorter, beside a drop cap or a photo. */
export type Notch = { lines: number; measure: number };

/** Sums of the same widths can differ in their last digit. */
const HAIR = 1e-6;
/** A last line of one word, or of two letters, looks stranded up to this share of the measure. */
const STRANDED_SHARE = 0.45;
const TWO_LETTERS = 2.1;

const shards = new WeakMap<Galley, { galley: Galley; upTo: number }[]>();

/** The galley with each word that is wider than `width` cut into letters. */
const cutToFit = (whole: Galley, width: number) => {
  const known = shards.get(whole) ?? [];
  const match = known.find(({ galley, upTo }) => galley.widestPiece <= width && width < upTo);
  if (match) return match.galley;
  const galley = measure(whole.text, whole.face, whole.tracking, width);
  const cut = whole.rights.map((right, i) => right - whole.lefts[i]!).filter((w) => w > width);
  shards.set(whole, [...known, { galley, upTo: Math.min(...cut) }]);
  return galley;
};

/** Fills each line in turn, and brings a word down to keep a paragraph's last word company. */
export const wrap = (whole: Galley, width: number, notch?: Notch): Wrap => {
  const narrow = (notch ? notch.measure : width) + HAIR;
  const notched = notch ? notch.lines : 0;
  const galley = whole.widestPiece > narrow ? cutToFit(whole, narrow) : whole;
  const { lefts, rights, stops } = galley;
  const ends: number[] = [];
  const widths: number[] = [];
  let count = 0;
  let widest = 0;
  let ink = 0;
  let stranded = false;

  for (let paragraph = 0, from = 0; paragraph < stops.length; paragraph++) {
    const stop = stops[paragraph]!;
    const finish = rights[stop - 1]!;
    while (from < stop) {
      const left = lefts[from]!;
      const room = count < notched ? narrow : width + HAIR;
      const edge = left + room;
      let end = finish <= edge ? stop : from + 1;
      while (end < stop && rights[end]! <= edge) end++;

      const rest = end < stop ? finish - lefts[end]! : Infinity;
      if (rest < room * STRANDED_SHARE && (end === stop - 1 || rest < TWO_LETTERS)) {
        // The line above must keep two words, and not end up much the shorter.
        stranded =
          end - from < 3 ||
          finish - lefts[end - 1]! > Math.min(room, (rights[end - 2]! - left) * 1.45);
        if (!stranded) end--;
      }

      const lineWidth = rights[end - 1]! - left;
      ends[count] = end;
      widths[count++] = lineWidth;
      if (lineWidth > widest) widest = lineWidth;
      ink += lineWidth;
      from = end;
    }
  }
  return { galley, ends, widths, widest, ink, stranded };
};

/** The next narrower way to break the same text, or null if that would cut a word. */
const narrower = ({ galley, widest }: Wrap) => {
  const width = widest - 0.01;
  return width < galley.widestPiece ? null : wrap(galley, width);
};

/** As many lines, but as even in length as they can be. */
export const balance = (start: Wrap) => {
  let best = start;
  if (start.ends.length === 1) return best;
  for (let next = narrower(best); next && next.ends.length <= start.ends.length;) {
    best = next;
    next = narrower(best);
  }
  return best;
};

/** A text balanced on one line, on two, and so on, while its words stay whole. */
export const ladder = (galley: Galley, mostLines: number) => {
  const rungs = [wrap(galley, galley.widestParagraph)];
  for (let next = narrower(rungs[0]!); next && next.ends.length <= mostLines;) {
    rungs.push(balance(next));
    next = narrower(rungs.at(-1)!);
  }
  return rungs;
};
