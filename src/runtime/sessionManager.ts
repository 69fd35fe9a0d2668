import { hasErrorCode } from '../api/apiError';
import type { SessionListeners } from '../api/authorizedTransport';
import {
  accessRevoked,
  profileRefreshed,
  sessionExpired,
  signedIn,
  signedOut,
  signInDenied,
} from '../store/sessionSlice';
import { refreshCache } from '../sync/cache/refreshCache';
import type { SessionGrant, UserProfile } from '../types/api';
import { deleteCachedData } from './userData';
import {
  createUserSession,
  type SessionDependencies,
  type UserSession,
} from './userSession';

export interface SessionManager {
  /** Not null while the store's session status is `signedIn`. */
  getUserSession(): UserSession | null;
  /** Opens the stored session, if any, without using the network. */
  resumeSession(): Promise<void>;
  /** Resolves when signed in, cancelled or denied; rejects if sign-in failed. */
  signIn(): Promise<void>;
  /** Deletes all of the user's data from the phone, unsent work included. Works offline. */
  signOut(): Promise<void>;
}

type CleanupStep = () => Promise<unknown>;

export function createSessionManager(
  dependencies: SessionDependencies,
): SessionManager {
  const { services, store, publicApi, reportError } = dependencies;
  let userSession: UserSession | null = null;
  let latestCleanup: Promise<unknown> = Promise.resolve();

  const getProfile = (): UserProfile | null => store.getState().session.profile;

  const listeners: SessionListeners = {
    onProfileRead(profile) {
      const hasRoleChanged = profile.role !== getProfile()?.role;
      store.dispatch(profileRefreshed(profile));
      if (hasRoleChanged && userSession) {
        refreshCache(userSession);
      }
    },
    onExpired() {
      store.dispatch(sessionExpired());
      endSession();
    },
    onAccessDenied() {
      store.dispatch(accessRevoked());
      endSession(createCacheCleanup(getProfile()));
    },
  };

  function createCacheCleanup(profile: UserProfile | null): CleanupStep {
    return async () => profile && deleteCachedData(services, profile.id);
  }

  async function revokeTokens(): Promise<void> {
    try {
      const tokens = await services.tokenStorage.readTokens();
      if (tokens) {
        // Not awaited, and allowed to fail: without its tokens the server's session is unusable.
        Promise.allSettled([publicApi.deleteSession(tokens.accessToken)]);
      }
    } finally {
      await services.tokenStorage.deleteTokens();
    }
  }

  /** Runs every cleanup step, even if some fail. */
  async function endSession(...extraSteps: CleanupStep[]): Promise<void> {
    userSession?.close();
    userSession = null;
    const steps = [
      store.flushState,
      revokeTokens,
      () => services.push.stopDelivery(),
      ...extraSteps,
    ];
    latestCleanup = Promise.all(
      steps.map(step => latestCleanup.then(step).catch(reportError)),
    );
    await latestCleanup;
  }

  async function openSession(profile: UserProfile): Promise<void> {
    const newSession = createUserSession(dependencies, profile.id, listeners);
    // An unreadable cache only costs a download.
    await newSession.persister.restoreQueries().catch(reportError);
    userSession?.close();
    userSession = newSession;
    store.dispatch(signedIn(profile));
    newSession.startSync();
  }

  async function acceptGrant({
    profile,
    ...tokens
  }: SessionGrant): Promise<void> {
    await latestCleanup;
    const previousProfile = getProfile();
    if (previousProfile && previousProfile.id !== profile.id) {
      await deleteCachedData(services, previousProfile.id).catch(reportError);
    }
    await services.tokenStorage.writeTokens({ userId: profile.id, ...tokens });
    await openSession(profile);
    await store.flushState().catch(reportError);
  }

  return {
    getUserSession: () => userSession,

    async resumeSession() {
      const { status, profile } = store.getState().session;
      if (status === 'signedIn' && profile) {
        await openSession(profile);
      } else {
        // Keychain entries survive a reinstall on iOS.
        endSession();
      }
    },

    async signIn() {
      const authorization = await services.browserSignIn.requestAuthorization();
      if (!authorization) {
        return;
      }
      try {
        await acceptGrant(await publicApi.createSession(authorization));
      } catch (error) {
        if (!hasErrorCode(error, 'no_licensing_role')) {
          throw error;
        }
        const previousProfile = getProfile();
        store.dispatch(signInDenied());
        await endSession(createCacheCleanup(previousProfile));
      }
    },

    async signOut() {
      const profile = getProfile();
      store.dispatch(signedOut({ userId: profile?.id }));
      await endSession(
        createCacheCleanup(profile),
        async () => profile && services.files.deletePath(profile.id),
      );
    },
  };
}
