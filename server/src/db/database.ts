import { DrizzleQueryError, sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { HttpError } from '../http/errors.ts';

/** The pool or an open transaction. */
export type QueryRunner = Omit<NodePgDatabase, 'transaction'>;

/** Transactions go through `runTransaction`. */
export type Database = QueryRunner & { $client: pg.Pool };

/** SQLSTATE classes: connection exception, insufficient resources, object not ready, operator intervention. */
const OUTAGE_SQL_STATE = /^(08|53|55|57)/;

/** Expiry uses the database clock, on which all instances agree. */
export const NOW = sql`now()`;

export function addSecondsToNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

/**
 * Drizzle's own pooled transaction never releases a connection on which BEGIN
 * fails, so each PostgreSQL restart could shrink the pool permanently.
 */
export async function runTransaction<Result>(
  db: Database,
  runQueries: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect().catch((error: unknown) => {
    throw createOutageError(error);
  });
  let isCommitted = false;
  try {
    const result = await drizzle(client).transaction(runQueries);
    isCommitted = true;
    return result;
  } finally {
    // After a failure the transaction may still be open, so the connection is destroyed.
    client.release(!isCommitted);
  }
}

/** Waits for the advisory lock `lockName`, which is released when the transaction ends. */
export async function acquireTransactionLock(
  transaction: QueryRunner,
  lockName: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${`placard.${lockName}`}))`,
  );
}

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  return error.cause instanceof pg.DatabaseError
    ? OUTAGE_SQL_STATE.test(error.cause.code ?? '')
    : true;
}

export function createOutageError(cause: unknown): HttpError {
  return new HttpError('unavailable', 'The database is unavailable', {
    cause,
    retryAfterSeconds: 2,
  });
}
