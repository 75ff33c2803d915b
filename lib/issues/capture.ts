import { File } from 'expo-file-system';
import { PixelRatio, Platform, type ViewInstance } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { PAGE_JPEG_QUALITY } from '@/constants/limits';
import { pageHeightAt } from '@/press/page';
import type { ImageFormat } from '@/types/sharing';

const PNG_WIDTH_OFFSET = 16;

/** How wide to lay a page out. Android would stretch a smaller view's bitmap, and blur it. */
export const layoutWidthFor = (pixelWidth: number) => pixelWidth / PixelRatio.get();

/** view-shot takes points on iOS and pixels on Android. */
const sizeFor = (pixelWidth: number) => {
  const width = Platform.OS === 'ios' ? layoutWidthFor(pixelWidth) : pixelWidth;
  return { width, height: pageHeightAt(width) };
};

/** Draws a mounted page into an image file that is exactly `pixelWidth` wide. */
export const capturePage = async (view: ViewInstance, pixelWidth: number, format: ImageFormat) => {
  const saved = await captureRef(view, {
    ...sizeFor(pixelWidth),
    format,
    quality: PAGE_JPEG_QUALITY,
  });
  try {
    // iOS answers with a bare path.
    const buffer = await new File(Platform.OS === 'ios' ? `file://${saved}` : saved).arrayBuffer();
    const width = format === 'png' ? new DataView(buffer).getUint32(PNG_WIDTH_OFFSET) : pixelWidth;
    if (width !== pixelWidth) throw new Error(`Captured ${width} px in place of ${pixelWidth}.`);
    return new Uint8Array(buffer);
  } finally {
    releaseCapture(saved);
  }
};
