import { createQueryClient, persistCache, refetch } from '@/lib/api/query-cache';
import { listKey } from '@/lib/api/resource-keys';
import { stayInSync } from '@/lib/live/stay-in-sync';
import { callKey } from '@/lib/log/queries';
import { expect, test, vi } from 'vitest';

const appState = vi.hoisted(() => ({ addEventListener: vi.fn(() => ({ remove() {} })) }));
vi.mock('react-native', () => ({ AppState: appState }));
vi.mock('expo-constants', () => ({ default: {} }));

const newCache = () => createQueryClient({ onFailedChange() {}, socketIsOpening: () => false });
const read = (cache, queryKey) => cache.fetchQuery({ queryKey, queryFn: () => 'fetched', staleTime: Infinity });
const members = listKey('members');

test('a restored list is fetched although an event has been written into it', async () => {
  const stored = new Map();
  const storage = { getItem: async (key) => stored.get(key), setItem: async (key, value) => stored.set(key, value) };
  const [earlier, cache] = [newCache(), newCache()];
  const stop = await persistCache(earlier, storage);
  earlier.setQueryData(members, 'old');
  await vi.waitUntil(() => stored.size, { timeout: 20_000 });
  stop();

  (await persistCache(cache, storage))();
  expect(cache.setQueryData(members, (old) => `${old} and patched`)).toBe('old and patched');
  expect(await read(cache, members)).toBe('fetched');
});

test('a list that may have missed events stays outdated until it is fetched, and no longer', async () => {
  const cache = newCache();
  await read(cache, members);
  await refetch(cache);
  for (const data of ['patched', 'patched again']) cache.setQueryData(members, data);
  expect(await read(cache, members)).toBe('fetched');
  cache.setQueryData(members, 'patched');
  expect(await read(cache, members)).toBe('patched');
});

test('coming to the front renews links to audio, and leaves alone what the socket keeps fresh', async () => {
  const cache = newCache();
  const keys = [callKey('1'), listKey('messages'), members];
  for (const key of keys) cache.setQueryData(key, 'cached');
  const listen = () => () => {};
  const link = { wake() {}, subscribe: listen, start: listen };
  stayInSync({ queryClient: cache, link, device: { onNetworkChange: listen } });

  appState.addEventListener.mock.lastCall[1]('active');
  await expect
    .poll(() => Promise.all(keys.map((key) => read(cache, key))), { timeout: 20_000 })
    .toEqual(['fetched', 'fetched', 'cached']);
});
