import { ApiError } from '../../api/apiError';
import type { ItemChanges } from '../../store/outboxSlice';
import type { OutboxErrorCode, OutboxItem } from '../../types/outbox';
import { isTransientCode } from './itemRules';

const RETRY_DELAYS_MS = [2_000, 4_000, 8_000, 16_000, 32_000];

/** Applies to a 429 without `Retry-After`. */
const DEFAULT_RETRY_AFTER_MS = 30_000;

export class MissingFileError extends Error {}

interface FailureOutcome {
  changes: ItemChanges;
  retryDelayMs?: number;
}

export function getErrorCode(error: unknown): OutboxErrorCode {
  if (error instanceof ApiError) {
    return error.code;
  }
  return error instanceof MissingFileError ? 'file_missing' : 'device_error';
}

/** Decides what a failed send does to `item`. `isOnline` is the connectivity after the failure. */
export function getFailureOutcome(
  item: OutboxItem,
  error: unknown,
  isOnline: boolean,
): FailureOutcome {
  const code = getErrorCode(error);
  const details = error instanceof ApiError ? error.details : {};

  if (isTransientCode(code)) {
    return getTransientOutcome(item, code, isOnline);
  }
  switch (code) {
    case 'offline':
    case 'cancelled':
    case 'unauthorized':
    case 'no_licensing_role':
    case 'update_required':
      return { changes: { state: 'pending' } };
    case 'rate_limited':
      return {
        changes: { state: 'pending' },
        retryDelayMs: details.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS,
      };
    case 'stale_row_version':
      // The server looks for a replay before it compares versions.
      return {
        changes: { state: 'conflict', lastError: code, mayBeSaved: false },
      };
    default:
      return {
        changes: {
          state: 'failed',
          attempts: item.attempts + 1,
          lastError: code,
          missingCategories: details.missingCategories,
        },
      };
  }
}

function getTransientOutcome(
  item: OutboxItem,
  code: OutboxErrorCode,
  isOnline: boolean,
): FailureOutcome {
  const mayBeSaved = item.mayBeSaved || code !== 'device_error';
  if (!isOnline) {
    return { changes: { state: 'pending', mayBeSaved } };
  }
  const retryDelayMs = RETRY_DELAYS_MS[item.attempts];
  return {
    changes: {
      state: retryDelayMs === undefined ? 'failed' : 'pending',
      attempts: item.attempts + 1,
      lastError: code,
      mayBeSaved,
    },
    retryDelayMs,
  };
}
