import { createPublicApi, type PublicApi } from '../api/publicApi';
import { createTransport } from '../api/transport';
import type { Services } from '../services';
import { createStore, type AppStore } from '../store/createStore';
import { selectOutboxItems } from '../store/selectors';
import { backoffEnded, connectivityChanged } from '../store/syncSlice';
import { launchStatusChanged } from '../store/uiSlice';
import { hasFailedTransiently } from '../sync/outbox/itemRules';
import { listSendableItems } from '../sync/outbox/sendOrder';
import { redactError } from '../utils/redactError';
import { createSessionManager, type SessionManager } from './sessionManager';
import { evictCachedData } from './userData';

/** The app without its screens. The UI and the background tasks share one. */
export interface Runtime {
  services: Services;
  store: AppStore;
  session: SessionManager;
  publicApi: PublicApi;
  /** Restores the stored state once. If `launchStatus` becomes `failed`, another call tries again. */
  start(): Promise<void>;
  stop(): void;
  /** True if an item could be sent without a decision from the user, given a network. */
  hasSendableWork(): boolean;
  /** Resolves when nothing more can be sent now. */
  drainOutbox(): Promise<void>;
  /** Sends the error's type and stack, without its message, to the crash reporter. */
  reportError(error: unknown): void;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore(services.storage, evictCache);
  const transport = createTransport(services, store);
  const publicApi = createPublicApi(transport);
  const session = createSessionManager({
    services,
    store,
    transport,
    publicApi,
    reportError,
  });
  const unsubscribeFromConnectivity = services.connectivity.onChange(isOnline =>
    store.dispatch(connectivityChanged(isOnline)),
  );
  let startup: Promise<void> | undefined;

  function reportError(error: unknown): void {
    services.crashReporter.recordError(redactError(error));
  }

  async function evictCache(): Promise<void> {
    const userSession = session.getUserSession();
    if (userSession) {
      await evictCachedData(userSession);
    }
  }

  async function restoreApp(): Promise<void> {
    store.dispatch(launchStatusChanged('restoring'));
    try {
      await store.restoreState();
      await session.resumeSession();
      store.dispatch(launchStatusChanged('ready'));
    } catch (error) {
      reportError(error);
      startup = undefined;
      store.dispatch(launchStatusChanged('failed'));
    }
  }

  function start(): Promise<void> {
    startup ??= restoreApp();
    return startup;
  }

  return {
    services,
    store,
    session,
    publicApi,
    reportError,
    start,

    stop() {
      unsubscribeFromConnectivity();
      session.getUserSession()?.close();
    },

    hasSendableWork() {
      const items = session.getUserSession()
        ? selectOutboxItems(store.getState())
        : [];
      return (
        listSendableItems(items).length > 0 || items.some(hasFailedTransiently)
      );
    },

    async drainOutbox() {
      await start();
      const outbox = session.getUserSession()?.outbox;
      outbox?.requeueTransientFailures();
      // Timers do not run while the app is suspended.
      const { backoff } = store.getState().sync;
      if (backoff && backoff.retryAt <= services.clock.getTime()) {
        store.dispatch(backoffEnded());
      }
      await outbox?.waitUntilIdle();
      await store.flushState().catch(reportError);
    },
  };
}
