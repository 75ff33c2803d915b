// Keeps STORED queries on the device. Each has its own row and the total is bounded, because
// Android's AsyncStorage fails on a row over 2 MB or 6 MB in all, and drafts must always fit.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryKey } from '@tanstack/react-query';

import { queryClient, STORED } from '@/hooks/query-client';

const PREFIX = 'homefold.query.';
/** Raise this when a stored query changes shape. Older rows are dropped and fetched again. */
const VERSION = 1;
const MAX_CHARACTERS = 600_000;

type Row = { version: number; key: QueryKey; data: unknown; updatedAt: number };

/** The length of each stored row, by query hash, with the longest untouched first. */
const lengths = new Map<string, number>();

const drop = (hash: string) => {
  lengths.delete(hash);
  return AsyncStorage.removeItem(PREFIX + hash);
};

const makeRoom = () => {
  let total = [...lengths.values()].reduce((sum, length) => sum + length, 0);
  for (const [hash, length] of lengths) {
    if (total <= MAX_CHARACTERS) return;
    // What a mounted screen shows, Home above all, outlasts what was only scrolled past.
    if (queryClient.getQueryCache().get(hash)?.isActive()) continue;
    total -= length;
    void drop(hash);
  }
};

const store = ({ queryHash, queryKey, state }: Query) => {
  const row: Row = {
    version: VERSION,
    key: queryKey,
    data: state.data,
    updatedAt: state.dataUpdatedAt,
  };
  const text = JSON.stringify(row);
  if (text.length > MAX_CHARACTERS) return drop(queryHash);
  lengths.delete(queryHash);
  lengths.set(queryHash, text.length);
  const saved = AsyncStorage.setItem(PREFIX + queryHash, text);
  makeRoom();
  return saved;
};

/** Fills the query cache from the device. */
export const restoreQueries = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const oldestFirst = (await AsyncStorage.multiGet(keys))
    .map(([key, text]) => ({
      hash: key.slice(PREFIX.length),
      length: text?.length ?? 0,
      row: JSON.parse(text ?? '{}') as Row,
    }))
    .sort((a, b) => a.row.updatedAt - b.row.updatedAt);

  for (const { hash, length, row } of oldestFirst) {
    lengths.set(hash, length);
    if (row.version !== VERSION) void drop(hash);
    else queryClient.setQueryData(row.key, row.data, { updatedAt: row.updatedAt });
  }
};

/** Keeps the device up to date with the query cache. */
export const storeQueries = () =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.query.queryKey[0] !== STORED) return;
    if (event.type === 'removed') void drop(event.query.queryHash);
    // A full disk costs only the offline copy.
    if (event.type === 'updated' && event.action.type === 'success')
      store(event.query).catch(() => {});
  });
