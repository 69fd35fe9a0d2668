import { describe, expect, it } from 'vitest';
import { sessions, sessionTokens } from '../../src/auth/tables.ts';
import { startTestServer } from '../support/test-server.ts';
import { getCases, postRefresh } from './requests.ts';

const server = await startTestServer();
const { app, control } = server;

async function getSuccessor(grant) {
  const response = await postRefresh(app, grant);
  expect(response.statusCode).toBe(200);
  return response.json();
}

describe('token rotation', () => {
  it('replaces an expired access token', async () => {
    const officer = await server.signIn('officer');
    await app.db
      .update(sessionTokens)
      .set({ accessTokenExpiresAt: new Date(0) });

    const successor = await getSuccessor(officer);

    expect((await getCases(app, successor)).statusCode).toBe(200);
  });

  it('keeps the previous access token valid for requests in flight', async () => {
    const officer = await server.signIn('officer');

    await getSuccessor(officer);

    expect((await getCases(app, officer)).statusCode).toBe(200);
  });

  it.each([0, 1, 2])(
    'accepts successor %i of a token whose other responses were lost',
    async index => {
      const officer = await server.signIn('officer');
      const successors = [
        await getSuccessor(officer),
        await getSuccessor(officer),
        await getSuccessor(officer),
      ];

      const response = await postRefresh(app, successors[index]);

      expect(response.statusCode).toBe(200);
    },
  );

  it('revokes the predecessor and the siblings of a used token', async () => {
    const officer = await server.signIn('officer');
    const successor = await getSuccessor(officer);
    const sibling = await getSuccessor(officer);

    await getSuccessor(successor);

    expect((await postRefresh(app, officer)).statusCode).toBe(401);
    expect((await postRefresh(app, sibling)).statusCode).toBe(401);
    expect((await getCases(app, sibling)).statusCode).toBe(401);
  });

  it('keeps the session when a revoked token arrives late', async () => {
    const officer = await server.signIn('officer');
    const current = await getSuccessor(await getSuccessor(officer));

    await postRefresh(app, officer);

    expect((await postRefresh(app, current)).statusCode).toBe(200);
  });

  it('accepts only one of two siblings that are used concurrently', async () => {
    const officer = await server.signIn('officer');
    const siblings = [await getSuccessor(officer), await getSuccessor(officer)];

    const responses = await Promise.all(
      siblings.map(sibling => postRefresh(app, sibling)),
    );

    const statusCodes = responses.map(response => response.statusCode);
    expect(statusCodes.sort()).toEqual([200, 401]);
  });

  it('rejects an access token as refreshToken', async () => {
    const { accessToken } = await server.signIn('officer');

    const response = await postRefresh(app, { refreshToken: accessToken });

    expect(response.statusCode).toBe(401);
  });

  it('rejects the token of an expired session', async () => {
    const officer = await server.signIn('officer');
    await app.db.update(sessions).set({ expiresAt: new Date(0) });

    expect((await postRefresh(app, officer)).statusCode).toBe(401);
  });
});

describe('profile on refresh', () => {
  it('has the current role and the original lastSignInAt', async () => {
    const officer = await server.signIn('officer');
    await control.setRole(officer.user.id, 'manager');

    const { profile } = await getSuccessor(officer);

    expect(profile).toEqual({ ...officer.profile, role: 'manager' });
  });

  it('applies a lowered role to earlier access tokens', async () => {
    const manager = await server.signIn('manager');
    await control.setRole(manager.user.id, 'officer');

    await getSuccessor(manager);

    expect((await manager.get('/dashboard')).statusCode).toBe(403);
  });

  it('returns 403 and ends the session when the role was removed', async () => {
    const officer = await server.signIn('officer');
    await control.setRole(officer.user.id, null);

    const response = await postRefresh(app, officer);

    expect(response.statusCode).toBe(403);
    expect(response.json().code).toBe('no_licensing_role');
    expect(
      await app.sessionStore.findSession(officer.refreshToken),
    ).toBeUndefined();
  });

  it.each([
    [500, 502],
    [429, 429],
    [401, 502],
  ])(
    'keeps the session while the CRM answers %i to every token',
    async (statusCode, expectedStatusCode) => {
      const officer = await server.signIn('officer');
      const userId = officer.user.id;
      await control.addFault({ kind: 'status', statusCode, userId });

      const response = await postRefresh(app, officer);
      await control.clearFaults(userId);

      expect(response.statusCode).toBe(expectedStatusCode);
      expect((await postRefresh(app, officer)).statusCode).toBe(200);
    },
  );
});
