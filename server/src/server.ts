import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.ts';
import { createIdentityClient } from './auth/identity-client.ts';
import { loadConfig } from './config.ts';
import { createDynamicsClient } from './crm/dynamics-client.ts';
import { migrateDatabase } from './db/migrate.ts';
import { assertWritableDirectory } from './documents/storage.ts';
import { buildMetricsApp } from './plugins/metrics.ts';

/** Longer than the app's 20 s request timeout, and shorter than the usual 30 s before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

const config = loadConfig(process.env);
await assertWritableDirectory(config.documentDirectory);
await migrateDatabase(config.databaseUrl);

const app = await buildApp({
  config,
  crm: createDynamicsClient({
    baseUrl: config.crmUrl,
    timeoutMs: config.crmTimeoutMs,
  }),
  identity: createIdentityClient(config),
});
const metricsApp = buildMetricsApp(app);

closeWithGrace(
  { delay: SHUTDOWN_TIMEOUT_MS, logger: app.log },
  async ({ err, signal }) => {
    app.log[err ? 'fatal' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
    await metricsApp.close();
  },
);

await metricsApp.listen({ host: config.metricsHost, port: config.metricsPort });
await app.listen({ host: config.host, port: config.port });
