import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/auth/tables.ts';
import { addSecondsToNow } from '../../src/db/database.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  failTokenRequests,
  interceptTokenRequests,
  suspendTokenRequests,
} from './provider-faults.ts';
import { getCases, postRefresh } from './requests.ts';

const server = await startTestServer();
const { app, control } = server;

function updateSession({ user }, values) {
  return app.db
    .update(sessions)
    .set(values)
    .where(eq(sessions.userId, user.id));
}

async function signInWithExpiringToken() {
  const officer = await server.signIn('officer');
  await updateSession(officer, { providerTokenExpiresAt: addSecondsToNow(60) });
  return officer;
}

async function getProviderTokens({ refreshToken }) {
  return (await app.sessionStore.findSession(refreshToken)).providerTokens;
}

describe("renewal of the provider's tokens", () => {
  it('is skipped while the access token has a long lifetime left', async () => {
    const officer = await server.signIn('officer');
    const previousTokens = await getProviderTokens(officer);

    await postRefresh(app, officer);

    expect(await getProviderTokens(officer)).toEqual(previousTokens);
  });

  it("happens when the access token would expire before the app's", async () => {
    const officer = await signInWithExpiringToken();
    const previousToken = await server.getCrmAccessToken(officer);

    await postRefresh(app, officer);

    expect(await server.getCrmAccessToken(officer)).not.toBe(previousToken);
  });

  it('recovers from an access token that the CRM refuses', async () => {
    const officer = await server.signIn('officer');
    await control.expireAccessTokens(officer.user.id);
    expect((await getCases(app, officer)).statusCode).toBe(401);

    const successor = (await postRefresh(app, officer)).json();

    expect((await getCases(app, successor)).statusCode).toBe(200);
  });

  it('stores a rotated refresh token', async () => {
    const officer = await signInWithExpiringToken();
    interceptTokenRequests(server, async (context, next) => {
      await next();
      context.body.refresh_token = 'rotated';
    });

    await postRefresh(app, officer);

    expect((await getProviderTokens(officer)).refreshToken).toBe('rotated');
  });

  it('keeps the refresh token when the provider returns none', async () => {
    const officer = await signInWithExpiringToken();
    const { refreshToken } = await getProviderTokens(officer);
    interceptTokenRequests(server, async (context, next) => {
      await next();
      delete context.body.refresh_token;
    });

    const response = await postRefresh(app, officer);

    expect(response.statusCode).toBe(200);
    expect((await getProviderTokens(officer)).refreshToken).toBe(refreshToken);
  });
});

describe('provider failures', () => {
  it('ends the session when the grant was revoked', async () => {
    const officer = await server.signIn('officer');
    await control.revokeGrants(officer.user.id);

    const response = await postRefresh(app, officer);

    expect(response.statusCode).toBe(401);
    expect(
      await app.sessionStore.findSession(officer.refreshToken),
    ).toBeUndefined();
  });

  it.each(['interaction_required', 'consent_required'])(
    'returns 401 for %s',
    async error => {
      const officer = await signInWithExpiringToken();
      failTokenRequests(server, 400, { error });

      expect((await postRefresh(app, officer)).statusCode).toBe(401);
    },
  );

  it.each([
    [400, { error: 'temporarily_unavailable' }],
    [401, { error: 'invalid_client' }],
    [403, '<html>Blocked by a gateway</html>'],
    [500, { error: 'server_error' }],
    [200, '<html>Maintenance</html>'],
  ])(
    'returns 502 and keeps the session after %i %j',
    async (statusCode, body) => {
      const officer = await signInWithExpiringToken();
      failTokenRequests(server, statusCode, body);

      const response = await postRefresh(app, officer);
      interceptTokenRequests(server, null);

      expect(response.statusCode).toBe(502);
      expect((await postRefresh(app, officer)).statusCode).toBe(200);
    },
  );

  it('returns 504 when the provider does not answer', async () => {
    const instance = await server.startInstance({ oidcTimeoutSeconds: 1 });
    const officer = await signInWithExpiringToken();
    suspendTokenRequests(server);

    expect((await postRefresh(instance.app, officer)).statusCode).toBe(504);
  });
});

describe('concurrent renewal', () => {
  it('sends one token request for refreshes on two instances', async () => {
    const otherApp = (await server.startInstance()).app;
    const officer = await signInWithExpiringToken();
    const suspension = suspendTokenRequests(server);

    const requests = [app, otherApp, app, otherApp].map(instance =>
      postRefresh(instance, officer).then(response => response.statusCode),
    );
    await expect.poll(() => suspension.requestCount).toBeGreaterThan(0);
    suspension.resume();

    expect(await Promise.all(requests)).toEqual([200, 200, 200, 200]);
    expect(suspension.requestCount).toBe(1);
  });

  it('holds no database connection while it waits for the provider', async () => {
    const instance = await server.startInstance({
      databasePoolSize: 1,
      oidcTimeoutSeconds: 60,
    });
    const colleague = await server.signIn('officer');
    const officer = await signInWithExpiringToken();
    const suspension = suspendTokenRequests(server);
    const refreshes = Promise.all([
      postRefresh(instance.app, officer),
      postRefresh(instance.app, officer),
    ]);
    await expect.poll(() => suspension.requestCount).toBe(1);

    const response = await getCases(instance.app, colleague);
    suspension.resume();
    await refreshes;

    expect(response.statusCode).toBe(200);
  });

  it('returns 503 while the lease of a crashed instance lasts', async () => {
    const instance = await server.startInstance({ oidcTimeoutSeconds: 1 });
    const officer = await signInWithExpiringToken();
    await updateSession(officer, {
      renewalLeaseExpiresAt: addSecondsToNow(60),
    });

    expect((await postRefresh(instance.app, officer)).statusCode).toBe(503);
  });

  it('takes over an expired lease', async () => {
    const officer = await signInWithExpiringToken();
    await updateSession(officer, { renewalLeaseExpiresAt: new Date(0) });

    expect((await postRefresh(app, officer)).statusCode).toBe(200);
  });
});
