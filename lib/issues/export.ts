import { imageName, pdfName } from '@/lib/issues/file-names';
import { bindPdf } from '@/lib/issues/pdf';
import type { TypesetIssue } from '@/lib/issues/typeset';
import type { Edition } from '@/types/issues';
import type { ImageFormat, SharedFile } from '@/types/sharing';

/** One page's index, an image of every page, or every page in one PDF. */
export type Selection = number | 'all' | 'pdf';

export type Order = {
  edition: Edition;
  issue: TypesetIssue;
  selection: Selection;
  pixelWidth: number;
};

type Capture = (index: number, format: ImageFormat) => Promise<SharedFile['bytes']>;

export const pagesOf = ({ issue, selection }: Order) =>
  typeof selection === 'number' ? [selection] : [...Array(issue.pageCount).keys()];

/** Makes an order's files. Pages are captured one at a time, since each is a large bitmap. */
export const exportFiles = async (order: Order, capture: Capture): Promise<SharedFile[]> => {
  const { edition, issue, selection } = order;
  const images = [];
  for (const index of pagesOf(order)) {
    images.push({ index, bytes: await capture(index, selection === 'pdf' ? 'jpg' : 'png') });
  }

  if (selection === 'pdf') {
    const bytes = bindPdf(images.map((image) => image.bytes));
    return [{ name: pdfName(edition), type: 'application/pdf', bytes }];
  }
  return images.map(({ index, bytes }) => ({
    name: imageName(edition, index, issue.pageCount),
    type: 'image/png',
    bytes,
  }));
};
