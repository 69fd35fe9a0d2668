// Runs a stack with a temporary database for the app's tests. Prints its URLs
// as one JSON line, and stops on a signal or when the parent closes stdin.
import { once } from 'node:events';
import { readDevEnvironment } from './environment.ts';
import { waitForStopSignal } from './signals.ts';
import { startDevStack } from './stack.ts';

const stopRequest = Promise.race([
  waitForStopSignal(),
  once(process.stdin.resume(), 'end'),
]);

const stack = await startDevStack({
  caseCount: readDevEnvironment().SEED_CASE_COUNT,
  // Tests inject faults, whose log lines would obscure the test report.
  config: { logLevel: process.env.LOG_LEVEL ?? 'silent' },
  logStream: process.stderr,
});
const { serverUrl, crmUrl, identityUrl } = stack;
console.log(JSON.stringify({ serverUrl, crmUrl, identityUrl }));

await stopRequest;
await stack.close();
process.stdin.destroy();
