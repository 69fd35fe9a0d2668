import { drizzle } from 'drizzle-orm/node-postgres';
import type { FastifyInstance } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import pg from 'pg';
import type { Database } from '../db/database.ts';

declare module 'fastify' {
  interface FastifyInstance {
    db: Database;
  }
}

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

/** Without it, an instance whose host dies inside a transaction keeps its locks until TCP times out. */
const IDLE_TRANSACTION_TIMEOUT_MS = 8000;

/** With the usual system default, a half-open LISTEN connection is detected after 2 hours. */
const KEEP_ALIVE_DELAY_MS = 30_000;

export const databasePlugin = fastifyPlugin(async app => {
  app.decorate('db', drizzle(createPool(app, app.config.databasePoolSize)));
});

/** Returns a pool that connects on demand and ends when the app closes. */
export function createPool(app: FastifyInstance, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: app.config.databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });

  // An `error` event without a listener ends the process. The pool emits it
  // for idle connections only; a checked-out connection emits its own.
  const logConnectionError = (error: Error): void => {
    app.log.warn({ err: error }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  app.addHook('onClose', () => pool.end());
  return pool;
}
