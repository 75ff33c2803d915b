import { isExtendedPictographic } from 'unicode-segmenter/emoji';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { Face, type FaceName } from '@/constants/fonts';
import { METRICS } from '@/press/type/metrics.generated';

/** Advances leave out kerning, which widens a line by less than this. */
const KERNING_MARGIN = 1.01;

/** Advances in ems, by UTF-16 code. A character that the face lacks has 0, or lies past the end. */
export type Advances = Float64Array;

const tables = new Map<FaceName, Advances>();

export const advancesOf = (face: FaceName) => {
  let table = tables.get(face);
  if (!table) {
    const { runs } = METRICS[face];
    const last = runs[runs.length - 1]!;
    table = new Float64Array(last[0]! + last.length);
    for (const run of runs) {
      for (let i = 1, at = run[0]!; i < run.length; i++)
        table[at++] = (run[i]! / 1000) * KERNING_MARGIN;
    }
    tables.set(face, table);
  }
  return table;
};

/** How far the baseline lies below the middle of a line, in ems. */
export const baselineDrop = (face: FaceName) => METRICS[face].drop / 1000;

const EMOJI = 1.32;

/**
 * The device draws what our faces lack, in a font that we can't measure. Each row is the last code
 * point of a range, and a width that is safe for running text in it.
 */
// prettier-ignore
const SAFE_WIDTHS = [
  [0x02ff, 0.8], [0x036f, 0], // Latin, and its accents
  [0x03ab, 0.9], [0x03ff, 0.7], [0x042f, 1], [0x058f, 0.8], // Greek, Cyrillic, Armenian
  [0x05c7, 0.1], [0x05ff, 0.68], // Hebrew points and letters
  [0x0632, 0.56], [0x0636, 1.1], [0x064a, 0.64], [0x065f, 0], [0x08ff, 0.75], // Arabic
  [0x0b7f, 0.75], [0x0dff, 1.15], // The scripts of India's north, then its south
  [0x0eff, 0.68], [0x1fff, 1.05], // Thai and Lao, then the rest
  [0x200a, 1], [0x200f, 0], [0x2029, 1], [0x202e, 0], [0x205f, 1.4], [0x206f, 0], // Punctuation
  [0x2e39, 1.15], [0x2e3b, 3], [0xa4cf, 1.01], [0xabff, 1.5], [0xfaff, 1.01], // Symbols, CJK, Hangul
  [0xfdef, 1.2], [0xfdfc, 2.5], [0xfdfd, 11], // Arabic ligatures: the last is a whole phrase
  [0xfe0f, 0], [0xffff, 1.01], [0x11fff, 1.4], [0x1254f, 4.8], [Infinity, 1.4], // Cuneiform is wide
] as const;

const FIRST_CJK = 0x3000;
const LAST_CJK = 0x9fff;
const CJK = 1.01;

const safeWidth = (code: number) =>
  code >= FIRST_CJK && code <= LAST_CJK ? CJK : SAFE_WIDTHS.find((row) => code <= row[0])![1];

const isFlagHalf = (code: number) => code >= 0x1f1e6 && code <= 0x1f1ff;

/** A keycap, or a sign such as "©" that asks to be drawn as an emoji. */
const DRAWN_AS_EMOJI = /\ufe0f|\u20e3/;

const graphemeWidth = (grapheme: string, advances: Advances) => {
  const first = grapheme.codePointAt(0)!;
  if (grapheme.length === 1 && advances[first]) return advances[first];
  if (isExtendedPictographic(first) || isFlagHalf(first)) return EMOJI;
  if (grapheme.length === 1) return safeWidth(first);
  if (DRAWN_AS_EMOJI.test(grapheme)) return EMOJI;
  let width = 0;
  for (const character of grapheme) {
    const code = character.codePointAt(0)!;
    width += advances[code] || safeWidth(code);
  }
  return width;
};

/** In ems, for any text. */
export const widthOf = (text: string, advances: Advances) => {
  if (text.length === 1) return graphemeWidth(text, advances);
  let width = 0;
  for (const grapheme of splitGraphemes(text)) width += graphemeWidth(grapheme, advances);
  return width;
};

/** Stand-ins for a face that lacks a text's alphabet, the nearest in feel first. */
const UNDERSTUDIES: Partial<Record<FaceName, FaceName[]>> = {
  [Face.round]: [Face.sans, Face.serif],
  [Face.roundBold]: [Face.sansBold, Face.serifBold],
  [Face.hand]: [Face.sans, Face.serifItalic],
  [Face.display]: [Face.serifBold],
  [Face.sans]: [Face.serif],
  [Face.sansBold]: [Face.serifBold],
};

const ACCENTED_OR_CYRILLIC = /[\u0100-\u024f\u0400-\u04ff\u1e00-\u1eff]/g;

/** The face itself, unless that would set "Dvořák" in two fonts. */
export const faceFor = (text: string, face: FaceName) => {
  const letters = UNDERSTUDIES[face] && text.match(ACCENTED_OR_CYRILLIC);
  if (!letters) return face;
  const hasAll = (candidate: FaceName) =>
    letters.every((letter) => advancesOf(candidate)[letter.charCodeAt(0)]);
  return [face, ...UNDERSTUDIES[face]!].find(hasAll) ?? face;
};
