import type { QueryKey } from '@tanstack/react-query';
import type { KeyValueStorage } from '../../services/storage';
import { assertStorableSize } from '../../utils/storageLimit';

const MAX_ENTRY_BYTES = 1_000_000;

interface CacheEntry {
  queryKey: QueryKey;
  data: unknown;
  /** Device time in epoch milliseconds. */
  savedAt: number;
}

/** One user's cache on disk, with one stored value for each query. */
export interface CacheStorage {
  /** Returns the entries by query hash, and deletes those that are not valid JSON. */
  readEntries(): Promise<Map<string, CacheEntry>>;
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
      const entries = new Map<string, CacheEntry>();
      for (const [key, value] of await storage.multiGet(await listKeys())) {
        try {
          entries.set(key.slice(keyPrefix.length), JSON.parse(value ?? ''));
        } catch {
          await storage.removeItem(key);
        }
      }
      return entries;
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
