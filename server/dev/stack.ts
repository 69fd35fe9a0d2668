import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Config } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import type { LogStream } from '../src/plugins/logging.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from './databases.ts';
import { createDevConfig } from './dev-config.ts';
import { createFakeCrm, type FakeCrm } from './fake-crm/index.ts';
import {
  startIdentityProvider,
  type IdentityProvider,
} from './identity-provider/index.ts';
import { createSeedData } from './seed/index.ts';
import { insertSeedNotices } from './seed/notices.ts';
import { startServerInstance, type ServerInstance } from './server-instance.ts';

export interface DevStackOptions {
  /** The server's port; the identity provider and the CRM take the next two. Defaults to ephemeral ports. */
  port?: number;
  /** Created if missing, and kept. Defaults to a temporary database that `close` drops. */
  databaseUrl?: string;
  /** Defaults to 0: only teams, users and stage rules. */
  caseCount?: number;
  config?: Partial<Config>;
  logStream?: LogStream;
}

interface DevStack extends ServerInstance {
  crmUrl: string;
  identityUrl: string;
  fakeCrm: FakeCrm;
  identityProvider: IdentityProvider;
  /** Starts another server on the same database, CRM and identity provider. `close` stops it too. */
  startInstance(overrides?: Partial<Config>): Promise<ServerInstance>;
  close(): Promise<void>;
}

/** Starts the production server with a fake CRM and a local identity provider. */
export async function startDevStack(
  options: DevStackOptions = {},
): Promise<DevStack> {
  const disposers: (() => PromiseLike<unknown>)[] = [];
  const getPort = (offset: number): number =>
    options.port ? options.port + offset : 0;

  async function close(): Promise<void> {
    for (const dispose of disposers.splice(0).reverse()) {
      await dispose();
    }
  }

  try {
    const databaseUrl = options.databaseUrl ?? generateDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    if (!options.databaseUrl) {
      disposers.push(() => dropDatabase(databaseUrl));
    }
    await migrateDatabase(databaseUrl);

    const documentDirectory = await mkdtemp(join(tmpdir(), 'placard-'));
    disposers.push(() => rm(documentDirectory, { recursive: true }));

    const seed = await createSeedData({
      caseCount: options.caseCount ?? 0,
      now: new Date(),
      documentDirectory,
    });
    const fakeCrm = createFakeCrm({ seed, documentDirectory });
    const crmAddress = new URL(await fakeCrm.listen(getPort(2)));
    const crmUrl = `http://localhost:${crmAddress.port}`;
    disposers.push(() => fakeCrm.close());

    const identityProvider = await startIdentityProvider(fakeCrm, getPort(1));
    disposers.push(() => identityProvider.close());

    const config = createDevConfig({
      PORT: '0',
      DATABASE_URL: databaseUrl,
      DOCUMENT_DIRECTORY: documentDirectory,
      CRM_URL: crmUrl,
      ...identityProvider.clientVariables,
    });
    const startInstance: DevStack['startInstance'] = async overrides => {
      const instance = await startServerInstance(
        { ...config, ...options.config, ...overrides },
        options.logStream,
      );
      disposers.push(() => {
        // A browser's open connections would otherwise delay the exit.
        instance.app.server.closeAllConnections();
        return instance.app.close();
      });
      return instance;
    };

    const { app, serverUrl } = await startInstance({ port: getPort(0) });
    await insertSeedNotices(app.db, seed);
    fakeCrm.setWebhookTarget({
      url: `${serverUrl}/crm/events`,
      secret: app.config.crmWebhookSecret,
    });

    return {
      app,
      serverUrl,
      crmUrl,
      identityUrl: identityProvider.url,
      fakeCrm,
      identityProvider,
      startInstance,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
