import { beforeEach, expect, test, vi } from 'vitest';

const disk = vi.hoisted(() => new Map());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key)]),
  },
}));

const launch = async () => {
  vi.resetModules();
  const { restoreQueries, storeQueries } = await import('@/hooks/stored-queries');
  await restoreQueries();
  storeQueries();
  return (await import('@/hooks/query-client')).queryClient;
};

beforeEach(() => disk.clear());

test('stored queries come back after a restart, and others do not', async () => {
  const before = await launch();
  before.setQueryData(['stored', 'week'], { articles: ['運動会'] });
  before.setQueryData(['photo', 'key'], 'blob:1');

  const after = await launch();
  expect(after.getQueryData(['stored', 'week'])).toEqual({ articles: ['運動会'] });
  expect(after.getQueryData(['photo', 'key'])).toBeUndefined();
});

test("five years of weeks stay inside Android's storage limits, beside untouched drafts", async () => {
  disk.set('homefold.drafts', 'kept');
  const client = await launch();
  for (let week = 0; week < 260; week++) client.setQueryData(['stored', week], 'あ'.repeat(20_000));
  client.setQueryData(['stored', 'huge'], 'あ'.repeat(1_000_000));

  const bytes = [...disk.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  expect(bytes).toBeLessThan(2_000_000);
  expect(disk.get('homefold.drafts')).toBe('kept');
  expect((await launch()).getQueryData(['stored', 259])).toHaveLength(20_000);
});

test('removing a query removes its row', async () => {
  (await launch()).setQueryData(['stored', 'week'], 'private');
  (await launch()).removeQueries();
  expect([...disk.keys()]).toEqual([]);
});
