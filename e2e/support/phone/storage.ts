import { createMemoryStorage } from '../../../dev/fakes/storage';
import type { KeyValueStorage } from '../../../src/services/storage';
import { createDeferred, type Deferred } from './deferred';

type Operation = 'read' | 'write' | 'remove';

export interface TestStorage extends KeyValueStorage {
  /** The stored data. Faults do not affect direct access. */
  entries: Map<string, string>;
  /** Rejects every such operation until `clearFaults`. */
  failOperation(operation: Operation): void;
  /** Delays the result of every read until `clearFaults`. */
  holdReads(): void;
  /** Delays the effect of every write until `clearFaults`. */
  holdWrites(): void;
  /** Lowers the capacity to the current size, so that data can grow only after a removal. */
  fillCapacity(): void;
  clearFaults(): void;
}

export function createTestStorage(): TestStorage {
  const entries = new Map<string, string>();
  const memory = createMemoryStorage(entries);
  const failingOperations = new Set<Operation>();
  let readRelease: Deferred | undefined;
  let writeRelease: Deferred | undefined;
  let capacity: number | undefined;

  function getSize(): number {
    return [...entries.values()].reduce(
      (size, value) => size + value.length,
      0,
    );
  }

  function throwIfFailing(operation: Operation): void {
    if (failingOperations.has(operation)) {
      throw new Error(`Injected storage fault: ${operation} failed`);
    }
  }

  async function applyReadFaults<Result>(
    result: Promise<Result>,
  ): Promise<Result> {
    throwIfFailing('read');
    await readRelease?.promise;
    return result;
  }

  async function multiRemove(keys: readonly string[]): Promise<void> {
    throwIfFailing('remove');
    await memory.multiRemove(keys);
  }

  return {
    entries,
    getItem: key => applyReadFaults(memory.getItem(key)),
    getAllKeys: () => applyReadFaults(memory.getAllKeys()),
    multiGet: keys => applyReadFaults(memory.multiGet(keys)),
    async setItem(key, value) {
      throwIfFailing('write');
      if (writeRelease) {
        await writeRelease.promise;
      }
      const growth = value.length - (entries.get(key)?.length ?? 0);
      if (capacity !== undefined && getSize() + growth > capacity) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      await memory.setItem(key, value);
    },
    removeItem: key => multiRemove([key]),
    multiRemove,
    failOperation(operation) {
      failingOperations.add(operation);
    },
    holdReads() {
      readRelease ??= createDeferred();
    },
    holdWrites() {
      writeRelease ??= createDeferred();
    },
    fillCapacity() {
      capacity = getSize();
    },
    clearFaults() {
      failingOperations.clear();
      capacity = undefined;
      readRelease?.resolve();
      readRelease = undefined;
      writeRelease?.resolve();
      writeRelease = undefined;
    },
  };
}
