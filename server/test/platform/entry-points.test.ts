import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { authorizeAs } from '../../dev/headless-sign-in.ts';
import { startTestServer } from '../support/test-server.ts';
import { REQUIRED_VARIABLES } from './required-variables.ts';

const server = await startTestServer();

function spawnEntryPoint(path, variables = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...variables },
  });
  onTestFinished(() => child.kill());
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));

  async function waitForOutput(pattern) {
    await expect
      .poll(() => output.stdout, { timeout: 50_000 })
      .toMatch(pattern);
    return output.stdout.match(pattern)[0];
  }

  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, output, exitCode, waitForOutput };
}

describe('src/server.ts', { timeout: 60_000 }, () => {
  it('exits and names the missing variable', async () => {
    const { output, exitCode } = spawnEntryPoint('src/server.ts', {
      ...REQUIRED_VARIABLES,
      TOKEN_ENCRYPTION_KEY: undefined,
    });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('TOKEN_ENCRYPTION_KEY');
  });

  it('completes a request in flight on SIGTERM, then exits', async () => {
    const { config } = server.app;
    const { child, exitCode, waitForOutput } = spawnEntryPoint(
      'src/server.ts',
      {
        ...REQUIRED_VARIABLES,
        PORT: '0',
        METRICS_PORT: '0',
        LOG_LEVEL: 'info',
        CRM_URL: config.crmUrl,
        DATABASE_URL: config.databaseUrl,
        DOCUMENT_DIRECTORY: config.documentDirectory,
        TOKEN_ENCRYPTION_KEY: config.tokenEncryptionKey,
      },
    );
    const serverUrl = await waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
    const { user, accessToken } = await server.signIn('officer');
    const getRequestCount = () => server.control.getRequestCount(user.id);
    const previousCount = await getRequestCount();
    await server.control.addFault({
      kind: 'delay',
      delayMs: 1000,
      userId: user.id,
    });
    const response = fetch(`${serverUrl}/cases`, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    await expect.poll(getRequestCount).toBe(previousCount + 1);

    child.kill('SIGTERM');

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('dev/main.ts', { timeout: 60_000 }, () => {
  it('exits with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const databaseUrl = new URL(server.app.config.databaseUrl);
    // A directory without a PostgreSQL socket.
    databaseUrl.searchParams.set('host', server.app.config.documentDirectory);

    const { output, exitCode } = spawnEntryPoint('dev/main.ts', {
      DATABASE_URL: databaseUrl.href,
    });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(/^Cannot connect .* set DATABASE_URL=.*\n$/);
  });
});

describe('dev/test-stack.ts', { timeout: 60_000 }, () => {
  it('serves sign-in at the printed URL until stdin closes', async () => {
    const { child, exitCode, waitForOutput } = spawnEntryPoint(
      'dev/test-stack.ts',
      { SEED_CASE_COUNT: '0' },
    );
    const { serverUrl } = JSON.parse(await waitForOutput(/^.*\n/));
    expect(await authorizeAs(serverUrl, 'officer')).toHaveProperty('code');

    child.stdin.end();

    expect(await exitCode).toBe(0);
  });
});
