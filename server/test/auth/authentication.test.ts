import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { sessions, sessionTokens } from '../../src/auth/tables.ts';
import { startTestServer } from '../support/test-server.ts';
import { getCases, postRefresh } from './requests.ts';

const server = await startTestServer();
const { app } = server;

const bearerOperations = Object.entries(app.swagger().paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations)
      .filter(([, operation]) => operation.security === undefined)
      .map(([method]) => [method.toUpperCase(), path]),
);

it.each(bearerOperations)(
  'returns 401 for %s %s without a token',
  async (method, path) => {
    const url = path.replace('{id}', randomUUID());

    const response = await app.inject({ method, url });

    expect(response.statusCode).toBe(401);
    expect(response.json().code).toBe('unauthorized');
  },
);

it.each(['Bearer', 'Bearer unknown', 'Bearer a b', 'Basic b2ZmaWNlcg=='])(
  'returns 401 for the Authorization header "%s"',
  async authorization => {
    const response = await app.inject({
      url: '/cases',
      headers: { authorization },
    });

    expect(response.statusCode).toBe(401);
  },
);

it('rejects a refresh token as access token', async () => {
  const { refreshToken } = await server.signIn('officer');

  const response = await getCases(app, { accessToken: refreshToken });

  expect(response.statusCode).toBe(401);
});

it('rejects an expired access token', async () => {
  const officer = await server.signIn('officer');
  await app.db.update(sessionTokens).set({ accessTokenExpiresAt: new Date(0) });

  expect((await getCases(app, officer)).statusCode).toBe(401);
});

it('rejects the access token of an expired session', async () => {
  const officer = await server.signIn('officer');
  await app.db.update(sessions).set({ expiresAt: new Date(0) });

  expect((await getCases(app, officer)).statusCode).toBe(401);
});

it('adds one SQL query and no CRM request to a read', async () => {
  const officer = await server.signIn('officer');
  const previousCount = await server.control.getRequestCount(officer.user.id);
  const querySpy = vi.spyOn(app.db.$client, 'query');

  await officer.get('/stage-rules');

  expect(querySpy).toHaveBeenCalledOnce();
  expect(await server.control.getRequestCount(officer.user.id)).toBe(
    previousCount + 1,
  );
});

it('applies a sign-out on another instance immediately', async () => {
  const otherApp = (await server.startInstance()).app;
  const officer = await server.signIn('officer');
  expect((await getCases(otherApp, officer)).statusCode).toBe(200);

  await officer.delete('/auth/session');

  expect((await getCases(otherApp, officer)).statusCode).toBe(401);
});

it('requires a new sign-in after the encryption key changes', async () => {
  const officer = await server.signIn('officer');

  const instance = await server.startInstance({
    tokenEncryptionKey: '0'.repeat(64),
  });

  expect((await getCases(instance.app, officer)).statusCode).toBe(401);
  expect((await postRefresh(instance.app, officer)).statusCode).toBe(401);
});
