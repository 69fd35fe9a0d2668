import type { FaultEffect } from '../../control/types.ts';
import {
  createMultipart,
  createResponsePart,
} from '../odata/batch-serializer.ts';
import { ODataError, type ErrorCondition } from '../odata/errors.ts';
import { createErrorResponse, type ODataResponse } from '../odata/messages.ts';

/** Failures of one operation, which a batch reports in a part. */
const OPERATION_CONDITIONS: Record<number, ErrorCondition> = {
  400: 'invalidQuery',
  403: 'privilegeMissing',
  404: 'rowMissing',
  412: 'staleVersion',
};

/** Failures of a whole request, before any part runs. */
const REQUEST_CONDITIONS: Record<number, ErrorCondition> = {
  401: 'invalidToken',
  429: 'rateLimited',
};

export function createFaultResponse(
  { statusCode, retryAfterSeconds }: Extract<FaultEffect, { kind: 'status' }>,
  isBatch: boolean,
): ODataResponse {
  const condition =
    OPERATION_CONDITIONS[statusCode] ??
    REQUEST_CONDITIONS[statusCode] ??
    'unexpected';
  const response = createErrorResponse(
    new ODataError(condition, `Injected fault with status ${statusCode}`),
  );
  if (isBatch && statusCode in OPERATION_CONDITIONS) {
    return {
      statusCode,
      ...createMultipart('batchresponse', [createResponsePart(response)]),
    };
  }
  const retryAfter = retryAfterSeconds ?? (statusCode === 429 ? 1 : undefined);
  return {
    ...response,
    statusCode,
    headers: {
      ...response.headers,
      ...(retryAfter !== undefined && { 'Retry-After': String(retryAfter) }),
    },
  };
}
