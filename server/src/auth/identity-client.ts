import * as oidc from 'openid-client';
import type { Config } from '../config.ts';
import { HttpError } from '../http/errors.ts';
import { hashToken } from './tokens.ts';

export interface ProviderTokens {
  accessToken: string;
  refreshToken: string;
  /** The expiry of `accessToken`. */
  expiresAt: Date;
}

/** The random values that bind the provider's response to one authorization request. */
interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

/**
 * The server's confidential OpenID Connect client. Methods reject with
 * `HttpError`: `unauthorized` if the user cancelled or must sign in again,
 * otherwise `upstream_failed` or `upstream_timeout`.
 */
export interface IdentityClient {
  buildAuthorizationUrl(
    callbackUrl: URL,
    checks: AuthorizationChecks,
    loginHint?: string,
  ): Promise<URL>;
  /** `responseUrl` is the callback URL with the provider's query string. */
  exchangeCode(
    responseUrl: URL,
    checks: AuthorizationChecks,
  ): Promise<ProviderTokens>;
  renewTokens(refreshToken: string): Promise<ProviderTokens>;
}

/** Any other OAuth error is an outage or a misconfiguration, which must sign nobody out. */
const SIGN_IN_REQUIRED_ERRORS = new Set([
  'access_denied',
  'consent_required',
  'interaction_required',
  'invalid_grant',
  'login_required',
]);

export function createIdentityClient(
  config: Config,
  discoveryOptions: oidc.DiscoveryRequestOptions = {},
): IdentityClient {
  let configuration: oidc.Configuration | undefined;

  /** Discovery runs on first use, so the server starts while the provider is down. */
  async function callProvider<Result>(
    sendRequest: (provider: oidc.Configuration) => Result | Promise<Result>,
  ): Promise<Result> {
    try {
      configuration ??= await oidc.discovery(
        new URL(config.oidcIssuer),
        config.oidcClientId,
        config.oidcClientSecret,
        undefined,
        { timeout: config.oidcTimeoutSeconds, ...discoveryOptions },
      );
      return await sendRequest(configuration);
    } catch (error) {
      throw convertProviderError(error);
    }
  }

  return {
    buildAuthorizationUrl: (callbackUrl, checks, loginHint) =>
      callProvider(provider =>
        oidc.buildAuthorizationUrl(provider, {
          redirect_uri: callbackUrl.href,
          scope: config.oidcScope,
          state: checks.state,
          nonce: checks.nonce,
          code_challenge: hashToken(checks.codeVerifier),
          code_challenge_method: 'S256',
          // On a shared phone, the browser's cookie must not sign in the previous user.
          prompt: 'login',
          ...(loginHint && { login_hint: loginHint }),
        }),
      ),

    async exchangeCode(responseUrl, checks) {
      const response = await callProvider(provider =>
        oidc.authorizationCodeGrant(provider, responseUrl, {
          expectedState: checks.state,
          expectedNonce: checks.nonce,
          pkceCodeVerifier: checks.codeVerifier,
        }),
      );
      return readTokens(response);
    },

    async renewTokens(refreshToken) {
      const response = await callProvider(provider =>
        oidc.refreshTokenGrant(provider, refreshToken),
      );
      return readTokens(response, refreshToken);
    },
  };
}

function readTokens(
  response: oidc.TokenEndpointResponse,
  previousRefreshToken?: string,
): ProviderTokens {
  const refreshToken = response.refresh_token ?? previousRefreshToken;
  if (!refreshToken) {
    throw new HttpError(
      'upstream_failed',
      'The identity provider issued no refresh token; OIDC_SCOPE must include offline_access',
    );
  }
  return {
    accessToken: response.access_token,
    refreshToken,
    expiresAt: new Date(Date.now() + (response.expires_in ?? 0) * 1000),
  };
}

function convertProviderError(cause: unknown): HttpError {
  if (
    cause instanceof oidc.ResponseBodyError ||
    cause instanceof oidc.AuthorizationResponseError
  ) {
    return new HttpError(
      SIGN_IN_REQUIRED_ERRORS.has(cause.error)
        ? 'unauthorized'
        : 'upstream_failed',
      `The identity provider returned ${cause.error}`,
    );
  }
  const isTimeout =
    cause instanceof oidc.ClientError && cause.code === 'OAUTH_TIMEOUT';
  return new HttpError(
    isTimeout ? 'upstream_timeout' : 'upstream_failed',
    'The identity provider returned no valid response',
    { cause },
  );
}
