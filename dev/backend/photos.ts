import sharp from 'sharp';

import { PhotoLimits } from '@/constants/limits';

/** A photo's two JPEG files, with the size of the full one. */
export type PhotoPair = { full: Uint8Array; small: Uint8Array; width: number; height: number };

const encode = (picture: string | Buffer, longestEdge: number) =>
  sharp(picture)
    .autoOrient()
    .resize(longestEdge, longestEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PhotoLimits.jpegQuality * 100 })
    .toBuffer({ resolveWithObject: true });

/** Prepares a picture, given by its path or its bytes, as the app would for upload. */
export const photoPair = async (picture: string | Buffer): Promise<PhotoPair> => {
  const [full, small] = await Promise.all([
    encode(picture, PhotoLimits.longestEdge.full),
    encode(picture, PhotoLimits.longestEdge.small),
  ]);
  return { full: full.data, small: small.data, width: full.info.width, height: full.info.height };
};
