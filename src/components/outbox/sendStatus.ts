import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/createStore';
import { selectOutboxItems } from '../../store/selectors';
import { listSendableItems } from '../../sync/outbox/sendOrder';
import type { OutboxItem } from '../../types/outbox';

/** An item's state, with `pending` divided by what the item waits for. */
export type SendStatus =
  | Exclude<OutboxItem['state'], 'pending'>
  | 'blocked'
  | 'offline'
  | 'retrying'
  | 'queued';

export const SEND_STATUS_APPEARANCE = {
  queued: { icon: 'time-outline', tone: 'warning' },
  sending: { icon: 'cloud-upload-outline', tone: 'primary' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  retrying: { icon: 'time-outline', tone: 'warning' },
  blocked: { icon: 'pause-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  conflict: { icon: 'git-compare-outline', tone: 'warning' },
} as const;

const selectSendableIds = createSelector(
  [selectOutboxItems],
  items => new Set(listSendableItems(items).map(item => item.id)),
);

export function selectSendStatus(
  state: RootState,
  item: OutboxItem,
): SendStatus {
  if (item.state !== 'pending') {
    return item.state;
  }
  if (!selectSendableIds(state).has(item.id)) {
    return 'blocked';
  }
  if (!state.sync.isOnline) {
    return 'offline';
  }
  return state.sync.backoff?.itemId === item.id ? 'retrying' : 'queued';
}

export function canRetry(status: SendStatus): boolean {
  return status === 'failed' || status === 'retrying';
}
