import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

const UPDATE_URL = 'https://apps.invalid/placard';
const server = await startTestServer({
  config: { minimumAppVersion: '1.9.2', appUpdateUrl: UPDATE_URL },
});

function withVersion(version) {
  return { headers: { 'x-app-version': version } };
}

it.each([
  ['0.99.99', 426],
  ['1.9', 426],
  ['1.9.1', 426],
  ['1.9.2', 200],
  ['1.9.2-beta', 200],
  ['1.10.0', 200],
  ['2', 200],
  ['unknown', 400],
])('answers version %s with %i', async (version, expectedStatusCode) => {
  const officer = await server.signIn('officer');

  const response = await officer.get('/cases', withVersion(version));

  expect(response.statusCode).toBe(expectedStatusCode);
});

it('accepts a request without a version', async () => {
  const officer = await server.signIn('officer');

  expect((await officer.get('/cases')).statusCode).toBe(200);
});

it.each([
  ['GET', '/cases'],
  ['POST', '/auth/refresh'],
])('checks the version before the token on %s %s', async (method, url) => {
  const response = await server.app.inject({
    method,
    url,
    ...withVersion('1.0.0'),
  });

  expect(response.json().code).toBe('update_required');
});

it('lets an outdated app sign out', async () => {
  const officer = await server.signIn('officer');

  const response = await officer.delete('/auth/session', withVersion('1.0.0'));

  expect(response.statusCode).toBe(204);
});

it.each(['/health/live', '/health/ready'])(
  'lets an outdated app read %s',
  async url => {
    const response = await server.app.inject({ url, ...withVersion('1.0.0') });

    expect(response.statusCode).toBe(200);
  },
);

it('tells an outdated, anonymous app where the update is', async () => {
  const response = await server.app.inject({
    url: '/app-release',
    ...withVersion('1.0.0'),
  });

  expect(response.json()).toEqual({
    minimumVersion: '1.9.2',
    updateUrl: UPDATE_URL,
  });
});

it('returns a null updateUrl when none is configured', async () => {
  const { app } = await server.startInstance({ appUpdateUrl: null });

  expect((await app.inject('/app-release')).json().updateUrl).toBeNull();
});
