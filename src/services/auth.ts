export interface StoredTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  /** Resolves null if nothing is stored; rejects if the keychain cannot be read. */
  readTokens(): Promise<StoredTokens | null>;
  /** Rejects unless `tokens` were stored. */
  writeTokens(tokens: StoredTokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

export interface AuthorizationResult {
  code: string;
  codeVerifier: string;
}

export interface BrowserSignIn {
  /** Runs `GET /auth/authorize` in the system browser. Resolves null if the user cancels. */
  requestAuthorization(): Promise<AuthorizationResult | null>;
}
