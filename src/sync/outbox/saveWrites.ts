import { draftsRemoved } from '../../store/draftsSlice';
import { itemsAdded, itemsRemoved } from '../../store/outboxSlice';
import { itemSaveSettled } from '../../store/syncSlice';
import type { OutboxItem, WriteRequest } from '../../types/outbox';
import { getServerTime } from '../serverTime';
import type { SyncContext } from '../syncContext';
import { captureWriteBase } from './writeBase';

function createItem(
  context: SyncContext,
  { target, capturedAt, ...write }: WriteRequest,
): OutboxItem {
  return {
    localFilePath: null,
    ...write,
    ...captureWriteBase(target),
    userId: context.userId,
    caseId: target.id,
    caseReference: target.reference,
    caseTitle: target.title,
    state: 'pending',
    attempts: 0,
    lastError: null,
    mayBeSaved: false,
    createdAt: capturedAt ?? new Date(getServerTime(context)).toISOString(),
  };
}

/** Stores all `requests` as outbox items in place of their drafts, or rejects and stores none. */
export async function saveWrites(
  context: SyncContext,
  requests: WriteRequest[],
): Promise<void> {
  const { store, signal } = context;
  if (signal.aborted) {
    throw new Error('Writes cannot be saved: the session has ended');
  }
  const ids = requests.map(request => request.id);
  store.dispatch(
    itemsAdded(requests.map(request => createItem(context, request))),
  );
  try {
    await store.flushState();
    store.dispatch(draftsRemoved(ids));
  } catch (error) {
    store.dispatch(itemsRemoved(ids));
    throw error;
  } finally {
    store.dispatch(itemSaveSettled(ids));
  }
}
