import { randomUUID, type KeyObject } from 'node:crypto';
import type { AdapterFactory, Configuration } from 'oidc-provider';
import type { FakeCrm } from '../fake-crm/index.ts';
import { renderErrorPage } from './pages.ts';

export const CLIENT_ID = 'placard-server';
export const CRM_AUDIENCE = 'urn:placard:crm';
export const CRM_SCOPE = 'user_impersonation';

const SIGNING_ALGORITHM = 'ES256';
const HOUR_SECONDS = 60 * 60;
const GRANT_LIFETIME_SECONDS = 90 * 24 * HOUR_SECONDS;

interface ConfigurationOptions {
  crm: FakeCrm;
  adapter: AdapterFactory;
  clientSecret: string;
  privateKey: KeyObject;
}

export function createConfiguration({
  crm,
  adapter,
  clientSecret,
  privateKey,
}: ConfigurationOptions): Configuration {
  return {
    adapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        grant_types: ['authorization_code', 'refresh_token'],
        id_token_signed_response_alg: SIGNING_ALGORITHM,
        // A native client's loopback redirect URI matches on any port (RFC 8252).
        application_type: 'native',
        redirect_uris: ['http://localhost/auth/callback'],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    findAccount: (_context, accountId) =>
      crm.findUserById(accountId) && {
        accountId,
        claims: () => ({ sub: accountId }),
      },
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    features: {
      devInteractions: { enabled: false },
      resourceIndicators: {
        defaultResource: () => CRM_AUDIENCE,
        useGrantedResource: () => true,
        getResourceServerInfo: () => ({
          scope: CRM_SCOPE,
          accessTokenFormat: 'jwt',
          jwt: { sign: { alg: SIGNING_ALGORITHM } },
        }),
      },
    },
    ttl: {
      AccessToken: HOUR_SECONDS,
      IdToken: HOUR_SECONDS,
      Interaction: HOUR_SECONDS,
      Session: HOUR_SECONDS,
      Grant: GRANT_LIFETIME_SECONDS,
      RefreshToken: GRANT_LIFETIME_SECONDS,
    },
    renderError(context, { error, error_description }) {
      context.type = 'html';
      context.body = renderErrorPage(error_description ?? error);
    },
  };
}
