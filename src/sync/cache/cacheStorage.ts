import type { QueryKey } from '@tanstack/react-query';
import type { KeyValueStorage } from '../../services/storage';
import { assertStorableSize } from '../../utils/storageLimit';

const MAX_ENTRY_BYTES = 1_000_000;

export interface CacheEntry {
  queryKey: QueryKey;
  data: unknown;
  /** Device time in epoch milliseconds. */
  savedAt: number;
}

/** One user's cache on disk, with one stored value for each query. */
export interface CacheStorage {
  readEntries(): Promise<(CacheEntry & { queryHash: string })[]>;
  writeEntry(queryHash: string, entry: CacheEntry): Promise<void>;
  deleteEntry(queryHash: string): Promise<void>;
  deleteAllEntries(): Promise<void>;
}

export function createCacheStorage(
  storage: KeyValueStorage,
  userId: string,
): CacheStorage {
  const keyPrefix = `cache/${userId}/`;

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key =>
      key.startsWith(keyPrefix),
    );
  }

  return {
    async readEntries() {
      const pairs = await storage.multiGet(await listKeys());
      return pairs.flatMap(([key, value]) =>
        value
          ? [{ ...JSON.parse(value), queryHash: key.slice(keyPrefix.length) }]
          : [],
      );
    },
    async writeEntry(queryHash, entry) {
      const value = JSON.stringify(entry);
      assertStorableSize(value, MAX_ENTRY_BYTES);
      await storage.setItem(keyPrefix + queryHash, value);
    },
    deleteEntry: queryHash => storage.removeItem(keyPrefix + queryHash),
    async deleteAllEntries() {
      await storage.multiRemove(await listKeys());
    },
  };
}
