// Where a photo's two files are: in the bucket, and on this device.
import { openShelf } from '@/lib/articles/shelf';

export const PHOTO_BUCKET = 'photos';

/** Photos that have not been sent yet. These are the only copies, so they outlive a sign-out. */
export const unsentPhotos = openShelf('unsent-photos', { purgeable: false });

/** The copies that screens show. */
export const cachedPhotos = openShelf('cached-photos', { purgeable: true });
