import type { Line } from '@/press/page';

export const FIRST_RIGHT_TO_LEFT = 0x590;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

export const hasRightToLeft = (text: string) => RIGHT_TO_LEFT.test(text);

/** A paragraph runs the way that its first letter does. Undefined if nothing runs right to left. */
export const directionAt = (text: string, offset: number): Line['direction'] => {
  const paragraph = text.slice(text.lastIndexOf('\n', offset) + 1).split('\n', 1)[0]!;
  if (!hasRightToLeft(paragraph)) return undefined;
  return hasRightToLeft(LETTER.exec(paragraph)?.[0] ?? '') ? 'rtl' : 'ltr';
};
