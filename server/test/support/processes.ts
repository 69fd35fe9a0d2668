import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { REQUIRED_VARIABLES } from '../platform/required-variables.ts';
import type { TestServer } from './test-server.ts';

/** Runs `path`, relative to the server directory, in a process that ends with the test. */
export function spawnEntryPoint(path: string, variables = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...variables },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));

  async function waitForOutput(pattern: RegExp) {
    await expect
      .poll(() => output.stdout, { timeout: 100_000 })
      .toMatch(pattern);
    return output.stdout.match(pattern)[0];
  }

  return { child, output, exitCode, waitForOutput };
}

/** Runs the production entry point on the database, CRM and keys of `server`, and waits until it listens. */
export async function spawnInstance({ app: { config } }: TestServer) {
  const instance = spawnEntryPoint('src/server.ts', {
    ...REQUIRED_VARIABLES,
    PORT: '0',
    METRICS_PORT: '0',
    LOG_LEVEL: 'info',
    MAX_EVENT_LOOP_DELAY_MS: '0',
    USER_REQUESTS_PER_MINUTE: config.userRequestsPerMinute,
    ADDRESS_REQUESTS_PER_MINUTE: config.addressRequestsPerMinute,
    CRM_URL: config.crmUrl,
    CRM_WEBHOOK_SECRET: config.crmWebhookSecret,
    DATABASE_URL: config.databaseUrl,
    DATABASE_POOL_SIZE: config.databasePoolSize,
    DOCUMENT_DIRECTORY: config.documentDirectory,
    OIDC_ISSUER: config.oidcIssuer,
    TOKEN_ENCRYPTION_KEY: config.tokenEncryptionKey,
  });
  const serverUrl = await instance.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  return { ...instance, serverUrl };
}
