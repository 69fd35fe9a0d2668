import { ODataError } from './errors.ts';

export const API_PATH = '/api/data/v9.2/';

const JSON_CONTENT_TYPE = 'application/json; odata.metadata=minimal';

/** Keyed by lower-case name. */
export type MessageHeaders = Record<string, string | undefined>;

/** One operation, sent on its own or as a part of a batch. */
export interface ODataRequest {
  method: string;
  url: string;
  headers: MessageHeaders;
  body: string;
}

export interface ODataResponse {
  statusCode: number;
  headers?: Record<string, string>;
  body?: string;
}

export function createJsonResponse(
  statusCode: number,
  body: object,
): ODataResponse {
  return {
    statusCode,
    headers: { 'Content-Type': JSON_CONTENT_TYPE },
    body: JSON.stringify(body),
  };
}

/** Returns the response for an `ODataError`, and rethrows any other error. */
export function createErrorResponse(error: unknown): ODataResponse {
  if (!(error instanceof ODataError)) {
    throw error;
  }
  const { statusCode, code, message } = error;
  // The real service answers 401 with a challenge and an empty body.
  return statusCode === 401
    ? {
        statusCode,
        headers: {
          'WWW-Authenticate': `Bearer error=invalid_token, error_description="${message}"`,
        },
      }
    : createJsonResponse(statusCode, { error: { code, message } });
}
