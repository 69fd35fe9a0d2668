import { createDatabaseIfMissing } from './databases.ts';
import { readDevEnvironment } from './environment.ts';
import { waitForStopSignal } from './signals.ts';

try {
  const stopSignal = waitForStopSignal();
  const env = readDevEnvironment();
  // Reports an unreachable PostgreSQL before the stack's modules load, which takes seconds.
  await createDatabaseIfMissing(env.DATABASE_URL);
  const { startDevStack } = await import('./stack.ts');
  const stack = await startDevStack({
    port: env.PORT,
    databaseUrl: env.DATABASE_URL,
    caseCount: env.SEED_CASE_COUNT,
  });
  const logins = stack.fakeCrm.listSeededUsers().map(user => user.login);
  console.log(`Placard's development server is ready.
  Server             ${stack.serverUrl}
  Identity provider  ${stack.identityUrl}
  Fake CRM           ${stack.crmUrl} (${env.SEED_CASE_COUNT} cases)
  Test logins        ${logins.join(', ')}
  App preview        http://localhost:${env.PREVIEW_PORT} (\`npm run dev\` in the repository root)`);

  await stopSignal;
  await stack.close();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
