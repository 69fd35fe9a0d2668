import type { CancelTimer } from '../../services/clock';
import type { RootState } from '../../store/createStore';
import { itemsUpdated } from '../../store/outboxSlice';
import { selectOutboxItems } from '../../store/selectors';
import { backoffEnded, backoffStarted } from '../../store/syncSlice';
import type { OutboxItem } from '../../types/outbox';
import { invalidateAggregates } from '../cache/refreshCache';
import type { SyncContext } from '../syncContext';
import { getErrorCode, getFailureOutcome } from './failurePolicy';
import { isStateChange } from './itemRules';
import { sendItem } from './sendItem';
import { listSendableItems } from './sendOrder';
import { acknowledgeItem, recordFailure } from './settleItem';

interface OutboxProcessor {
  start(): void;
  /** Resolves when no item is being sent and none can be sent now. */
  waitUntilIdle(): Promise<void>;
  abortSend(itemId: string): void;
}

function selectNextItem(state: RootState): OutboxItem | undefined {
  const { isOnline, isUpdateRequired, backoff, savingItemIds } = state.sync;
  if (!isOnline || isUpdateRequired || backoff) {
    return undefined;
  }
  const [item] = listSendableItems(selectOutboxItems(state));
  return item && !savingItemIds.includes(item.id) ? item : undefined;
}

/**
 * Sends the user's items one at a time until the session ends. Its only
 * trigger is a change in the store, so nothing has to remember to start it.
 */
export function createOutboxProcessor(context: SyncContext): OutboxProcessor {
  const { store, signal, services } = context;
  let isRunning = false;
  let currentRun = Promise.resolve();
  let currentSend: { itemId: string; controller: AbortController } | undefined;
  let cancelBackoffTimer: CancelTimer | undefined;

  function getNextItem(): OutboxItem | undefined {
    return signal.aborted ? undefined : selectNextItem(store.getState());
  }

  function startBackoff(itemId: string, delayMs: number): void {
    cancelBackoffTimer?.();
    cancelBackoffTimer = services.clock.startTimer(delayMs, () =>
      store.dispatch(backoffEnded()),
    );
    store.dispatch(
      backoffStarted({ itemId, retryAt: services.clock.getTime() + delayMs }),
    );
  }

  async function handleFailure(
    item: OutboxItem,
    error: unknown,
  ): Promise<void> {
    if (getErrorCode(error) === 'device_error') {
      context.reportError(error);
    }
    const { changes, retryDelayMs } = getFailureOutcome(
      item,
      error,
      store.getState().sync.isOnline,
    );
    if (retryDelayMs !== undefined) {
      startBackoff(item.id, retryDelayMs);
    }
    await recordFailure(context, item, changes);
  }

  async function processItem(item: OutboxItem): Promise<void> {
    const controller = new AbortController();
    currentSend = { itemId: item.id, controller };
    store.dispatch(
      itemsUpdated({ ids: [item.id], changes: { state: 'sending' } }),
    );
    // Only a stored `sending` state tells the next launch that the write may be saved.
    await store.flushState().catch(context.reportError);
    try {
      await acknowledgeItem(
        context,
        item,
        await sendItem(context, item, controller.signal),
      );
    } catch (error) {
      // After an abort the item is gone, or the user's next session recovers it.
      if (!signal.aborted && !controller.signal.aborted) {
        await handleFailure(item, error);
      }
    }
  }

  async function processItems(): Promise<void> {
    let hasSentStateChange = false;
    isRunning = true;
    for (let item = getNextItem(); item; item = getNextItem()) {
      await processItem(item);
      hasSentStateChange ||= isStateChange(item);
    }
    isRunning = false;
    if (hasSentStateChange) {
      invalidateAggregates(context.queryClient);
    }
  }

  function startRunIfNeeded(): void {
    if (!isRunning && getNextItem()) {
      currentRun = processItems();
    }
  }

  return {
    start() {
      const unsubscribe = store.subscribe(startRunIfNeeded);
      signal.addEventListener('abort', () => {
        unsubscribe();
        cancelBackoffTimer?.();
      });
      startRunIfNeeded();
    },
    waitUntilIdle: () => currentRun,
    abortSend(itemId) {
      if (currentSend?.itemId === itemId) {
        currentSend.controller.abort();
      }
    },
  };
}
