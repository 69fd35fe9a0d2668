import { randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, lte, ne } from 'drizzle-orm';
import {
  addSecondsToNow,
  NOW,
  runTransaction,
  type Database,
  type QueryRunner,
} from '../db/database.ts';
import type { ProviderTokens } from './identity-client.ts';
import type { SessionGrant, UserProfile } from './models.ts';
import { sessions, sessionTokens } from './tables.ts';
import type { TokenCipher } from './token-cipher.ts';
import { generateToken, hashToken } from './tokens.ts';

export interface Session {
  id: string;
  profile: UserProfile;
  providerTokens: ProviderTokens;
}

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const SESSION_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

export class SessionStore {
  readonly #db: Database;
  readonly #cipher: TokenCipher;

  constructor(db: Database, cipher: TokenCipher) {
    this.#db = db;
    this.#cipher = cipher;
  }

  createSession(
    profile: UserProfile,
    providerTokens: ProviderTokens,
  ): Promise<SessionGrant> {
    const id = randomUUID();
    return runTransaction(this.#db, async transaction => {
      await transaction.insert(sessions).values({
        id,
        userId: profile.id,
        profile,
        ...this.#cipher.encryptTokens(providerTokens),
        expiresAt: addSecondsToNow(SESSION_LIFETIME_SECONDS),
      });
      return { ...(await issueTokenPair(transaction, id, 0)), profile };
    });
  }

  async findSession(refreshToken: string): Promise<Session | undefined> {
    const [row] = await this.#db
      .select({ session: sessions })
      .from(sessionTokens)
      .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
      .where(
        and(
          eq(sessionTokens.refreshTokenHash, hashToken(refreshToken)),
          gt(sessions.expiresAt, NOW),
        ),
      );
    return (
      row && {
        id: row.session.id,
        profile: row.session.profile,
        providerTokens: this.#cipher.decryptTokens(row.session),
      }
    );
  }

  /**
   * Issues a successor of `refreshToken`, and revokes its predecessor and
   * siblings. The token and its earlier successors stay valid, because any of
   * the responses may be the one that reaches the phone. Resolves undefined if
   * the token was revoked meanwhile.
   */
  rotateTokens(
    sessionId: string,
    refreshToken: string,
    profile: UserProfile,
  ): Promise<SessionGrant | undefined> {
    const refreshTokenHash = hashToken(refreshToken);
    return runTransaction(this.#db, async transaction => {
      // The row lock of this update serializes the session's rotations.
      await transaction
        .update(sessions)
        .set({ profile })
        .where(eq(sessions.id, sessionId));
      const [presented] = await transaction
        .select({ generation: sessionTokens.generation })
        .from(sessionTokens)
        .where(eq(sessionTokens.refreshTokenHash, refreshTokenHash));
      if (!presented) {
        return undefined;
      }
      await transaction
        .delete(sessionTokens)
        .where(
          and(
            eq(sessionTokens.sessionId, sessionId),
            lte(sessionTokens.generation, presented.generation),
            ne(sessionTokens.refreshTokenHash, refreshTokenHash),
          ),
        );
      const generation = presented.generation + 1;
      const pair = await issueTokenPair(transaction, sessionId, generation);
      return { ...pair, profile };
    });
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.#db.delete(sessions).where(eq(sessions.id, sessionId));
  }

  /** Ignores the expiry of `accessToken`. */
  async deleteSessionByAccessToken(accessToken: string): Promise<void> {
    const sessionIds = this.#db
      .select({ id: sessionTokens.sessionId })
      .from(sessionTokens)
      .where(eq(sessionTokens.accessTokenHash, hashToken(accessToken)));
    await this.#db.delete(sessions).where(inArray(sessions.id, sessionIds));
  }

  async deleteExpiredRows(): Promise<void> {
    await this.#db.delete(sessions).where(lte(sessions.expiresAt, NOW));
  }
}

async function issueTokenPair(
  transaction: QueryRunner,
  sessionId: string,
  generation: number,
): Promise<Omit<SessionGrant, 'profile'>> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await transaction.insert(sessionTokens).values({
    accessTokenHash: hashToken(accessToken),
    refreshTokenHash: hashToken(refreshToken),
    sessionId,
    generation,
    accessTokenExpiresAt: addSecondsToNow(ACCESS_TOKEN_LIFETIME_SECONDS),
  });
  return { accessToken, refreshToken };
}
