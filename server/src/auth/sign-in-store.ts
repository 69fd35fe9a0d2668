import { and, eq, gt, lte } from 'drizzle-orm';
import { addSecondsToNow, NOW, type Database } from '../db/database.ts';
import type { ProviderTokens } from './identity-client.ts';
import { authorizationCodes, signInAttempts } from './tables.ts';
import type { TokenCipher } from './token-cipher.ts';
import { generateToken, hashToken } from './tokens.ts';

type SignInAttempt = Omit<
  typeof signInAttempts.$inferSelect,
  'providerStateHash' | 'expiresAt'
>;

/** Allows for multi-factor enrolment or a password change during sign-in. */
const ATTEMPT_LIFETIME_SECONDS = 30 * 60;
const CODE_LIFETIME_SECONDS = 5 * 60;

/** Holds sign-ins in progress, so that any instance can serve each step. */
export class SignInStore {
  readonly #db: Database;
  readonly #cipher: TokenCipher;

  constructor(db: Database, cipher: TokenCipher) {
    this.#db = db;
    this.#cipher = cipher;
  }

  async saveAttempt(
    providerState: string,
    attempt: SignInAttempt,
  ): Promise<void> {
    await this.#db.insert(signInAttempts).values({
      ...attempt,
      providerStateHash: hashToken(providerState),
      expiresAt: addSecondsToNow(ATTEMPT_LIFETIME_SECONDS),
    });
  }

  async consumeAttempt(
    providerState: string,
  ): Promise<SignInAttempt | undefined> {
    const [attempt] = await this.#db
      .delete(signInAttempts)
      .where(
        and(
          eq(signInAttempts.providerStateHash, hashToken(providerState)),
          gt(signInAttempts.expiresAt, NOW),
        ),
      )
      .returning();
    return attempt;
  }

  async issueCode(
    codeChallenge: string,
    tokens: ProviderTokens,
  ): Promise<string> {
    const code = generateToken();
    await this.#db.insert(authorizationCodes).values({
      codeHash: hashToken(code),
      codeChallenge,
      ...this.#cipher.encryptTokens(tokens),
      expiresAt: addSecondsToNow(CODE_LIFETIME_SECONDS),
    });
    return code;
  }

  async findProviderTokens(
    code: string,
    codeVerifier: string,
  ): Promise<ProviderTokens | undefined> {
    const [row] = await this.#db
      .select()
      .from(authorizationCodes)
      .where(
        and(
          eq(authorizationCodes.codeHash, hashToken(code)),
          eq(authorizationCodes.codeChallenge, hashToken(codeVerifier)),
          gt(authorizationCodes.expiresAt, NOW),
        ),
      );
    return row && this.#cipher.decryptTokens(row);
  }

  /** Resolves false if another request consumed `code` first. */
  async consumeCode(code: string): Promise<boolean> {
    const { rowCount } = await this.#db
      .delete(authorizationCodes)
      .where(eq(authorizationCodes.codeHash, hashToken(code)));
    return rowCount === 1;
  }

  async deleteExpiredRows(): Promise<void> {
    for (const table of [signInAttempts, authorizationCodes]) {
      await this.#db.delete(table).where(lte(table.expiresAt, NOW));
    }
  }
}
