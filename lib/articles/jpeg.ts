import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';

import { PhotoLimits } from '@/constants/limits';
import { flattenOnWhite } from '@/lib/articles/flatten';
import { renderImage } from '@/lib/articles/render-image';

const PROBE_EDGE = 96;

/** The bounds apply while decoding, so a 48-megapixel photo is never whole in memory. */
const convert = async (uri: string, longestEdge: number, options: SaveOptions) => {
  const bounds = { maxWidth: longestEdge, maxHeight: longestEdge };
  const saved = await renderImage(ImageManipulator.manipulate(uri, bounds), options);
  const file = new File(saved.uri);
  const bytes = await file.arrayBuffer();
  file.delete();
  return { ...saved, bytes };
};

const flattened = async (uri: string, longestEdge: number) => {
  const png = await convert(uri, longestEdge, { format: SaveFormat.PNG });
  const bytes = flattenOnWhite(png.bytes);
  return bytes && { uri: png.uri, bytes };
};

/** A picture as an upright JPEG with no metadata, on white, and never enlarged. */
export const toJpeg = async (uri: string, longestEdge: number) => {
  const options = { format: SaveFormat.JPEG, compress: PhotoLimits.jpegQuality };
  // On phones the manipulator has no background colour, and Android's JPEGs turn clear to black.
  // Filling it in here is slow, so a tiny copy shows first whether there is any need.
  const onWhite = (await flattened(uri, PROBE_EDGE)) && (await flattened(uri, longestEdge));
  if (!onWhite) return convert(uri, longestEdge, options);

  const file = new File(onWhite.uri);
  await file.write(onWhite.bytes);
  return convert(file.uri, longestEdge, options).finally(() => file.delete());
};
