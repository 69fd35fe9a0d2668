import type { RawResponse } from '../services/transfers';
import type { ErrorResponse } from '../types/api';
import { ApiError } from './apiError';

/**
 * Returns the `X-Server-Time` that our server puts on every response. Throws if
 * it is absent: the status and body of a captive portal or proxy mean nothing.
 */
export function readServerTime(response: RawResponse): number {
  const serverTime = Number(response.headers['x-server-time']);
  if (!serverTime) {
    throw new ApiError(
      'no_response',
      `Response with status ${response.status} has no X-Server-Time header`,
    );
  }
  return serverTime;
}

export function parseBody<Body>(response: RawResponse): Body {
  try {
    return JSON.parse(response.body);
  } catch {
    throw new ApiError(
      'no_response',
      `Response with status ${response.status} has no valid JSON body`,
    );
  }
}

export function createResponseError(response: RawResponse): ApiError {
  const { code, message, missingCategories } =
    parseBody<ErrorResponse>(response);
  const retryAfterSeconds = Number(response.headers['retry-after']);
  return new ApiError(code, message, {
    missingCategories,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  });
}
