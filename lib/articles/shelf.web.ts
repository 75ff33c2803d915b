import { createStore, del, get, set, values } from 'idb-keyval';

import type { OpenShelf } from '@/types/shelf';

export const openShelf: OpenShelf = (folder) => {
  const store = createStore(`homefold.${folder}`, 'files');
  const uris = new Map<string, string>();

  return {
    put: (name, bytes) => set(name, new File([bytes], name, { type: 'image/jpeg' }), store),
    read: async (name) => (await get<File>(name, store))?.arrayBuffer() ?? null,
    uriOf: async (name) => {
      const file = uris.has(name) ? undefined : await get<File>(name, store);
      if (file) uris.set(name, URL.createObjectURL(file));
      return uris.get(name) ?? null;
    },
    remove: (name) => {
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
      return del(name, store);
    },
    list: async () =>
      (await values<File>(store)).map(({ name, size, lastModified }) => ({
        name,
        size,
        savedAt: lastModified,
      })),
  };
};
