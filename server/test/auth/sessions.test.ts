import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { authorizeAs } from '../../dev/headless-sign-in.ts';
import {
  authorizationCodes,
  sessions,
  sessionTokens,
} from '../../src/auth/tables.ts';
import { startTestServer } from '../support/test-server.ts';
import { getCases, postRefresh, postSession } from './requests.ts';

const server = await startTestServer();
const { app, control } = server;

async function authorizeNewUser(role = 'officer') {
  const user = await control.createUser({ role });
  return { user, body: await authorizeAs(server.serverUrl, user.login) };
}

describe('POST /auth/session', () => {
  it.each(['officer', 'coordinator', 'manager'])(
    'returns the profile of a user with the role %s',
    async role => {
      const { user, body } = await authorizeNewUser(role);

      const response = await postSession(app, body);

      expect(response.json().profile).toEqual({
        id: user.id,
        displayName: user.displayName,
        email: user.email,
        role,
        teamId: user.teamId,
        teamName: expect.any(String),
        lastSignInAt: expect.any(String),
      });
    },
  );

  it('returns 403 and creates no session without a licensing role', async () => {
    const { user, body } = await authorizeNewUser(null);

    const response = await postSession(app, body);

    expect(response.statusCode).toBe(403);
    expect(response.json().code).toBe('no_licensing_role');
    expect(await app.db.$count(sessions, eq(sessions.userId, user.id))).toBe(0);
  });

  it('returns 401 when codeVerifier does not match', async () => {
    const { body } = await authorizeNewUser();

    const response = await postSession(app, { ...body, codeVerifier: 'wrong' });

    expect(response.statusCode).toBe(401);
  });

  it('returns 401 for an expired code', async () => {
    const { body } = await authorizeNewUser();
    await app.db.update(authorizationCodes).set({ expiresAt: new Date(0) });

    expect((await postSession(app, body)).statusCode).toBe(401);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const { body } = await authorizeNewUser();

    const responses = await Promise.all(
      Array.from({ length: 3 }, () => postSession(app, body)),
    );

    const statusCodes = responses.map(response => response.statusCode);
    expect(statusCodes.sort()).toEqual([200, 401, 401]);
  });

  it('keeps the code usable after a CRM failure', async () => {
    const { user, body } = await authorizeNewUser();
    await control.addFault({
      kind: 'status',
      statusCode: 500,
      userId: user.id,
    });
    expect((await postSession(app, body)).statusCode).toBe(502);
    await control.clearFaults(user.id);

    expect((await postSession(app, body)).statusCode).toBe(200);
  });

  it('stores no token in plain text', async () => {
    const { accessToken, refreshToken } = await server.signIn('officer');
    const { providerTokens } = await app.sessionStore.findSession(refreshToken);

    const storedText = JSON.stringify([
      await app.db.select().from(sessions),
      await app.db.select().from(sessionTokens),
    ]);

    expect(storedText).not.toContain(accessToken);
    expect(storedText).not.toContain(refreshToken);
    expect(storedText).not.toContain(providerTokens.accessToken);
    expect(storedText).not.toContain(providerTokens.refreshToken);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes every token of the session', async () => {
    const officer = await server.signIn('officer');
    const successor = (await postRefresh(app, officer)).json();

    const response = await officer.delete('/auth/session');

    expect(response.statusCode).toBe(204);
    expect((await getCases(app, successor)).statusCode).toBe(401);
    expect((await postRefresh(app, successor)).statusCode).toBe(401);
  });

  it('accepts an expired access token', async () => {
    const officer = await server.signIn('officer');
    await app.db
      .update(sessionTokens)
      .set({ accessTokenExpiresAt: new Date(0) });

    await officer.delete('/auth/session');

    expect((await postRefresh(app, officer)).statusCode).toBe(401);
  });

  it("keeps the user's session on another phone", async () => {
    const firstPhone = await server.signIn('officer');
    const secondPhone = await server.signIn(firstPhone.user);

    await firstPhone.delete('/auth/session');

    expect((await secondPhone.get('/cases')).statusCode).toBe(200);
  });

  it('succeeds when repeated', async () => {
    const officer = await server.signIn('officer');
    await officer.delete('/auth/session');

    expect((await officer.delete('/auth/session')).statusCode).toBe(204);
  });
});
