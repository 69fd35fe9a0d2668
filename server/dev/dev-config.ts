import { randomBytes } from 'node:crypto';
import { loadConfig, type Config } from '../src/config.ts';
import { readDevEnvironment } from './environment.ts';
import { PHONE_REDIRECT_URI } from './headless-sign-in.ts';

/** Simulations and benchmarks exceed any rate that users produce. */
const RELAXED_LIMITS = {
  USER_REQUESTS_PER_MINUTE: '100000000',
  ADDRESS_REQUESTS_PER_MINUTE: '100000000',
  MAX_EVENT_LOOP_DELAY_MS: '0',
};

/**
 * `variables` holds the addresses of the stand-ins. Optional server settings,
 * such as `MIN_APP_VERSION` and `LOG_LEVEL`, come from the environment.
 */
export function createDevConfig(variables: Record<string, string>): Config {
  const previewUrl = `http://localhost:${readDevEnvironment().PREVIEW_PORT}`;
  return loadConfig({
    LOG_LEVEL: 'warn',
    ...RELAXED_LIMITS,
    ...process.env,
    PUBLIC_URL: 'http://localhost',
    APP_REDIRECT_URIS: `${PHONE_REDIRECT_URI},${previewUrl}/auth-callback.html`,
    TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('hex'),
    CRM_WEBHOOK_SECRET: randomBytes(32).toString('hex'),
    ...variables,
  });
}
