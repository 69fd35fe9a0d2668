import type { Adapter, AdapterPayload } from 'oidc-provider';

interface ProviderStore {
  createAdapter: (modelName: string) => Adapter;
  /** Deletes the account's grants, codes and refresh tokens. */
  revokeAccount: (accountId: string) => void;
}

/** Replaces oidc-provider's memory store, which evicts refresh tokens beyond 1,000 entries. */
export function createProviderStore(): ProviderStore {
  const payloads = new Map<string, AdapterPayload>();

  function deletePayloads(field: 'accountId' | 'grantId', value: string): void {
    for (const [key, payload] of payloads) {
      if (payload[field] === value) {
        payloads.delete(key);
      }
    }
  }

  function createAdapter(modelName: string): Adapter {
    const getKey = (id: string): string => `${modelName}:${id}`;
    return {
      async upsert(id, payload) {
        // With a remembered browser session, switching accounts inserts a logout form.
        if (modelName !== 'Session') {
          payloads.set(getKey(id), payload);
        }
      },
      find: async id => payloads.get(getKey(id)),
      findByUid: async () => undefined,
      findByUserCode: async () => undefined,
      async consume(id) {
        const payload = payloads.get(getKey(id));
        if (payload) {
          payload.consumed = Math.floor(Date.now() / 1000);
        }
      },
      async destroy(id) {
        payloads.delete(getKey(id));
      },
      revokeByGrantId: async grantId => deletePayloads('grantId', grantId),
    };
  }

  return {
    createAdapter,
    revokeAccount: accountId => deletePayloads('accountId', accountId),
  };
}
