import { afterAll } from 'vitest';
import { createControlClient } from '../../dev/control/client.ts';
import type { NewUser } from '../../dev/control/types.ts';
import { authorizeAs } from '../../dev/headless-sign-in.ts';
import type { SeedUser } from '../../dev/seed/types.ts';
import { startDevStack, type DevStackOptions } from '../../dev/stack.ts';
import type { Role } from '../../src/auth/models.ts';
import { createTestClient, type TestClient } from './test-client.ts';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a stack with its own database. Call it at the top level of a test file; it closes after the file's tests. */
export async function startTestServer(
  options: Pick<DevStackOptions, 'caseCount' | 'config'> = {},
) {
  const logLines: string[] = [];
  const stack = await startDevStack({
    caseCount: options.caseCount,
    // Test files run in parallel, and PostgreSQL allows 100 connections by default.
    config: { logLevel: 'debug', databasePoolSize: 4, ...options.config },
    logStream: { write: line => logLines.push(line) },
  });
  afterAll(() => stack.close());
  const control = createControlClient(stack.crmUrl);

  /** A role or a `NewUser` creates the user first, by default in a new team. */
  async function signIn(
    account: Role | NewUser | SeedUser,
  ): Promise<TestClient> {
    if (typeof account === 'string') {
      return signIn({ role: account });
    }
    const user =
      'login' in account ? account : await control.createUser(account);
    const response = await stack.app.inject({
      method: 'POST',
      url: '/auth/session',
      payload: await authorizeAs(stack.serverUrl, user.login),
    });
    if (response.statusCode !== 200) {
      throw new Error(`POST /auth/session returned ${response.body}`);
    }
    return createTestClient(stack.app, user, response.json());
  }

  /** Returns the identity provider's token, with which the server calls the CRM for `client`. */
  async function getCrmAccessToken(client: TestClient): Promise<string> {
    const { sessionStore } = stack.app;
    const session = await sessionStore.findSession(client.refreshToken);
    return session!.providerTokens.accessToken;
  }

  return { ...stack, control, logLines, signIn, getCrmAccessToken };
}
