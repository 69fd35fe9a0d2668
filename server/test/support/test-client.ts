import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions } from 'fastify';
import type { SeedUser } from '../../dev/seed/types.ts';
import type { SessionGrant } from '../../src/auth/models.ts';

type RequestOptions = Omit<InjectOptions, 'method' | 'url' | 'payload'>;
type Payload = InjectOptions['payload'];

export type TestClient = ReturnType<typeof createTestClient>;

/** Returns a client that injects requests into `app` with the access token of `grant`. */
export function createTestClient(
  app: FastifyInstance,
  user: SeedUser,
  grant: SessionGrant,
) {
  const sendRequest = (options: InjectOptions) =>
    app.inject({
      ...options,
      headers: {
        authorization: `Bearer ${grant.accessToken}`,
        ...options.headers,
      },
    });

  return {
    ...grant,
    user,
    get: (url: string, options?: RequestOptions) =>
      sendRequest({ ...options, method: 'GET', url }),
    /** Sends a new `idempotency-key` unless `options.headers` has one. */
    post: (url: string, payload?: Payload, options?: RequestOptions) =>
      sendRequest({
        ...options,
        method: 'POST',
        url,
        payload,
        headers: { 'idempotency-key': randomUUID(), ...options?.headers },
      }),
    put: (url: string, payload?: Payload, options?: RequestOptions) =>
      sendRequest({ ...options, method: 'PUT', url, payload }),
    delete: (url: string, options?: RequestOptions) =>
      sendRequest({ ...options, method: 'DELETE', url }),
  };
}
