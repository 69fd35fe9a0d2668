import type { FastifyInstance } from 'fastify';
import { allowInsecureRequests } from 'openid-client';
import { buildApp } from '../src/app.ts';
import { createIdentityClient } from '../src/auth/identity-client.ts';
import type { Config } from '../src/config.ts';
import { createDynamicsClient } from '../src/crm/dynamics-client.ts';
import type { LogStream } from '../src/plugins/logging.ts';
import { getLocalUrl, LOOPBACK_ADDRESS } from './loopback.ts';

export interface ServerInstance {
  app: FastifyInstance;
  serverUrl: string;
}

/** Builds the production app, except that it may reach the identity provider over plain HTTP. */
export function buildDevApp(
  config: Config,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  return buildApp({
    config,
    crm: createDynamicsClient({
      baseUrl: config.crmUrl,
      timeoutMs: config.crmTimeoutMs,
    }),
    identity: createIdentityClient(config, {
      execute: [allowInsecureRequests],
    }),
    logStream,
  });
}

/** Listens on `config.port`, and replaces `publicUrl` with the resulting address. */
export async function startServerInstance(
  config: Config,
  logStream?: LogStream,
): Promise<ServerInstance> {
  const app = await buildDevApp({ ...config }, logStream);
  try {
    await app.listen({ host: LOOPBACK_ADDRESS, port: config.port });
  } catch (error) {
    await app.close();
    throw error;
  }
  // An ephemeral port is known only after listening.
  app.config.publicUrl = getLocalUrl(app.server);
  return { app, serverUrl: app.config.publicUrl };
}
