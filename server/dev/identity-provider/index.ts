import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { jwtVerify } from 'jose';
import { Provider } from 'oidc-provider';
import type { FakeCrm } from '../fake-crm/index.ts';
import { getLocalUrl, LOOPBACK_ADDRESS } from '../loopback.ts';
import {
  CLIENT_ID,
  createConfiguration,
  CRM_AUDIENCE,
  CRM_SCOPE,
} from './configuration.ts';
import { serveAccountPicker } from './interaction.ts';
import { createProviderStore } from './store.ts';

type Middleware = Parameters<Provider['use']>[0];

export interface IdentityProvider {
  url: string;
  /** The server's environment variables for this provider. */
  clientVariables: Record<string, string>;
  /** Wraps the token endpoint in a Koa middleware, to observe requests or inject faults. Null removes it. */
  interceptTokenRequests(middleware: Middleware | null): void;
  close(): Promise<void>;
}

/** Starts an OpenID Connect provider for the users of `crm`, and makes `crm` accept its access tokens. */
export async function startIdentityProvider(
  crm: FakeCrm,
  port: number,
): Promise<IdentityProvider> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const url = getLocalUrl(server);

  const store = createProviderStore();
  const clientSecret = randomUUID();
  const { privateKey, publicKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const provider = new Provider(
    url,
    createConfiguration({
      crm,
      adapter: store.createAdapter,
      clientSecret,
      privateKey,
    }),
  );

  let interceptor: Middleware | null = null;
  provider.use(async (context, next) => {
    await (interceptor && context.path === '/token'
      ? interceptor(context, next)
      : next());
  });
  serveAccountPicker(provider, crm);
  const handleRequest = provider.callback();
  server.on('request', (request, response) => {
    void handleRequest(request, response);
  });

  provider.on('access_token.issued', ({ accountId, jti }) => {
    crm.recordAccessToken({ sub: accountId, jti });
  });
  crm.onGrantsRevoked(store.revokeAccount);
  crm.setTokenVerifier(async token => {
    const expectedClaims = { issuer: url, audience: CRM_AUDIENCE };
    return (await jwtVerify(token, publicKey, expectedClaims)).payload;
  });

  return {
    url,
    clientVariables: {
      OIDC_ISSUER: url,
      OIDC_CLIENT_ID: CLIENT_ID,
      OIDC_CLIENT_SECRET: clientSecret,
      OIDC_SCOPE: `openid offline_access ${CRM_SCOPE}`,
    },
    interceptTokenRequests(middleware) {
      interceptor = middleware;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
