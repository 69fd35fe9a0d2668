import { expect, it } from 'vitest';
import { loadApnsConfig } from '../../src/push/apns-config.ts';

const VARIABLES = {
  APNS_KEY_FILE: '/etc/placard/apns.p8',
  APNS_KEY_ID: 'KEY0000001',
  APNS_TEAM_ID: 'TEAM000001',
  APNS_TOPIC: 'app.placard',
  APNS_ENVIRONMENT: 'production',
};

it('disables APNs when no variable has a value', () => {
  expect(loadApnsConfig({ APNS_KEY_ID: '' })).toBeNull();
});

it.each(Object.keys(VARIABLES))('requires %s with the others', name => {
  expect(() => loadApnsConfig({ ...VARIABLES, [name]: undefined })).toThrow(
    name,
  );
});

it.each([
  ['production', true],
  ['sandbox', false],
])('selects the %s environment', (APNS_ENVIRONMENT, production) => {
  expect(loadApnsConfig({ ...VARIABLES, APNS_ENVIRONMENT })).toEqual({
    topic: 'app.placard',
    providerOptions: {
      token: {
        key: '/etc/placard/apns.p8',
        keyId: 'KEY0000001',
        teamId: 'TEAM000001',
      },
      production,
    },
  });
});
