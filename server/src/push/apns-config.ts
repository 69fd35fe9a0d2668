import type { ProviderOptions } from '@parse/node-apn';
import { envSchema } from 'env-schema';
import Type, { type Static } from 'typebox';
import { createStringEnum } from '../http/schemas.ts';

const AppleId = Type.String({ pattern: '^[0-9A-Z]{10}$' });

const ApnsEnvironment = Type.Object({
  APNS_KEY_FILE: Type.String({ minLength: 1 }),
  APNS_KEY_ID: AppleId,
  APNS_TEAM_ID: AppleId,
  APNS_TOPIC: Type.String({ minLength: 1 }),
  APNS_ENVIRONMENT: createStringEnum(['production', 'sandbox']),
});

export interface ApnsConfig {
  topic: string;
  providerOptions: ProviderOptions;
}

/** Returns null if no APNs variable is set. If any is set, all are required. */
export function loadApnsConfig(
  variables: NodeJS.ProcessEnv,
): ApnsConfig | null {
  if (!Object.keys(ApnsEnvironment.properties).some(name => variables[name])) {
    return null;
  }
  const env = envSchema<Static<typeof ApnsEnvironment>>({
    schema: ApnsEnvironment,
    data: variables,
    env: false,
  });
  return {
    topic: env.APNS_TOPIC,
    providerOptions: {
      token: {
        key: env.APNS_KEY_FILE,
        keyId: env.APNS_KEY_ID,
        teamId: env.APNS_TEAM_ID,
      },
      production: env.APNS_ENVIRONMENT === 'production',
    },
  };
}
