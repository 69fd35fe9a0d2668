import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { readDevEnvironment } from './environment.ts';

/** Returns the URL of an unused database name on the PostgreSQL server of `DATABASE_URL`. */
export function generateDatabaseUrl(): string {
  return replaceDatabaseName(
    readDevEnvironment().DATABASE_URL,
    `placard_test_${randomBytes(8).toString('hex')}`,
  );
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, name) => {
    await client.query(
      `drop database ${pg.escapeIdentifier(name)} with (force)`,
    );
  });
}

/** Calls `runQueries` with a connection to the `postgres` database and the database name in `databaseUrl`. */
export async function runMaintenance(
  databaseUrl: string,
  runQueries: (client: pg.Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:port/placard_dev`,
      { cause: error },
    );
  });
  try {
    await runQueries(client, decodeURIComponent(pathname.slice(1)));
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
