import { pdf } from 'tinypdf';

import { PAGE_HEIGHT, PAGE_WIDTH } from '@/press/page';

/** In points. */
const A4 = { width: 595.28, height: 841.89 };
/** 5 mm, which home printers cannot reach. Frames and spines would be cut off there. */
const MARGIN = 14.17;

/** One A4 sheet for each JPEG. The images are stored as they are, with no second compression. */
export const bindPdf = (jpegs: Uint8Array[]) => {
  const width = A4.width - 2 * MARGIN;
  const height = (width * PAGE_HEIGHT) / PAGE_WIDTH;
  const book = pdf();
  for (const jpeg of jpegs) {
    book.page(A4.width, A4.height, (sheet) =>
      sheet.image(jpeg, MARGIN, (A4.height - height) / 2, width, height),
    );
  }
  return book.build() as Uint8Array<ArrayBuffer>;
};
