import type { StoredTokens, TokenStorage } from '../services/auth';
import type { RawResponse } from '../services/transfers';
import type { UserProfile } from '../types/api';
import { ApiError, hasErrorCode } from './apiError';
import { addBearerToken, type Transport } from './exchanges';
import type { PublicApi } from './publicApi';

export interface SessionListeners {
  onProfileRead(profile: UserProfile): void;
  onExpired(): void;
  onAccessDenied(): void;
}

interface Options {
  userId: string;
  transport: Transport;
  publicApi: PublicApi;
  tokenStorage: TokenStorage;
  /** Aborted when the session ends, which cancels all of its requests. */
  sessionSignal: AbortSignal;
  listeners: SessionListeners;
}

/** Adds the user's access token to each request, and answers a 401 with one refresh. */
export function createAuthorizedTransport({
  userId,
  transport,
  publicApi,
  tokenStorage,
  sessionSignal,
  listeners,
}: Options): Transport {
  let currentTokens: StoredTokens | undefined;
  let activeRefresh: Promise<StoredTokens> | undefined;

  async function loadTokens(): Promise<StoredTokens> {
    const storedTokens = await tokenStorage.readTokens();
    if (storedTokens?.userId !== userId) {
      throw new ApiError(
        'unauthorized',
        'The keychain holds no tokens for the signed-in user',
      );
    }
    currentTokens ??= storedTokens;
    return currentTokens;
  }

  async function refreshTokens({
    refreshToken,
  }: StoredTokens): Promise<StoredTokens> {
    const { profile, ...grantedTokens } = await publicApi.refreshSession(
      { refreshToken },
      sessionSignal,
    );
    const newTokens = { userId, ...grantedTokens };
    // The first use of the new tokens revokes the old ones, so they are stored first.
    await tokenStorage.writeTokens(newTokens);
    currentTokens = newTokens;
    if (!sessionSignal.aborted) {
      listeners.onProfileRead(profile);
    }
    return newTokens;
  }

  async function replaceTokens(
    rejectedTokens: StoredTokens,
  ): Promise<StoredTokens> {
    if (!activeRefresh && currentTokens && currentTokens !== rejectedTokens) {
      return currentTokens;
    }
    activeRefresh ??= refreshTokens(rejectedTokens).finally(() => {
      activeRefresh = undefined;
    });
    return activeRefresh;
  }

  const sendWithRefresh: Transport = async (exchange, signals = []) => {
    const sendWithTokens = ({
      accessToken,
    }: StoredTokens): Promise<RawResponse> =>
      transport(addBearerToken(exchange, accessToken), [
        sessionSignal,
        ...signals,
      ]);

    const tokens = currentTokens ?? (await loadTokens());
    try {
      return await sendWithTokens(tokens);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      return sendWithTokens(await replaceTokens(tokens));
    }
  };

  return async (exchange, signals) => {
    try {
      return await sendWithRefresh(exchange, signals);
    } catch (error) {
      if (sessionSignal.aborted) {
        throw error;
      }
      if (hasErrorCode(error, 'unauthorized')) {
        listeners.onExpired();
      } else if (hasErrorCode(error, 'no_licensing_role')) {
        listeners.onAccessDenied();
      }
      throw error;
    }
  };
}
