import { draftsRemoved } from '../../store/draftsSlice';
import {
  itemsRemoved,
  itemsUpdated,
  type ItemChanges,
} from '../../store/outboxSlice';
import { selectOutboxItems } from '../../store/selectors';
import { backoffEnded } from '../../store/syncSlice';
import type { Case } from '../../types/api';
import type { OutboxItem, WriteRequest } from '../../types/outbox';
import { reloadCase } from '../cache/caseCache';
import { deleteUnsentFile } from '../files/storedFiles';
import type { SyncContext } from '../syncContext';
import { hasFailedTransiently } from './itemRules';
import { createOutboxProcessor } from './outboxProcessor';
import { rebaseLaterItems } from './rebaseItems';
import { saveWrites } from './saveWrites';
import { captureWriteBase } from './writeBase';

export interface Outbox {
  startSending(): void;
  /** Resolves once the writes are on disk; if it rejects, none was queued. An id is queued only once. */
  enqueueWrites(requests: WriteRequest[]): Promise<void>;
  hasEnqueued(id: string): boolean;
  /** Sends failed or waiting items now. A conflict needs `reapplyItem` instead. */
  retryItems(ids: string[]): void;
  /** Sends a conflicting item over `serverCase`, which must be the case that the user was shown. */
  reapplyItem(id: string, serverCase: Case): void;
  /** Removes the item and its file, aborting its send if one is in flight. */
  discardItem(id: string): Promise<void>;
  requeueTransientFailures(): void;
  waitUntilIdle(): Promise<void>;
}

const REQUEUED: ItemChanges = { state: 'pending', attempts: 0 };

export function createOutbox(context: SyncContext): Outbox {
  const { store } = context;
  const processor = createOutboxProcessor(context);
  const savesById = new Map<string, Promise<void>>();

  function updateItems(
    predicate: (item: OutboxItem) => boolean,
    changes: ItemChanges,
  ): void {
    const ids = selectOutboxItems(store.getState())
      .filter(predicate)
      .map(item => item.id);
    store.dispatch(itemsUpdated({ ids, changes }));
  }

  return {
    startSending() {
      // The previous session may have ended during a send, or before it removed a submitted draft.
      updateItems(item => item.state === 'sending', {
        state: 'pending',
        mayBeSaved: true,
      });
      store.dispatch(
        draftsRemoved(selectOutboxItems(store.getState()).map(item => item.id)),
      );
      processor.start();
    },

    async enqueueWrites(requests) {
      const newRequests = requests.filter(({ id }) => !savesById.has(id));
      if (newRequests.length > 0) {
        const save = saveWrites(context, newRequests);
        newRequests.forEach(({ id }) => savesById.set(id, save));
        save.catch(() => newRequests.forEach(({ id }) => savesById.delete(id)));
      }
      await Promise.all(requests.map(({ id }) => savesById.get(id)));
    },

    hasEnqueued: id => savesById.has(id),

    retryItems(ids) {
      updateItems(item => ids.includes(item.id) && item.state === 'failed', {
        ...REQUEUED,
        lastError: null,
      });
      store.dispatch(backoffEnded());
    },

    reapplyItem(id, serverCase) {
      updateItems(item => item.id === id && item.state === 'conflict', {
        ...REQUEUED,
        lastError: null,
        ...captureWriteBase(serverCase),
      });
    },

    async discardItem(id) {
      const items = selectOutboxItems(store.getState());
      const item = items.find(candidate => candidate.id === id);
      if (!item) {
        return;
      }
      processor.abortSend(id);
      // The removal can start the next send, so the later items are updated first.
      for (const { id: laterId, baseState } of rebaseLaterItems(item, items)) {
        store.dispatch(
          itemsUpdated({ ids: [laterId], changes: { baseState } }),
        );
      }
      store.dispatch(itemsRemoved([id]));
      if (item.state === 'sending' || item.mayBeSaved) {
        reloadCase(context, item.caseId);
      }
      await deleteUnsentFile(context, item.localFilePath);
    },

    requeueTransientFailures: () => updateItems(hasFailedTransiently, REQUEUED),

    waitUntilIdle: processor.waitUntilIdle,
  };
}
