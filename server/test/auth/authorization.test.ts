import { describe, expect, it } from 'vitest';
import {
  followRedirects,
  PHONE_REDIRECT_URI,
} from '../../dev/headless-sign-in.ts';
import { signInAttempts } from '../../src/auth/tables.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  failTokenRequests,
  interceptTokenRequests,
} from './provider-faults.ts';
import { postSession } from './requests.ts';

const server = await startTestServer();

// The example of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

function buildAuthorizeUrl(overrides = {}) {
  const query = new URLSearchParams({
    redirect_uri: PHONE_REDIRECT_URI,
    state: 'app-state',
    code_challenge: CODE_CHALLENGE,
    login_hint: 'officer',
    ...overrides,
  });
  return `${server.serverUrl}/auth/authorize?${query}`;
}

async function getAppResult(url, cookies?) {
  const result = await followRedirects(`${url}`, PHONE_REDIRECT_URI, cookies);
  return Object.fromEntries(result.searchParams);
}

function getCallbackUrl() {
  return followRedirects(
    buildAuthorizeUrl(),
    `${server.serverUrl}/auth/callback`,
  );
}

async function submitPicker(query, cookies = new Map()) {
  const pickerUrl = await followRedirects(
    buildAuthorizeUrl({ login_hint: '' }),
    `${server.identityUrl}/interaction/`,
    cookies,
  );
  return getAppResult(`${pickerUrl}?${query}`, cookies);
}

function exchangeCode({ code }) {
  return postSession(server.app, { code, codeVerifier: CODE_VERIFIER });
}

describe('GET /auth/authorize', () => {
  it('makes the provider ask for credentials every time', async () => {
    const url = await followRedirects(buildAuthorizeUrl(), server.identityUrl);

    expect(url.searchParams.get('prompt')).toBe('login');
  });

  it("returns the app's state unchanged with a code", async () => {
    const state = 'a b&c=d#e+%20';

    const result = await getAppResult(buildAuthorizeUrl({ state }));

    expect(result).toEqual({ code: expect.any(String), state });
  });

  it('accepts the additional parameters that AppAuth sends', async () => {
    const result = await getAppResult(
      buildAuthorizeUrl({
        client_id: 'placard',
        response_type: 'code',
        nonce: 'nonce',
        scope: 'openid',
        code_challenge_method: 'S256',
      }),
    );

    expect((await exchangeCode(result)).statusCode).toBe(200);
  });

  it.each([
    ['redirect_uri', 'https://example.invalid/callback'],
    ['redirect_uri', `${PHONE_REDIRECT_URI}/other`],
    ['code_challenge', 'short'],
    ['code_challenge_method', 'plain'],
    ['response_type', 'token'],
    ['state', ''],
  ])('rejects %s=%s without redirecting', async (name, value) => {
    const response = await server.app.inject(
      buildAuthorizeUrl({ [name]: value }),
    );

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(name);
  });

  it('returns temporarily_unavailable to the app when discovery fails', async () => {
    const { app } = await server.startInstance({
      oidcIssuer: `${server.identityUrl}/missing`,
    });

    const response = await app.inject(buildAuthorizeUrl());

    expect(response.headers.location).toBe(
      `${PHONE_REDIRECT_URI}?error=temporarily_unavailable&state=app-state`,
    );
  });
});

describe('GET /auth/callback', () => {
  it('returns access_denied to the app when the user cancels', async () => {
    const result = await submitPicker('cancel=');

    expect(result).toEqual({ error: 'access_denied', state: 'app-state' });
  });

  it('returns temporarily_unavailable to the app when the token request fails', async () => {
    failTokenRequests(server, 503, 'Service Unavailable');

    const result = await getAppResult(buildAuthorizeUrl());

    expect(result.error).toBe('temporarily_unavailable');
  });

  it('logs the missing scope when the provider issues no refresh token', async () => {
    interceptTokenRequests(server, async (context, next) => {
      await next();
      delete context.body.refresh_token;
    });

    await getAppResult(buildAuthorizeUrl());

    expect(server.logLines.join('')).toContain('must include offline_access');
  });

  it('completes a sign-in that another instance started', async () => {
    const { app } = await server.startInstance();
    app.config.publicUrl = server.serverUrl;

    const response = await app.inject((await getCallbackUrl()).href);

    expect(response.headers.location).toContain(`${PHONE_REDIRECT_URI}?code=`);
  });

  it('signs in a second account in the same browser', async () => {
    const cookies = new Map();
    await submitPicker('login=officer', cookies);

    const result = await submitPicker('login=manager', cookies);

    expect((await exchangeCode(result)).json().profile.role).toBe('manager');
  });

  it.each(['', '?state=unknown&code=unknown', '?state=a&state=b'])(
    'shows the expired page for the query "%s"',
    async query => {
      const response = await server.app.inject(`/auth/callback${query}`);

      expect(response.statusCode).toBe(400);
      expect(response.headers['content-type']).toContain('text/html');
      expect(response.body).toContain('This sign-in has expired');
    },
  );

  it('rejects a state that was already used', async () => {
    const callbackUrl = await getCallbackUrl();
    await server.app.inject(callbackUrl.href);

    const response = await server.app.inject(callbackUrl.href);

    expect(response.statusCode).toBe(400);
  });

  it('rejects an expired state', async () => {
    const callbackUrl = await getCallbackUrl();
    await server.app.db.update(signInAttempts).set({ expiresAt: new Date(0) });

    const response = await server.app.inject(callbackUrl.href);

    expect(response.statusCode).toBe(400);
  });

  it("issues no code for another attempt's provider code", async () => {
    const callbackUrl = await getCallbackUrl();
    const otherUrl = await getCallbackUrl();
    callbackUrl.searchParams.set('code', otherUrl.searchParams.get('code'));

    const result = await getAppResult(callbackUrl);

    expect(result).toEqual({ error: 'access_denied', state: 'app-state' });
  });
});
