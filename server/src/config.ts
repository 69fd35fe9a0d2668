import { envSchema } from 'env-schema';
import Type, { type Static } from 'typebox';
import { createStringEnum } from './http/schemas.ts';
import { loadApnsConfig, type ApnsConfig } from './push/apns-config.ts';

/** Tokens travel to these addresses, so plain HTTP is accepted on loopback only. */
const SECURE_ORIGIN =
  '(https://[^\\s/?#]+|http://(localhost|127\\.0\\.0\\.1)(:\\d+)?)';

const SecureOrigin = Type.String({ pattern: `^${SECURE_ORIGIN}/?$` });

const SecureUrl = Type.String({ pattern: `^${SECURE_ORIGIN}(/[^\\s?#]*)?$` });

const RequiredText = Type.String({ minLength: 1 });

const PORT_RANGE = { minimum: 0, maximum: 65_535 };

const Environment = Type.Object({
  HOST: Type.String({ minLength: 1, default: '127.0.0.1' }),
  PORT: Type.Integer({ ...PORT_RANGE, default: 4000 }),
  PUBLIC_URL: SecureUrl,
  TRUSTED_PROXIES: Type.String({ default: '' }),
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 1, default: 10 }),
  DOCUMENT_DIRECTORY: RequiredText,
  CRM_URL: SecureOrigin,
  // A write makes two round trips, and the app times out after 20 s.
  CRM_TIMEOUT_MS: Type.Integer({ minimum: 1, default: 8000 }),
  CRM_WEBHOOK_SECRET: Type.String({ pattern: '^[!-~]{32,}$' }),
  OIDC_ISSUER: SecureUrl,
  OIDC_CLIENT_ID: RequiredText,
  OIDC_CLIENT_SECRET: RequiredText,
  OIDC_SCOPE: Type.String({ pattern: '(^| )openid( |$)' }),
  OIDC_TIMEOUT_SECONDS: Type.Integer({ minimum: 1, default: 5 }),
  TOKEN_ENCRYPTION_KEY: Type.String({ pattern: '^[0-9a-fA-F]{64}$' }),
  APP_REDIRECT_URIS: Type.String({
    minLength: 1,
    default: 'app.placard.auth://callback',
  }),
  MIN_APP_VERSION: Type.String({
    pattern: '^\\d+(\\.\\d+){0,2}$',
    default: '0.0.0',
  }),
  APP_UPDATE_URL: Type.String({
    pattern: '^([a-z][a-z0-9+.-]*:\\S+)?$',
    default: '',
  }),
  USER_REQUESTS_PER_MINUTE: Type.Integer({ minimum: 1, default: 1200 }),
  ADDRESS_REQUESTS_PER_MINUTE: Type.Integer({ minimum: 1, default: 6000 }),
  MAX_EVENT_LOOP_DELAY_MS: Type.Integer({ minimum: 0, default: 1000 }),
  METRICS_HOST: Type.String({ minLength: 1, default: '127.0.0.1' }),
  METRICS_PORT: Type.Integer({ ...PORT_RANGE, default: 9464 }),
  LOG_LEVEL: createStringEnum(['silent', 'error', 'warn', 'info', 'debug'], {
    default: 'info',
  }),
});

/** `.env.example` documents each setting. */
export interface Config {
  host: string;
  port: number;
  publicUrl: string;
  trustedProxies: string[];
  databaseUrl: string;
  databasePoolSize: number;
  documentDirectory: string;
  crmUrl: string;
  crmTimeoutMs: number;
  crmWebhookSecret: string;
  oidcIssuer: string;
  oidcClientId: string;
  oidcClientSecret: string;
  oidcScope: string;
  oidcTimeoutSeconds: number;
  tokenEncryptionKey: string;
  appRedirectUris: string[];
  minimumAppVersion: string;
  appUpdateUrl: string | null;
  userRequestsPerMinute: number;
  addressRequestsPerMinute: number;
  maxEventLoopDelayMs: number;
  metricsHost: string;
  metricsPort: number;
  logLevel: string;
  /** Null disables push to iOS. */
  apns: ApnsConfig | null;
}

/** Throws an error that names every missing or invalid variable, without its value. */
export function loadConfig(variables: NodeJS.ProcessEnv): Config {
  const env = envSchema<Static<typeof Environment>>({
    schema: Environment,
    data: variables,
    env: false,
  });
  return {
    host: env.HOST,
    port: env.PORT,
    publicUrl: trimTrailingSlash(env.PUBLIC_URL),
    trustedProxies: splitList(env.TRUSTED_PROXIES),
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    documentDirectory: env.DOCUMENT_DIRECTORY,
    crmUrl: trimTrailingSlash(env.CRM_URL),
    crmTimeoutMs: env.CRM_TIMEOUT_MS,
    crmWebhookSecret: env.CRM_WEBHOOK_SECRET,
    oidcIssuer: env.OIDC_ISSUER,
    oidcClientId: env.OIDC_CLIENT_ID,
    oidcClientSecret: env.OIDC_CLIENT_SECRET,
    oidcScope: env.OIDC_SCOPE,
    oidcTimeoutSeconds: env.OIDC_TIMEOUT_SECONDS,
    tokenEncryptionKey: env.TOKEN_ENCRYPTION_KEY,
    appRedirectUris: splitList(env.APP_REDIRECT_URIS),
    minimumAppVersion: env.MIN_APP_VERSION,
    appUpdateUrl: env.APP_UPDATE_URL || null,
    userRequestsPerMinute: env.USER_REQUESTS_PER_MINUTE,
    addressRequestsPerMinute: env.ADDRESS_REQUESTS_PER_MINUTE,
    maxEventLoopDelayMs: env.MAX_EVENT_LOOP_DELAY_MS,
    metricsHost: env.METRICS_HOST,
    metricsPort: env.METRICS_PORT,
    logLevel: env.LOG_LEVEL,
    apns: loadApnsConfig(variables),
  };
}

function splitList(list: string): string[] {
  return list.split(/[\s,]+/).filter(Boolean);
}

function trimTrailingSlash(url: string): string {
  return url.replace(/\/$/, '');
}
