import { OUTAGE_CODES } from '../../api/apiError';
import type { OutboxErrorCode, OutboxItem } from '../../types/outbox';

const TRANSIENT_CODES: readonly OutboxErrorCode[] = [
  ...OUTAGE_CODES,
  'device_error',
];

export function isTransientCode(code: OutboxErrorCode | null): boolean {
  return code !== null && TRANSIENT_CODES.includes(code);
}

/** True for the writes that carry `baseRowVersion`. */
export function isStateChange({ kind }: Pick<OutboxItem, 'kind'>): boolean {
  return kind === 'stage' || kind === 'status' || kind === 'assign';
}

export function needsAttention(item: OutboxItem): boolean {
  return item.state === 'failed' || item.state === 'conflict';
}

/** True if the item exhausted its retries; it is requeued automatically. */
export function hasFailedTransiently(item: OutboxItem): boolean {
  return item.state === 'failed' && isTransientCode(item.lastError);
}

/** True if the item will be sent without a decision from the user. */
export function isSentAutomatically(item: OutboxItem): boolean {
  return !needsAttention(item) || hasFailedTransiently(item);
}
