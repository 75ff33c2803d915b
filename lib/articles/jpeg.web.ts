import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PhotoLimits } from '@/constants/limits';
import { renderImage } from '@/lib/articles/render-image';

const fittedSize = async (uri: string, longestEdge: number) => {
  const image = new Image();
  await new Promise((resolve, reject) => {
    Object.assign(image, { onload: resolve, onerror: reject, src: uri });
  });
  const scale = Math.min(1, longestEdge / Math.max(image.naturalWidth, image.naturalHeight));
  const fit = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: fit(image.naturalWidth), height: fit(image.naturalHeight) };
};

/** A picture as an upright JPEG with no metadata, on white, and never enlarged. */
export const toJpeg = async (uri: string, longestEdge: number) => {
  const size = await fittedSize(uri, longestEdge);
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: longestEdge,
    maxHeight: longestEdge,
  }).extent({ ...size, backgroundColor: 'white' });
  const options = { format: SaveFormat.JPEG, compress: PhotoLimits.jpegQuality };
  const saved = await renderImage(context, options);
  const bytes = await (await fetch(saved.uri)).arrayBuffer();
  URL.revokeObjectURL(saved.uri);
  return { ...saved, bytes };
};
