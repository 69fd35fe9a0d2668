import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { loadConfig } from '../../src/config.ts';
import { REQUIRED_VARIABLES } from './required-variables.ts';

function loadConfigWith(variables) {
  return loadConfig({ ...REQUIRED_VARIABLES, ...variables });
}

it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', name => {
  expect(() => loadConfigWith({ [name]: undefined })).toThrow(name);
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['CRM_URL', 'http://crm.invalid'],
  ['CRM_URL', 'http://localhost.crm.invalid'],
  ['CRM_URL', 'https://crm.invalid/api/data/v9.2'],
  ['PUBLIC_URL', 'placard.invalid'],
  ['CRM_WEBHOOK_SECRET', 'short'],
  ['OIDC_SCOPE', 'profile'],
  ['OIDC_CLIENT_SECRET', ''],
  ['TOKEN_ENCRYPTION_KEY', 'abcd'],
  ['MIN_APP_VERSION', 'latest'],
  ['LOG_LEVEL', 'verbose'],
])('rejects %s="%s" and names the variable', (name, value) => {
  expect(() => loadConfigWith({ [name]: value })).toThrow(name);
});

it('omits an invalid secret from the error message', () => {
  expect(() => loadConfigWith({ TOKEN_ENCRYPTION_KEY: 'hunter2' })).toThrow(
    expect.objectContaining({
      message: expect.not.stringContaining('hunter2'),
    }),
  );
});

it('binds to loopback and trusts no proxy by default', () => {
  expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    metricsHost: '127.0.0.1',
    trustedProxies: [],
  });
});

it('accepts a URL with a trailing slash', () => {
  const config = loadConfigWith({ PUBLIC_URL: 'https://placard.invalid/api/' });

  expect(config.publicUrl).toBe('https://placard.invalid/api');
});

it('accepts spaces in a list', () => {
  const config = loadConfigWith({ TRUSTED_PROXIES: '10.0.0.0/8, 192.0.2.1 ' });

  expect(config.trustedProxies).toEqual(['10.0.0.0/8', '192.0.2.1']);
});

it('has the defaults that .env.example documents', async () => {
  const example = await readFile(
    new URL('../../.env.example', import.meta.url),
    'utf8',
  );
  const defaults = Array.from(example.matchAll(/^# ([A-Z_]+)=(.*)$/gm), match =>
    match.slice(1),
  );

  expect(loadConfigWith(Object.fromEntries(defaults))).toEqual(
    loadConfig(REQUIRED_VARIABLES),
  );
});
