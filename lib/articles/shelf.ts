import { Directory, File, Paths } from 'expo-file-system';

import type { OpenShelf } from '@/types/shelf';

export const openShelf: OpenShelf = (folder, { purgeable }) => {
  const directory = () => new Directory(purgeable ? Paths.cache : Paths.document, folder);
  const existing = (name: string) => {
    const file = new File(directory(), name);
    return file.exists ? file : null;
  };

  return {
    put: async (name, bytes) => {
      directory().create({ idempotent: true, intermediates: true });
      // Written under another name first, so that a killed app leaves no half of a photo.
      const partial = new File(directory(), `${name}.partial`);
      await partial.write(new Uint8Array(bytes));
      await partial.move(new File(directory(), name), { overwrite: true });
    },
    read: async (name) => existing(name)?.arrayBuffer() ?? null,
    uriOf: async (name) => existing(name)?.uri ?? null,
    remove: async (name) => existing(name)?.delete(),
    list: async () =>
      (directory().exists ? directory().list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, size: file.size, savedAt: file.lastModified ?? 0 })),
  };
};
