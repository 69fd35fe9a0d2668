import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyInstance } from 'fastify';
import { appReleaseRoutes } from './app-release/routes.ts';
import { versionGatePlugin } from './app-release/version-gate.ts';
import { authenticationPlugin } from './auth/authentication.ts';
import type { IdentityClient } from './auth/identity-client.ts';
import { sessionRoutes } from './auth/session-routes.ts';
import { signInRoutes } from './auth/sign-in-routes.ts';
import { authStoresPlugin } from './auth/stores.ts';
import { caseRoutes } from './cases/routes.ts';
import type { Config } from './config.ts';
import type { CrmClient } from './crm/crm-client.ts';
import { documentRoutes } from './documents/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { noticeRoutes } from './notices/routes.ts';
import { webhookRoutes } from './notices/webhook-routes.ts';
import { compressionPlugin } from './plugins/compression.ts';
import { databasePlugin } from './plugins/database.ts';
import {
  errorHandlerPlugin,
  handleClientError,
  handleRouterError,
} from './plugins/error-handler.ts';
import { loadSheddingPlugin } from './plugins/load-shedding.ts';
import { createLogOptions, type LogStream } from './plugins/logging.ts';
import { metricsPlugin } from './plugins/metrics.ts';
import { openApiPlugin } from './plugins/openapi.ts';
import { rateLimitPlugin } from './plugins/rate-limit.ts';
import { responseHeadersPlugin } from './plugins/response-headers.ts';
import { validationPlugin } from './plugins/validation.ts';
import { pushDeliveryPlugin } from './push/delivery.ts';
import { deviceRoutes, streamRoutes } from './push/routes.ts';
import { teamRoutes } from './team/routes.ts';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    crm: CrmClient;
    identity: IdentityClient;
  }
}

interface AppOptions {
  config: Config;
  /** Closed together with the app. */
  crm: CrmClient;
  identity: IdentityClient;
  /** Defaults to stdout. */
  logStream?: LogStream;
}

const MAX_JSON_BODY_BYTES = 64 * 1024;

/** Limits inactivity rather than duration, so a slow upload that progresses completes. */
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

export async function buildApp({
  config,
  crm,
  identity,
  logStream,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    ...createLogOptions(config.logLevel, logStream),
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    // Fastify's own 503 bypasses the hooks and the error format.
    return503OnClosing: false,
    frameworkErrors: handleRouterError,
    clientErrorHandler: handleClientError,
  });

  app.decorate('config', config);
  app.decorate('crm', crm);
  app.decorate('identity', identity);
  app.addHook('onClose', () => crm.close());

  await app.register(responseHeadersPlugin);
  await app.register(errorHandlerPlugin);
  await app.register(validationPlugin);
  await app.register(openApiPlugin);
  await app.register(metricsPlugin);
  await app.register(compressionPlugin);
  await app.register(rateLimitPlugin);
  await app.register(databasePlugin);
  await app.register(authStoresPlugin);
  await app.register(pushDeliveryPlugin);

  await app.register(healthRoutes);
  // Exempt from load shedding, because the CRM retries only once.
  await app.register(webhookRoutes);
  await app.register(registerApiRoutes);
  return app;
}

async function registerApiRoutes(app: FastifyInstance): Promise<void> {
  await app.register(loadSheddingPlugin);
  await app.register(versionGatePlugin);
  await app.register(registerPublicRoutes);
  await app.register(streamRoutes);
  await app.register(registerAuthenticatedRoutes);
}

async function registerPublicRoutes(app: FastifyInstance): Promise<void> {
  app.addHook('onRequest', app.enforceAddressLimit);
  await app.register(appReleaseRoutes);
  await app.register(signInRoutes);
  await app.register(sessionRoutes);
}

async function registerAuthenticatedRoutes(
  app: FastifyInstance,
): Promise<void> {
  await app.register(authenticationPlugin);
  await app.register(caseRoutes);
  await app.register(documentRoutes);
  await app.register(teamRoutes);
  await app.register(noticeRoutes);
  await app.register(deviceRoutes);
}
