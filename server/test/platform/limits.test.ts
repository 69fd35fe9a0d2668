import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.ts';
import { getCases } from '../auth/requests.ts';
import { startTestServer } from '../support/test-server.ts';
import { REQUIRED_VARIABLES } from './required-variables.ts';

const server = await startTestServer();

describe('limit per user', () => {
  it('returns 429 with Retry-After above the limit', async () => {
    const { app } = await server.startInstance({ userRequestsPerMinute: 1 });
    const officer = await server.signIn('officer');
    expect((await getCases(app, officer)).statusCode).toBe(200);

    const response = await getCases(app, officer);

    expect(response.json()).toMatchObject({
      statusCode: 429,
      code: 'rate_limited',
    });
    expect(response.headers['retry-after']).toMatch(/^\d+$/);
  });

  it('counts users behind one address separately', async () => {
    const { app } = await server.startInstance({ userRequestsPerMinute: 1 });
    await getCases(app, await server.signIn('officer'));

    const response = await getCases(app, await server.signIn('officer'));

    expect(response.statusCode).toBe(200);
  });
});

describe('limit per address', () => {
  function getFrom(app, forwardedAddress) {
    return app.inject({
      url: '/app-release',
      headers: { 'x-forwarded-for': forwardedAddress },
    });
  }

  async function startAtLimit(config = {}) {
    const { app } = await server.startInstance({
      addressRequestsPerMinute: 1,
      ...config,
    });
    await getFrom(app, '192.0.2.1');
    return app;
  }

  it.each([
    ['/app-release', 429],
    ['/cases', 429],
    ['/health/live', 200],
  ])('answers an anonymous GET %s with %i', async (url, expectedStatusCode) => {
    const app = await startAtLimit();

    expect((await app.inject(url)).statusCode).toBe(expectedStatusCode);
  });

  it('does not affect an authenticated user', async () => {
    const app = await startAtLimit();

    const response = await getCases(app, await server.signIn('officer'));

    expect(response.statusCode).toBe(200);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const app = await startAtLimit();

    expect((await getFrom(app, '192.0.2.2')).statusCode).toBe(429);
  });

  it('uses X-Forwarded-For from a trusted proxy', async () => {
    const app = await startAtLimit({ trustedProxies: ['127.0.0.1'] });

    expect((await getFrom(app, '192.0.2.2')).statusCode).toBe(200);
  });
});

describe('default limits', () => {
  const { userRequestsPerMinute, addressRequestsPerMinute } =
    loadConfig(REQUIRED_VARIABLES);

  it.each([
    ['one user', '/notification-prefs'],
    ['one address', '/app-release'],
  ])('admit a burst of 500 requests from %s', async (_title, url) => {
    const { app } = await server.startInstance({
      userRequestsPerMinute,
      addressRequestsPerMinute,
    });
    const { accessToken } = await server.signIn('officer');
    const headers = { authorization: `Bearer ${accessToken}` };

    for (let index = 0; index < 500; index++) {
      expect((await app.inject({ url, headers })).statusCode).toBe(200);
    }
  });
});

describe('load shedding', () => {
  function blockEventLoop(durationMs) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
  }

  it('returns 503 while the event loop is overloaded', async () => {
    const { app } = await server.startInstance({ maxEventLoopDelayMs: 1 });

    await expect
      .poll(async () => {
        blockEventLoop(100);
        return (await app.inject('/app-release')).json();
      })
      .toMatchObject({ statusCode: 503, code: 'unavailable' });
  });
});
