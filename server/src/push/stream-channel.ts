import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { QueryRunner } from '../db/database.ts';
import type { StreamRegistry } from './stream-registry.ts';

const CHANNEL = 'push_stream';

/** On commit, tells whichever instance holds the device's stream that it has a new push. */
export async function notifyStream(
  transaction: QueryRunner,
  deviceId: string,
): Promise<void> {
  await transaction.execute(sql`select pg_notify(${CHANNEL}, ${deviceId})`);
}

/** Forwards notifications to `streams` until the connection is lost or `signal` aborts. */
export async function listenForPushes(
  pool: pg.Pool,
  streams: StreamRegistry,
  signal: AbortSignal,
): Promise<void> {
  const client = await pool.connect();
  client.on('notification', ({ payload = '' }) => streams.flushStream(payload));
  try {
    await Promise.all([
      once(client, 'end', { signal }),
      // PostgreSQL does not keep the notifications sent before LISTEN.
      client.query(`listen ${CHANNEL}`).then(() => streams.reconcileStreams()),
    ]);
  } finally {
    client.release(true);
  }
}
