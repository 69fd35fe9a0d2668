import { ODataError } from './odata/errors.ts';

export interface TokenClaims {
  sub: string;
  jti: string;
}

/** Resolves the claims of a valid JWT and rejects any other token. */
export type TokenVerifier = (
  token: string,
) => Promise<Partial<TokenClaims> & { exp?: number }>;

/** Authenticates bearer tokens, and expires them on demand by `jti`. */
export class AccessTokenRegistry {
  #verifyToken?: TokenVerifier;
  readonly #claimsByToken = new Map<
    string,
    Awaited<ReturnType<TokenVerifier>>
  >();
  readonly #userIdByTokenId = new Map<string, string>();
  readonly #expiredTokenIds = new Set<string>();

  setVerifier(verifyToken: TokenVerifier): void {
    this.#verifyToken = verifyToken;
  }

  recordToken({ sub, jti }: TokenClaims): void {
    this.#userIdByTokenId.set(jti, sub);
  }

  expireTokens(userId: string): void {
    for (const [tokenId, tokenUserId] of this.#userIdByTokenId) {
      if (tokenUserId === userId) {
        this.#expiredTokenIds.add(tokenId);
      }
    }
  }

  /** Resolves the `sub` of the bearer token in `authorization`, or rejects with a 401. */
  async getUserId(authorization = ''): Promise<string> {
    const token = /^Bearer (\S+)$/.exec(authorization)?.[1];
    if (token === undefined) {
      throw new ODataError('invalidToken', 'The bearer token is missing');
    }
    const claims =
      this.#claimsByToken.get(token) ??
      (await this.#verifyToken?.(token).catch(() => undefined));
    const { sub, jti, exp = Infinity } = claims ?? {};
    if (sub === undefined || jti === undefined) {
      throw new ODataError(
        'invalidToken',
        'The token is not a valid JWT with sub and jti',
      );
    }
    if (this.#expiredTokenIds.has(jti) || exp * 1000 <= Date.now()) {
      throw new ODataError('invalidToken', 'The token has expired');
    }
    this.#claimsByToken.set(token, { sub, jti, exp });
    this.recordToken({ sub, jti });
    return sub;
  }
}
