import { snapdom } from '@zumer/snapdom';
import type { View } from 'react-native';

const JPEG_QUALITY = 0.92;

/** Draws a mounted page into an image file that is exactly `pixelWidth` wide. */
export const capturePage = async (view: View, pixelWidth: number, format: 'png' | 'jpg') => {
  const node = view as unknown as HTMLElement;
  const scale = pixelWidth / node.offsetWidth;
  const canvas = await snapdom.toCanvas(node, { scale, dpr: 1, embedFonts: true });
  const type = format === 'png' ? 'image/png' : 'image/jpeg';
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, type, JPEG_QUALITY),
  );
  if (!blob) throw new Error('The browser could not encode the page.');
  return new Uint8Array(await blob.arrayBuffer());
};
