import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '../services/storage';
import { assertStorableSize } from '../utils/storageLimit';

const MAX_STATE_BYTES = 1_900_000;

interface StateStorage extends Storage {
  /** Rejects if the latest write failed, which redux-persist does not report to its callers. */
  waitForLatestWrite(): Promise<void>;
}

/** The storage engine for redux-persist. A failed write calls `evictCache` and is tried once more. */
export function createStateStorage(
  storage: KeyValueStorage,
  evictCache: () => Promise<void>,
): StateStorage {
  let latestWrite = Promise.resolve();

  async function writeValue(key: string, value: string): Promise<void> {
    assertStorableSize(value, MAX_STATE_BYTES);
    try {
      await storage.setItem(key, value);
    } catch {
      await evictCache();
      await storage.setItem(key, value);
    }
  }

  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    setItem(key: string, value: string) {
      // Writes are serialized, so that a retried write cannot replace a newer one.
      latestWrite = Promise.allSettled([latestWrite]).then(() =>
        writeValue(key, value),
      );
      return Promise.allSettled([latestWrite]);
    },
    waitForLatestWrite: () => latestWrite,
  };
}
