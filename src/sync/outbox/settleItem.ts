import {
  itemsRemoved,
  itemsUpdated,
  type ItemChanges,
} from '../../store/outboxSlice';
import { toastShown, type ToastContent } from '../../store/uiSlice';
import type { WriteResult } from '../../types/api';
import type { OutboxItem } from '../../types/outbox';
import { reloadCase, storeAcknowledgedCase } from '../cache/caseCache';
import { replaceListRows } from '../cache/caseLists';
import { keepUploadedFile } from '../files/storedFiles';
import type { SyncContext } from '../syncContext';
import { isStateChange, isTransientCode } from './itemRules';

/** Stores the returned case before removing the item, so the write never disappears from the screen or the disk. */
export async function acknowledgeItem(
  context: SyncContext,
  item: OutboxItem,
  result: WriteResult,
): Promise<void> {
  const { queryClient, persister, store } = context;
  await storeAcknowledgedCase(context, item.caseId, result.case);
  if (isStateChange(item)) {
    await replaceListRows(queryClient, item.caseId, result.case);
  }
  await persister.waitForWrites();
  store.dispatch(itemsRemoved([item.id]));

  if (item.kind === 'upload') {
    // The file stays where it is for as long as an item on disk refers to it.
    await store
      .flushState()
      .then(() => keepUploadedFile(context, item))
      .catch(context.reportError);
  }
}

/** Applies the `changes` of a failed send and tells the user. */
export async function recordFailure(
  context: SyncContext,
  item: OutboxItem,
  changes: ItemChanges,
): Promise<void> {
  const isRejected = changes.lastError && !isTransientCode(changes.lastError);
  if (isRejected) {
    // A rejection means that the case differs from the cache, and the user decides against the current one.
    await reloadCase(context, item.caseId);
  }
  context.store.dispatch(itemsUpdated({ ids: [item.id], changes }));

  const toast = getFailureToast(item, changes);
  if (toast && !context.signal.aborted) {
    context.store.dispatch(toastShown(toast));
  }
}

function getFailureToast(
  item: OutboxItem,
  { state, lastError }: ItemChanges,
): ToastContent | null {
  if (!lastError) {
    return null;
  }
  if (isTransientCode(lastError)) {
    return item.lastError === null
      ? { messageKey: 'toasts.unreachable', tone: 'error' }
      : null;
  }
  return {
    messageKey: state === 'conflict' ? 'toasts.conflict' : 'toasts.rejected',
    values: { reference: item.caseReference },
    tone: 'error',
  };
}
