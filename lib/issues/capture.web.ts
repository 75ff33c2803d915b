import { snapdom } from '@zumer/snapdom';
import type { ViewInstance } from 'react-native';

import { PAGE_JPEG_QUALITY } from '@/constants/limits';
import type { ImageFormat } from '@/types/sharing';

/** How wide to lay a page out. */
export const layoutWidthFor = (pixelWidth: number) => pixelWidth;

/** Draws a mounted page into an image file that is exactly `pixelWidth` wide. */
export const capturePage = async (view: ViewInstance, pixelWidth: number, format: ImageFormat) => {
  const node = view as unknown as HTMLElement;
  const scale = pixelWidth / node.offsetWidth;
  const canvas = await snapdom.toCanvas(node, { scale, dpr: 1, embedFonts: true });
  const type = format === 'png' ? 'image/png' : 'image/jpeg';
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, type, PAGE_JPEG_QUALITY),
  );
  if (!blob) throw new Error('The browser could not encode the page.');
  return new Uint8Array(await blob.arrayBuffer());
};
