import { setTimeout } from 'node:timers/promises';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { addSecondsToNow, NOW } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import type { ProviderTokens } from './identity-client.ts';
import type { Session } from './session-store.ts';
import { sessions } from './tables.ts';

type SessionRow = typeof sessions.$inferSelect;

const POLL_INTERVAL_MS = 100;

/**
 * Returns provider tokens that are newer than those in `session`.
 *
 * A provider may revoke the grant when a refresh token is used twice, so one
 * request renews while the others, on any instance, poll for its result. A
 * lease serializes them instead of a row lock, which would hold a pooled
 * connection for as long as the provider takes.
 */
export async function renewProviderTokens(
  app: FastifyInstance,
  session: Session,
): Promise<ProviderTokens> {
  const deadline = Date.now() + app.config.oidcTimeoutSeconds * 1000;
  do {
    const [row] = await app.db
      .select()
      .from(sessions)
      .where(eq(sessions.id, session.id));
    if (!row) {
      throw new HttpError('unauthorized', 'The session was revoked');
    }
    const storedTokens = app.tokenCipher.decryptTokens(row);
    if (storedTokens.accessToken !== session.providerTokens.accessToken) {
      return storedTokens;
    }
    if (await acquireLease(app, row)) {
      return renewAndReleaseLease(app, row.id, storedTokens.refreshToken);
    }
    await setTimeout(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);

  throw new HttpError(
    'unavailable',
    "Another request is still renewing the session's provider tokens",
    { retryAfterSeconds: app.config.oidcTimeoutSeconds },
  );
}

/** Resolves false if the lease is held, or the tokens changed after `row` was read. */
async function acquireLease(
  app: FastifyInstance,
  row: SessionRow,
): Promise<boolean> {
  // Covers discovery, the token request and the update. Expiry recovers from a crashed holder.
  const leaseSeconds = 3 * app.config.oidcTimeoutSeconds;
  const { rowCount } = await app.db
    .update(sessions)
    .set({ renewalLeaseExpiresAt: addSecondsToNow(leaseSeconds) })
    .where(
      and(
        eq(sessions.id, row.id),
        eq(sessions.encryptedRefreshToken, row.encryptedRefreshToken),
        or(
          isNull(sessions.renewalLeaseExpiresAt),
          lte(sessions.renewalLeaseExpiresAt, NOW),
        ),
      ),
    );
  return rowCount === 1;
}

async function renewAndReleaseLease(
  app: FastifyInstance,
  sessionId: string,
  refreshToken: string,
): Promise<ProviderTokens> {
  let renewedTokens: ProviderTokens | undefined;
  try {
    renewedTokens = await app.identity.renewTokens(refreshToken);
    return renewedTokens;
  } finally {
    await app.db
      .update(sessions)
      .set({
        ...(renewedTokens && app.tokenCipher.encryptTokens(renewedTokens)),
        renewalLeaseExpiresAt: null,
      })
      .where(eq(sessions.id, sessionId));
  }
}
