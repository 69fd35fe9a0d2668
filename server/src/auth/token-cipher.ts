import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import { HttpError } from '../http/errors.ts';
import type { ProviderTokens } from './identity-client.ts';

interface EncryptedTokens {
  encryptedAccessToken: string;
  encryptedRefreshToken: string;
  providerTokenExpiresAt: Date;
}

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts the identity provider's tokens for storage, each as base64 of IV, ciphertext and tag. */
export class TokenCipher {
  readonly #key: KeyObject;

  constructor(hexKey: string) {
    this.#key = createSecretKey(hexKey, 'hex');
  }

  encryptTokens(tokens: ProviderTokens): EncryptedTokens {
    return {
      encryptedAccessToken: this.#encryptToken(tokens.accessToken),
      encryptedRefreshToken: this.#encryptToken(tokens.refreshToken),
      providerTokenExpiresAt: tokens.expiresAt,
    };
  }

  decryptTokens(row: EncryptedTokens): ProviderTokens {
    return {
      accessToken: this.decryptToken(row.encryptedAccessToken),
      refreshToken: this.decryptToken(row.encryptedRefreshToken),
      expiresAt: row.providerTokenExpiresAt,
    };
  }

  /** Throws `unauthorized` after a key change, since only a new sign-in recovers from it. */
  decryptToken(encryptedToken: string): string {
    const bytes = Buffer.from(encryptedToken, 'base64');
    const iv = bytes.subarray(0, IV_BYTES);
    const decipher = createDecipheriv(ALGORITHM, this.#key, iv);
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plaintext = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
    try {
      decipher.final();
    } catch (error) {
      throw new HttpError(
        'unauthorized',
        'The session was encrypted with a different key',
        { cause: error },
      );
    }
    return plaintext.toString();
  }

  #encryptToken(token: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.#key, iv);
    return Buffer.concat([
      iv,
      cipher.update(token),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  }
}
