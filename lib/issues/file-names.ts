import { CommonText } from '@/constants/strings/common';
import type { Edition } from '@/types/issues';

/** Words of any script. File systems and messengers each forbid different punctuation. */
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

const wordsOf = (paperName: string) =>
  paperName.replace(/['’]/g, '').match(WORD) ?? [CommonText.appName];

const stemOf = ({ paperName, number, weekStart }: Edition) =>
  [...wordsOf(paperName), number === null ? weekStart : `No-${number}`].join('-');

/** `Tanaka-Times-No-12-page-2.png`. An open issue has its Monday in place of a number. */
export const imageName = (edition: Edition, index: number, pageCount: number) => {
  // Padded, so that page 10 sorts after page 9.
  const page = String(index + 1).padStart(String(pageCount).length, '0');
  return `${stemOf(edition)}-page-${page}.png`;
};

export const pdfName = (edition: Edition) => `${stemOf(edition)}.pdf`;
