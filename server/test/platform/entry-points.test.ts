import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { authorizeAs } from '../../dev/headless-sign-in.ts';
import { spawnEntryPoint, spawnInstance } from '../support/processes.ts';
import { startTestServer } from '../support/test-server.ts';
import { REQUIRED_VARIABLES } from './required-variables.ts';

const server = await startTestServer();

describe('src/server.ts', { timeout: 120_000 }, () => {
  it('exits and names the missing variable', async () => {
    const { output, exitCode } = spawnEntryPoint('src/server.ts', {
      ...REQUIRED_VARIABLES,
      TOKEN_ENCRYPTION_KEY: undefined,
    });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('TOKEN_ENCRYPTION_KEY');
  });

  it('exits and names DOCUMENT_DIRECTORY when it does not exist', async () => {
    const { databaseUrl, documentDirectory } = server.app.config;

    const { output, exitCode } = spawnEntryPoint('src/server.ts', {
      ...REQUIRED_VARIABLES,
      DATABASE_URL: databaseUrl,
      DOCUMENT_DIRECTORY: join(documentDirectory, 'unmounted'),
    });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('DOCUMENT_DIRECTORY');
  });

  it('completes a request in flight on SIGTERM, then exits', async () => {
    const { child, exitCode, serverUrl } = await spawnInstance(server);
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

describe('dev/main.ts', { timeout: 120_000 }, () => {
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

describe('dev/test-stack.ts', { timeout: 120_000 }, () => {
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
