import { onTestFinished } from 'vitest';
import { runMaintenance } from '../../dev/databases.ts';
import type { TestServer } from './test-server.ts';

export function restoreDatabase({ app }: TestServer) {
  return runMaintenance(app.config.databaseUrl, async (client, name) => {
    await client.query(`alter database ${name} allow_connections true`);
  });
}

/** Ends the connections to the database of `server` and refuses new ones, as a restart does. */
export function interruptDatabase(server: TestServer) {
  onTestFinished(() => restoreDatabase(server));
  return runMaintenance(server.app.config.databaseUrl, async (client, name) => {
    await client.query(`alter database ${name} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [name],
    );
  });
}

/** Makes `operation`, such as `insert on notices`, run `faultStatement` until the returned function is called or the test ends. */
export async function injectTableFault(
  { app }: TestServer,
  operation: string,
  faultStatement = 'raise disk_full',
) {
  const pool = app.db.$client;
  await pool.query(`
    create function raise_fault() returns trigger language plpgsql
      as $$ begin ${faultStatement}; end $$;
    create trigger fault before ${operation}
      for each row execute function raise_fault()`);
  async function clearFault() {
    await pool.query('drop function if exists raise_fault cascade');
  }
  onTestFinished(clearFault);
  return clearFault;
}
