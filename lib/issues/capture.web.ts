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
  // `toBlob` encodes only while the browser is idle, which takes three times as long.
  const file = atob(canvas.toDataURL(type, PAGE_JPEG_QUALITY).split(',')[1]!);
  const bytes = new Uint8Array(file.length);
  for (let index = 0; index < file.length; index++) bytes[index] = file.charCodeAt(index);
  return bytes;
};
