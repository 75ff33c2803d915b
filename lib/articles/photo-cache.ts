import { cachedPhotos, PHOTO_BUCKET, unsentPhotos } from '@/lib/articles/photo-files';
import { bucketPath, cachedName, PHOTO_SIZES, unsentName } from '@/lib/articles/photo-names';
import { Failure } from '@/lib/failure';
import { request } from '@/lib/request';
import { timedFetch } from '@/lib/timed-fetch';
import type { PhotoSize } from '@/types/articles';

// A link is used once, straight after it is signed.
const LINK_SECONDS = 120;
const CACHE_BYTES = 250 * 1024 * 1024;

let timesCleared = 0;

const download = async (path: string) => {
  const { signedUrl } = await request((client) =>
    client.storage.from(PHOTO_BUCKET).createSignedUrl(path, LINK_SECONDS),
  );
  const reply = await timedFetch(signedUrl);
  if (!reply.ok) throw new Failure('unexpected');
  return reply.arrayBuffer();
};

/**
 * An address on this device for a photo, which is downloaded if it is not here yet. An unsent photo
 * is shown from a copy too, so that its address still works once it has been sent.
 */
export const localPhotoUri = async (key: string, size: PhotoSize) => {
  const name = cachedName(key, size);
  const clearedBefore = timesCleared;
  const known = await cachedPhotos.uriOf(name);
  if (known) return known;

  const bytes =
    (await unsentPhotos.read(unsentName(key, size))) ?? (await download(bucketPath(key, size)));
  // A download that finishes after a sign-out must not leave the photo behind.
  if (clearedBefore === timesCleared) await cachedPhotos.put(name, bytes);
  const uri = await cachedPhotos.uriOf(name);
  if (!uri) throw new Failure('unexpected');
  return uri;
};

export const dropCachedPhoto = (key: string, sizes = PHOTO_SIZES) =>
  Promise.all(sizes.map((size) => cachedPhotos.remove(cachedName(key, size))));

/** Keeps the newest downloads that fit the budget. */
export const trimPhotoCache = async (budget = CACHE_BYTES) => {
  const newestFirst = (await cachedPhotos.list()).sort((a, b) => b.savedAt - a.savedAt);
  let used = 0;
  for (const { name, size } of newestFirst) {
    used += size;
    if (used >= budget) await cachedPhotos.remove(name);
  }
};

export const clearPhotoCache = () => {
  timesCleared += 1;
  return trimPhotoCache(0);
};
