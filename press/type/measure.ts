import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { FaceName } from '@/constants/fonts';
import { FIRST_RIGHT_TO_LEFT, hasRightToLeft } from '@/press/type/direction';
import { advancesOf, faceFor, widthOf } from '@/press/type/widths';

/** A text cut into the pieces between which a line may break, laid end to end. Lengths are ems. */
export type Galley = {
  text: string;
  face: FaceName;
  tracking: number;
  /** Some of it is drawn in the device's own fonts, which need more room between lines. */
  foreign: boolean;
  /** Some of it runs from right to left. */
  bidirectional: boolean;
  /** For each piece: where it starts in `text`, and its left and right edge. */
  offsets: number[];
  lefts: number[];
  rights: number[];
  /** For each paragraph, the index after its last piece. */
  stops: number[];
  widestPiece: number;
  widestParagraph: number;
};

/** The whole text on one line. */
export const lengthOf = ({ rights }: Galley) => rights[rights.length - 1]!;

const SPACE = 0x20;
const NEWLINE = 0x0a;

const tableOf = (characters: string) => {
  const table = new Uint8Array(0x2200);
  for (const character of characters) table[character.charCodeAt(0)] = 1;
  return table;
};

/** In our own faces, a word can only break beside one of these. */
const JOINTS = tableOf('-/|?–—…');
/** These never start a line, even after a space, as French sets them. */
const CLINGS = tableOf('!?:;,.)»%–—·');

/**
 * `text` has single spaces and single line feeds. Pieces wider than `limit` are cut into letters.
 * A plain word is added up on the spot, since Unicode's rules cost ten times as much.
 */
export const measure = (text: string, wanted: FaceName, tracking = 0, limit = Infinity): Galley => {
  const face = faceFor(text, wanted);
  const advances = advancesOf(face);
  const space = advances[SPACE]! + tracking;
  const offsets: number[] = [];
  const lefts: number[] = [];
  const rights: number[] = [];
  const stops: number[] = [];
  let foreign = false;
  let highest = 0;
  let widestPiece = 0;
  let widestParagraph = 0;
  let paragraphLeft = 0;
  let x = 0;

  const add = (offset: number, width: number) => {
    const clings = text.charCodeAt(offset - 1) === SPACE && CLINGS[text.charCodeAt(offset)];
    if (clings && x + width - lefts[lefts.length - 1]! <= limit) rights.pop();
    else {
      offsets.push(offset);
      lefts.push(x);
    }
    x += width;
    rights.push(x);
    const whole = x - lefts[lefts.length - 1]!;
    if (whole > widestPiece) widestPiece = whole;
  };

  const addByUnicode = (start: number, word: string) => {
    const breaker = new LineBreaker(word);
    for (let from = 0; from < word.length;) {
      const piece = word.slice(from, breaker.nextBreak()!.position);
      const width = widthOf(piece, advances) + tracking * piece.length;
      if (width <= limit) {
        add(start + from, width);
        from += piece.length;
        continue;
      }
      for (const letter of splitGraphemes(piece)) {
        add(start + from, widthOf(letter, advances) + tracking * letter.length);
        from += letter.length;
      }
    }
  };

  let start = 0;
  let width = 0;
  let plain = true;
  for (let i = 0, length = text.length; i <= length; i++) {
    const code = i < length ? text.charCodeAt(i) : NEWLINE;
    if (code !== SPACE && code !== NEWLINE) {
      const advance = advances[code];
      if (code > highest) highest = code;
      if (!advance) foreign = true;
      else width += advance + tracking;
      // A dash between spaces joins nothing.
      if (!advance || (JOINTS[code] && text.charCodeAt(i + 1) > SPACE)) plain = false;
      continue;
    }
    if (plain && width <= limit) add(start, width);
    else addByUnicode(start, text.slice(start, i));
    if (code === NEWLINE) {
      stops.push(offsets.length);
      widestParagraph = Math.max(widestParagraph, x - paragraphLeft);
      paragraphLeft = x + space;
    }
    x += space;
    start = i + 1;
    width = 0;
    plain = true;
  }

  // Spaced-out letters would pull a joined script apart.
  if (foreign && tracking > 0) return measure(text, face, 0, limit);
  return {
    text,
    face,
    tracking,
    foreign,
    bidirectional: highest >= FIRST_RIGHT_TO_LEFT && hasRightToLeft(text),
    offsets,
    lefts,
    rights,
    stops,
    widestPiece,
    widestParagraph,
  };
};
