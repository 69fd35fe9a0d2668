import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from '../../dev/databases.ts';
import { sessions } from '../../src/auth/tables.ts';
import {
  acquireTransactionLock,
  runTransaction,
} from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { getCases, postRefresh } from '../auth/requests.ts';
import {
  interruptDatabase,
  restoreDatabase,
} from '../support/database-outage.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { app } = server;

describe('database outage', () => {
  it.each([
    ['a read', getCases],
    ['a refresh', postRefresh],
  ])('answers %s with 503, then resumes', async (_title, sendRequest) => {
    const officer = await server.signIn('officer');
    await interruptDatabase(server);

    const response = await sendRequest(app, officer);
    await restoreDatabase(server);

    expect(response.statusCode).toBe(503);
    expect((await sendRequest(app, officer)).statusCode).toBe(200);
  });

  it('fails readiness but not liveness', async () => {
    await interruptDatabase(server);

    expect((await app.inject('/health/ready')).statusCode).toBe(503);
    expect((await app.inject('/health/live')).statusCode).toBe(200);
  });

  it('shows a page on the sign-in callback', async () => {
    await interruptDatabase(server);

    const response = await app.inject('/auth/callback?state=state');

    expect(response.statusCode).toBe(503);
    expect(response.body).toContain('Couldn’t finish signing in');
  });
});

describe('runTransaction', () => {
  it('rolls back when the callback throws', async () => {
    const officer = await server.signIn('officer');

    const result = runTransaction(app.db, async transaction => {
      await transaction.delete(sessions);
      throw new Error('Callback failed');
    });

    await expect(result).rejects.toThrow('Callback failed');
    expect((await getCases(app, officer)).statusCode).toBe(200);
  });

  it('recovers from a connection that ends inside a transaction', async () => {
    const { db } = (await server.startInstance({ databasePoolSize: 1 })).app;

    const result = runTransaction(db, transaction =>
      transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );

    await expect(result).rejects.toThrow();
    expect((await db.execute(sql`select 1`)).rowCount).toBe(1);
  });

  it('releases a connection on which BEGIN fails', async () => {
    const { db } = (await server.startInstance({ databasePoolSize: 1 })).app;
    db.$client.once('acquire', client => client.end());

    await expect(runTransaction(db, async () => {})).rejects.toThrow('begin');

    expect((await db.execute(sql`select 1`)).rowCount).toBe(1);
  });
});

describe('acquireTransactionLock', () => {
  it(
    'succeeds after the instance that holds the lock stops responding',
    { timeout: 60_000 },
    async () => {
      const stalledClient = await app.db.$client.connect();
      onTestFinished(() => stalledClient.release(true));
      await stalledClient.query('begin');
      await acquireTransactionLock(drizzle(stalledClient), 'test');

      const acquireLock = () =>
        runTransaction(app.db, async transaction => {
          await acquireTransactionLock(transaction, 'test');
          return 'acquired';
        });

      await expect.poll(acquireLock, { timeout: 40_000 }).toBe('acquired');
    },
  );
});

describe('migrateDatabase', () => {
  it('succeeds on every instance when several start together', async () => {
    const databaseUrl = generateDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)),
    );

    expect(results.filter(result => result.status === 'rejected')).toEqual([]);
  });
});
