import type { QueryClient } from '@tanstack/react-query';

import { InMemoryKeyValueStore } from '../../dev/fakes/inMemory/storage';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { persistQueries } from './queryPersistence';

const LIMITS = { maxEntryLength: 1000, maxTotalLength: 2000 };

/** Opens a client on `store` once the pending writes, which are all microtasks, have finished. */
async function openClient(store: InMemoryKeyValueStore) {
  await new Promise(setImmediate);
  const queryClient = createQueryClient();
  await persistQueries(queryClient, store, LIMITS);
  return queryClient;
}

function createPages(...lengths: number[]) {
  return { pages: lengths.map(length => 'x'.repeat(length)), pageParams: lengths };
}

let store: InMemoryKeyValueStore;
let queryClient: QueryClient;

beforeEach(async () => {
  store = new InMemoryKeyValueStore();
  queryClient = await openClient(store);
});

test('restores a query as stale data', async () => {
  queryClient.setQueryData(queryKeys.chatList, createPages(10));

  expect((await openClient(store)).getQueryState(queryKeys.chatList)).toMatchObject({
    data: createPages(10),
    isInvalidated: true,
  });
});

test('does not store searches', async () => {
  queryClient.setQueryData(queryKeys.chatSearch('lab'), createPages(10));

  expect((await openClient(store)).getQueryCache().getAll()).toEqual([]);
});

test('deletes the stored copy of a removed query', async () => {
  queryClient.setQueryData(queryKeys.messages('c1'), createPages(10));

  (await openClient(store)).removeQueries({ queryKey: queryKeys.messages('c1') });

  expect((await openClient(store)).getQueryData(queryKeys.messages('c1'))).toBeUndefined();
});

test('keeps the first pages of a query that exceeds maxEntryLength', async () => {
  queryClient.setQueryData(queryKeys.messages('c1'), createPages(300, 400, 500));

  expect((await openClient(store)).getQueryData(queryKeys.messages('c1'))).toEqual(
    createPages(300, 400)
  );
});

test('stores only the first 5 pages of a list that was scrolled far', async () => {
  queryClient.setQueryData(queryKeys.chatList, createPages(1, 2, 3, 4, 5, 6));

  expect((await openClient(store)).getQueryData(queryKeys.chatList)).toEqual(
    createPages(1, 2, 3, 4, 5)
  );
});

test('evicts the least recently updated query beyond maxTotalLength', async () => {
  const chatIds = ['c1', 'c2', 'c3'];
  chatIds.forEach(chatId => queryClient.setQueryData(queryKeys.messages(chatId), createPages(700)));

  const restored = await openClient(store);

  expect(chatIds.filter(id => restored.getQueryData(queryKeys.messages(id)))).toEqual(['c2', 'c3']);
});

test('discards a damaged entry', async () => {
  await store.setItem('queries/["usage"]', '{"version":1,"da');

  await openClient(store);

  expect(await store.getAllKeys()).toEqual([]);
});
