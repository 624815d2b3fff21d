import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { KeyValueStore } from '../services';
import { MAX_PAGE_COUNT, takeFirstPages } from './pages';
import { PERSISTED_KEY_PREFIXES } from './queryKeys';
import { createScopedStore } from './scopedStore';

/** Increment when a stored schema changes incompatibly; entries of other versions are removed. */
const FORMAT_VERSION = 1;

/** Lengths in UTF-16 code units. An entry stays below Android's 2 MB row limit at 3 bytes each. */
const DEFAULT_LIMITS = { maxEntryLength: 500_000, maxTotalLength: 2_000_000 };

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

/**
 * Restores the stored queries into `queryClient`, then stores each query under its own key whenever
 * its data changes. Beyond `maxTotalLength`, the least recently updated queries are removed.
 */
export async function persistQueries(
  queryClient: QueryClient,
  parentStore: KeyValueStore,
  { maxEntryLength, maxTotalLength } = DEFAULT_LIMITS
): Promise<void> {
  const store = createScopedStore(parentStore, 'queries/');
  /** The length of each stored entry by query hash, least recently updated first. */
  const entryLengths = new Map<string, number>();

  for (const { hash, length, query } of await readEntries(store)) {
    entryLengths.set(hash, length);
    queryClient.setQueryData(query.queryKey, query.data, { updatedAt: query.updatedAt });
  }
  await queryClient.invalidateQueries();

  async function removeEntry(hash: string) {
    entryLengths.delete(hash);
    await store.removeItem(hash);
  }

  async function writeEntry(hash: string) {
    const query = queryClient.getQueryCache().get(hash);
    const entry = query && serializeQuery(query, maxEntryLength);
    if (!entry) {
      return removeEntry(hash);
    }
    entryLengths.delete(hash);
    entryLengths.set(hash, entry.length);
    let totalLength = [...entryLengths.values()].reduce((sum, length) => sum + length, 0);
    for (const [oldestHash, length] of entryLengths) {
      if (totalLength <= maxTotalLength) {
        break;
      }
      totalLength -= length;
      await removeEntry(oldestHash);
    }
    await store.setItem(hash, entry);
  }

  // Writes run one at a time, and changes to a query that is already queued share its write.
  const queuedHashes = new Set<string>();
  let writeQueue = Promise.resolve();

  queryClient.getQueryCache().subscribe(event => {
    const { queryKey, queryHash } = event.query;
    const hasChanged =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    const isPersisted = PERSISTED_KEY_PREFIXES.some(prefix => partialMatchKey(queryKey, prefix));
    if (hasChanged && isPersisted && !queuedHashes.has(queryHash)) {
      queuedHashes.add(queryHash);
      writeQueue = writeQueue
        .then(() => {
          queuedHashes.delete(queryHash);
          return writeEntry(queryHash);
        })
        .catch(error => console.warn(`Failed to store query ${queryHash}`, error));
    }
  });
}

/** Returns the readable entries, least recently updated first, and removes the others. */
async function readEntries(store: KeyValueStore) {
  const entries = await Promise.all(
    (await store.getAllKeys()).map(async hash => {
      const text = (await store.getItem(hash)) ?? '';
      const query = parseStoredQuery(text);
      if (!query) {
        await store.removeItem(hash);
        return [];
      }
      return [{ hash, length: text.length, query }];
    })
  );
  return entries.flat().sort((first, second) => first.query.updatedAt - second.query.updatedAt);
}

function parseStoredQuery(text: string): StoredQuery | null {
  try {
    const query = JSON.parse(text) as StoredQuery;
    return query.version === FORMAT_VERSION ? query : null;
  } catch {
    return null;
  }
}

/** Drops a paginated query's last pages until it fits. Returns null if nothing fits. */
function serializeQuery({ queryKey, state }: Query, maxLength: number): string | null {
  for (let pageCount = MAX_PAGE_COUNT; pageCount > 0 && state.data !== undefined; pageCount--) {
    const query: StoredQuery = {
      version: FORMAT_VERSION,
      queryKey,
      updatedAt: state.dataUpdatedAt,
      data: takeFirstPages(state.data, pageCount),
    };
    const text = JSON.stringify(query);
    if (text.length <= maxLength) {
      return text;
    }
  }
  return null;
}
