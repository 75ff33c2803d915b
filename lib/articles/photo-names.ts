// A photo's key is `familyId/postId/<version>.jpg`. Every file name follows from it.
import type { Photo, PhotoSize } from '@/types/articles';

export const PHOTO_SIZES: readonly PhotoSize[] = ['small', 'full'];

const lastPart = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export const bucketPath = (key: string, size: PhotoSize) =>
  size === 'full' ? key : key.replace(/\.jpg$/, '-small.jpg');

export const cachedName = (key: string, size: PhotoSize) =>
  bucketPath(key, size).replaceAll('/', '_');

/** The version alone, so that an unsent photo can go to another post without being copied. */
export const unsentName = (key: string, size: PhotoSize) => lastPart(bucketPath(key, size));

export const photoForPost = (photo: Photo, familyId: string, postId: string): Photo => ({
  ...photo,
  key: `${familyId}/${postId}/${lastPart(photo.key)}`,
});

/** The unsent files that a stored row needs, whichever version of the app wrote it. */
export const unsentNamesIn = (row: string | null) =>
  (row?.match(/[0-9a-f-]{36}\.jpg/g) ?? []).flatMap((key) =>
    PHOTO_SIZES.map((size) => unsentName(key, size)),
  );
