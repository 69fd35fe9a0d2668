import type { ErrorResponse } from '../types/api';

/**
 * The server's error codes, plus: `offline` (not sent), `no_response` (network
 * error, timeout, or an answer from something other than our server) and
 * `cancelled`.
 */
export type ApiErrorCode =
  ErrorResponse['code'] | 'offline' | 'no_response' | 'cancelled';

interface ApiErrorDetails {
  missingCategories?: string[];
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** The codes of a 5xx response or a timeout. */
export const OUTAGE_CODES: readonly ApiErrorCode[] = [
  'no_response',
  'internal_error',
  'upstream_failed',
  'unavailable',
  'upstream_timeout',
];

export function hasErrorCode(
  error: unknown,
  ...codes: readonly ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
