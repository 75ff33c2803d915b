import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import { unsentNamesIn } from '@/lib/articles/photo-names';
import { takeTurns } from '@/lib/articles/turns';
import { readRows, releasePhotos, rowPrefixOf } from '@/lib/articles/unsent-rows';
import type { Draft, Manuscript } from '@/types/drafts';

/** Raise this when a stored shape changes, and convert the older rows in `parse`. */
const VERSION = 1;

/** A row that is damaged, or from a later release, is passed over and left as it is. */
const parse = <Item>(row: string | null) => {
  try {
    const { version, item } = JSON.parse(row ?? '{}') as { version: number; item: Item };
    return version === VERSION ? item : undefined;
  } catch {
    return undefined;
  }
};

/**
 * A store of one account's items, by id. Unlike zustand's `persist`, it changes only after the
 * device has, so whatever a screen shows will still be there after a restart.
 */
const createUnsentStore = <Item>(kind: string) => {
  const store = createStore(() => ({
    accountId: null as string | null,
    items: new Map<string, Item>(),
  }));
  const inTurn = takeTurns(`homefold.${kind}`);
  const prefixOf = (accountId: string) => `${rowPrefixOf(accountId)}${kind}.`;

  const load = (accountId: string) =>
    inTurn(async () => {
      const prefix = prefixOf(accountId);
      const items = new Map<string, Item>();
      for (const [key, row] of await readRows(prefix)) {
        const item = parse<Item>(row);
        if (item) items.set(key.slice(prefix.length), item);
      }
      store.setState({ accountId, items });
      return items;
    });

  const publish = (accountId: string, id: string, item: Item | undefined) => {
    if (store.getState().accountId !== accountId) return;
    const items = new Map(store.getState().items);
    if (item) items.set(id, item);
    else items.delete(id);
    store.setState({ items });
  };

  /** Replaces an item with what `revise` makes of the stored one. Undefined removes it. */
  const change = (accountId: string, id: string, revise: (stored?: Item) => Item | undefined) =>
    inTurn(async () => {
      const key = prefixOf(accountId) + id;
      const before = await AsyncStorage.getItem(key);
      const item = revise(parse<Item>(before));
      const after = item && JSON.stringify({ version: VERSION, item });
      await (after ? AsyncStorage.setItem(key, after) : AsyncStorage.removeItem(key));
      publish(accountId, id, item);

      const kept = unsentNamesIn(after ?? null);
      // The sweep at the next launch gets whatever this misses.
      releasePhotos(unsentNamesIn(before).filter((name) => !kept.includes(name))).catch(() => {});
      return item;
    });

  const remove = (accountId: string, id: string) => change(accountId, id, () => undefined);

  return { ...store, load, change, remove };
};

/** The queue, by post id. */
export const draftStore = createUnsentStore<Draft>('draft');

export const manuscriptStore = createUnsentStore<Manuscript>('manuscript');

export const loadUnsentWork = async (accountId: string) => {
  const [drafts, manuscripts] = await Promise.all([
    draftStore.load(accountId),
    manuscriptStore.load(accountId),
  ]);
  // Saving writes the draft and then removes the manuscript, and the app may have closed between.
  for (const { id, articleId, original } of manuscripts.values()) {
    if (!original && drafts.has(articleId)) await manuscriptStore.remove(accountId, id);
  }
};
