import type {
  InfiniteData,
  Query,
  QueryCacheNotifyEvent,
  QueryClient,
} from '@tanstack/react-query';
import type { Clock } from '../../services/clock';
import type { CacheStorage } from './cacheStorage';

/** Keeps a list that was scrolled far below the size limit of one stored value. */
const MAX_STORED_PAGES = 10;

/** As a query's `meta`, keeps its data off the disk. */
export const MEMORY_ONLY = { isMemoryOnly: true };

/** As a query's `meta`, keeps its new data off the disk while another query is unsaved. */
export const STORED_LAST = { isStoredLast: true };

export interface QueryPersister {
  /** Loads the stored queries, then stores every change until the session ends. */
  restoreQueries(): Promise<void>;
  /** Returns the device time at which the query's data was last received. */
  getSavedAt(query: Query): number | undefined;
  /** Never rejects: a failed write is reported through `onWriteSettled`. */
  waitForWrites(): Promise<void>;
  /** Repeats the failed and evicted writes, then waits for all writes. */
  saveUnsavedQueries(): Promise<void>;
  /** Frees the disk space. The data stays in memory. */
  evictQueries(): Promise<void>;
}

interface Options {
  queryClient: QueryClient;
  cacheStorage: CacheStorage;
  clock: Clock;
  signal: AbortSignal;
  onWriteSettled(isCacheComplete: boolean): void;
}

/**
 * TanStack's persisters do not fit: one stores the whole cache in a single
 * value, and the other neither stores `setQueryData` nor reports a failed write.
 */
export function createQueryPersister({
  queryClient,
  cacheStorage,
  clock,
  signal,
  onWriteSettled,
}: Options): QueryPersister {
  const queryCache = queryClient.getQueryCache();
  const savedAtByHash = new Map<string, number>();
  const unsavedHashes = new Set<string>();
  const activeWrites = new Set<Promise<unknown>>();

  function trackWrite(queryHash: string, operation: Promise<void>): void {
    const write = operation
      .then(
        () => unsavedHashes.delete(queryHash),
        () => unsavedHashes.add(queryHash),
      )
      .finally(() => {
        activeWrites.delete(write);
        if (activeWrites.size === 0) {
          onWriteSettled(unsavedHashes.size === 0);
        }
      });
    activeWrites.add(write);
  }

  /** Makes the stored value match the query in memory. */
  function persistQuery(queryHash: string): void {
    if (signal.aborted) {
      return;
    }
    const query = queryCache.get(queryHash);
    if (
      query?.meta?.isStoredLast &&
      [...unsavedHashes].some(unsavedHash => unsavedHash !== queryHash)
    ) {
      unsavedHashes.add(queryHash);
      return;
    }
    const savedAt = savedAtByHash.get(queryHash);
    trackWrite(
      queryHash,
      query?.state.data && savedAt !== undefined
        ? cacheStorage.writeEntry(queryHash, {
            queryKey: query.queryKey,
            data: limitPages(query.state.data),
            savedAt,
          })
        : cacheStorage.deleteEntry(queryHash),
    );
  }

  function handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const { queryHash, meta } = event.query;
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      !meta?.isMemoryOnly
    ) {
      savedAtByHash.set(queryHash, clock.getTime());
      persistQuery(queryHash);
    } else if (event.type === 'removed' && savedAtByHash.delete(queryHash)) {
      persistQuery(queryHash);
    }
  }

  async function waitForWrites(): Promise<void> {
    await Promise.all(activeWrites);
  }

  return {
    async restoreQueries() {
      try {
        const entries = await cacheStorage.readEntries();
        for (const [queryHash, { queryKey, data, savedAt }] of entries) {
          queryClient.setQueryData(queryKey, data, { updatedAt: savedAt });
          savedAtByHash.set(queryHash, savedAt);
        }
      } finally {
        signal.addEventListener(
          'abort',
          queryCache.subscribe(handleCacheEvent),
        );
      }
    },
    getSavedAt: query => savedAtByHash.get(query.queryHash),
    waitForWrites,
    saveUnsavedQueries() {
      unsavedHashes.forEach(persistQuery);
      return waitForWrites();
    },
    async evictQueries() {
      await cacheStorage.deleteAllEntries();
      savedAtByHash.forEach((_savedAt, queryHash) =>
        unsavedHashes.add(queryHash),
      );
      onWriteSettled(false);
    },
  };
}

function limitPages(data: object): object {
  if (!('pageParams' in data)) {
    return data;
  }
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_STORED_PAGES),
    pageParams: pageParams.slice(0, MAX_STORED_PAGES),
  };
}
