import type { StoredTokens, TokenStorage } from '../../src/services/auth';
import type { KeyValueStorage } from '../../src/services/storage';

const TOKENS_KEY = 'tokens';

export function createMemoryStorage(
  entries: Map<string, string> = new Map(),
): KeyValueStorage {
  return {
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async keys => keys.map(key => [key, entries.get(key) ?? null]),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    multiRemove: async keys => keys.forEach(key => entries.delete(key)),
  };
}

/** `keychain` must be separate from the app's storage, as it is on a phone. */
export function createFakeTokenStorage(
  keychain: KeyValueStorage,
): TokenStorage {
  return {
    async readTokens() {
      const json = await keychain.getItem(TOKENS_KEY);
      return json === null ? null : (JSON.parse(json) as StoredTokens);
    },
    writeTokens: tokens => keychain.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    deleteTokens: () => keychain.removeItem(TOKENS_KEY),
  };
}
