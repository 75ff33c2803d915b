// Where a photo's two files are: in the bucket, and on this device.
import { openShelf } from '@/lib/articles/shelf';
import type { PhotoSize } from '@/types/articles';

export const PHOTO_BUCKET = 'photos';
export const PHOTO_SIZES: readonly PhotoSize[] = ['small', 'full'];

export const bucketPath = (key: string, size: PhotoSize) =>
  size === 'full' ? key : key.replace(/\.jpg$/, '-small.jpg');

export const shelfName = (key: string, size: PhotoSize) =>
  bucketPath(key, size).replaceAll('/', '_');

/** Photos that have not been sent yet. These are the only copies, so they outlive a sign-out. */
export const unsentPhotos = openShelf('unsent-photos', { purgeable: false });

/** Copies of photos that are in the bucket. */
export const cachedPhotos = openShelf('cached-photos', { purgeable: true });
