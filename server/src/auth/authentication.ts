import { and, eq, gt, sql } from 'drizzle-orm';
import fastifyPlugin from 'fastify-plugin';
import { NOW } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import type { Caller } from './models.ts';
import { sessions, sessionTokens } from './tables.ts';
import { getBearerToken, hashToken } from './tokens.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only in the scope that registers `authenticationPlugin`. */
    caller: Caller;
  }
}

/** Authenticates every request of the enclosing scope with one query, before its body is read. */
export const authenticationPlugin = fastifyPlugin(async app => {
  const callerQuery = app.db
    .select({
      sessionId: sessions.id,
      profile: sessions.profile,
      encryptedAccessToken: sessions.encryptedAccessToken,
    })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .where(
      and(
        eq(sessionTokens.accessTokenHash, sql.placeholder('tokenHash')),
        gt(sessionTokens.accessTokenExpiresAt, NOW),
        gt(sessions.expiresAt, NOW),
      ),
    )
    .prepare('find_caller');

  app.decorateRequest('caller');

  app.addHook('onRequest', async request => {
    const accessToken = getBearerToken(request);
    const [row] = accessToken
      ? await callerQuery.execute({ tokenHash: hashToken(accessToken) })
      : [];
    if (!row) {
      await app.enforceAddressLimit(request);
      throw new HttpError(
        'unauthorized',
        'The access token is missing, unknown or expired',
      );
    }
    request.caller = {
      sessionId: row.sessionId,
      profile: row.profile,
      crmAccessToken: app.tokenCipher.decryptToken(row.encryptedAccessToken),
    };
    await app.enforceUserLimit(request);
  });
});
