import { shareAsync } from 'expo-sharing';

import { cachedPhotos } from '@/lib/articles/photo-files';
import type { Handover, SharedFile } from '@/types/sharing';

/** expo-sharing takes one file. */
export const FILES_PER_SHARE: number = 1;

export const handOver = async (files: SharedFile[]): Promise<Handover> => {
  for (const { name, type, bytes } of files) {
    // The receiving app may read the file after the sheet closes, so it is left with the cached
    // photos, which are trimmed and which signing out removes.
    await cachedPhotos.put(name, bytes.buffer);
    const uri = await cachedPhotos.uriOf(name);
    if (!uri) throw new Error('The file to share was not saved.');
    await shareAsync(uri, { mimeType: type });
  }
  return 'offered';
};
