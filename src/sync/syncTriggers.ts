import type { CancelTimer } from '../services/clock';
import { removeExpiredQueries } from './cache/cacheExpiry';
import { refreshCache } from './cache/refreshCache';
import { deleteExpiredFiles } from './files/storedFiles';
import type { Outbox } from './outbox/outbox';
import type { SyncContext } from './syncContext';

const SYNC_INTERVAL_MS = 5 * 60 * 1000;

/** Synchronizes now, on reconnect, on foreground and at an interval, until the session ends. */
export function startSyncTriggers(context: SyncContext, outbox: Outbox): void {
  const { services, store, signal } = context;
  let wasOnline = store.getState().sync.isOnline;
  let cancelTimer: CancelTimer | undefined;

  function runSync(): void {
    cancelTimer?.();
    cancelTimer = services.clock.startTimer(SYNC_INTERVAL_MS, runSync);
    outbox.requeueTransientFailures();
    removeExpiredQueries(context);
    if (services.lifecycle.isForeground()) {
      refreshCache(context);
      deleteExpiredFiles(context).catch(context.reportError);
    }
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const { isOnline } = store.getState().sync;
    const hasReconnected = isOnline && !wasOnline;
    wasOnline = isOnline;
    if (hasReconnected) {
      runSync();
    }
  });
  const unsubscribeFromLifecycle = services.lifecycle.onChange(isForeground => {
    if (isForeground) {
      runSync();
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
    cancelTimer?.();
  });
  runSync();
}
