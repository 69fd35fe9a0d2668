import type { FastifyInstance } from 'fastify';
import type { CrmUser } from '../crm/crm-client.ts';
import { HttpError, isUnauthorized } from '../http/errors.ts';
import type { ProviderTokens } from './identity-client.ts';
import type { SessionGrant } from './models.ts';
import { renewProviderTokens } from './provider-token-renewal.ts';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  type Session,
} from './session-store.ts';

/** Consumes `code` only after the CRM has answered, so the exchange can be repeated after a CRM failure. */
export async function startSession(
  app: FastifyInstance,
  code: string,
  codeVerifier: string,
): Promise<SessionGrant> {
  const tokens = await app.signInStore.findProviderTokens(code, codeVerifier);
  if (!tokens) {
    throw new HttpError(
      'unauthorized',
      'code is unknown or expired, or does not match codeVerifier',
    );
  }
  const user = await readUserWithNewTokens(app, tokens);
  if (!(await app.signInStore.consumeCode(code))) {
    throw new HttpError('unauthorized', 'code was already used');
  }
  if (!user) {
    throw createNoRoleError();
  }
  const profile = { ...user, lastSignInAt: new Date().toISOString() };
  return app.sessionStore.createSession(profile, tokens);
}

/** Deletes the session, and with it the push registration, if the provider revoked the grant or the role is gone. */
export async function refreshSession(
  app: FastifyInstance,
  refreshToken: string,
): Promise<SessionGrant> {
  const { sessionStore } = app;
  const session = await sessionStore.findSession(refreshToken);
  if (!session) {
    throw new HttpError('unauthorized', 'refreshToken is unknown or expired');
  }
  const user = await readSessionUser(app, session).catch(
    async (error: unknown) => {
      if (isUnauthorized(error)) {
        await sessionStore.deleteSession(session.id);
      }
      throw error;
    },
  );
  if (!user) {
    await sessionStore.deleteSession(session.id);
    throw createNoRoleError();
  }
  const grant = await sessionStore.rotateTokens(session.id, refreshToken, {
    ...session.profile,
    ...user,
  });
  if (!grant) {
    throw new HttpError('unauthorized', 'refreshToken was revoked');
  }
  return grant;
}

/** Renews the provider's token if the CRM refuses it, or if it would expire before the app's next access token. */
async function readSessionUser(
  app: FastifyInstance,
  session: Session,
): Promise<CrmUser | null> {
  const { accessToken, expiresAt } = session.providerTokens;
  const remainingSeconds = (expiresAt.getTime() - Date.now()) / 1000;
  if (remainingSeconds > ACCESS_TOKEN_LIFETIME_SECONDS) {
    try {
      return await app.crm.getCurrentUser(accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
  }
  return readUserWithNewTokens(app, await renewProviderTokens(app, session));
}

/** A CRM that refuses a newly issued token is failing or misconfigured; another sign-in would not help. */
async function readUserWithNewTokens(
  app: FastifyInstance,
  tokens: ProviderTokens,
): Promise<CrmUser | null> {
  try {
    return await app.crm.getCurrentUser(tokens.accessToken);
  } catch (error) {
    throw isUnauthorized(error)
      ? new HttpError(
          'upstream_failed',
          'The CRM refused a newly issued access token',
          { cause: error },
        )
      : error;
  }
}

function createNoRoleError(): HttpError {
  return new HttpError(
    'no_licensing_role',
    'The user has no licensing role in the CRM',
  );
}
