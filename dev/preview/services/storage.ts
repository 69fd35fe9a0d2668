import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/services/storage';

export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'entries');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiRemove: removedKeys => delMany([...removedKeys], store),
  };
}
