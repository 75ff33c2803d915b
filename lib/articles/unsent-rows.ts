// Unsent work on the device. Each item has a row of its own, so that a failed write, a damaged row
// or a second tab cannot touch the others.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { unsentPhotos } from '@/lib/articles/photo-files';
import { unsentNamesIn } from '@/lib/articles/photo-names';

const PREFIX = 'homefold.unsent.';

// A photo is shelved before any row names it.
const SWEEP_GRACE_MS = 24 * 60 * 60_000;

export const rowPrefixOf = (accountId: string) => `${PREFIX}${accountId}.`;

export const readRows = async (prefix: string) => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return keys.length > 0 ? AsyncStorage.multiGet(keys) : [];
};

/** Removes those of the unsent photo files that no row of any account needs. */
export const releasePhotos = async (names: string[]) => {
  if (names.length === 0) return;
  const needed = new Set((await readRows(PREFIX)).flatMap(([, row]) => unsentNamesIn(row)));
  await Promise.all(names.filter((name) => !needed.has(name)).map(unsentPhotos.remove));
};

/** Removes the files that were left when the app was closed part-way through a change. */
export const sweepUnsentPhotos = async () => {
  const old = (await unsentPhotos.list()).filter(
    ({ savedAt }) => savedAt < Date.now() - SWEEP_GRACE_MS,
  );
  await releasePhotos(old.map(({ name }) => name));
};

/** Erases a deleted account's drafts, half-written articles and unsent photos. */
export const eraseUnsentWork = async (accountId: string) => {
  const rows = await readRows(rowPrefixOf(accountId));
  await Promise.all(rows.map(([key]) => AsyncStorage.removeItem(key)));
  await releasePhotos(rows.flatMap(([, row]) => unsentNamesIn(row)));
};
