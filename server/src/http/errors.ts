import Type, { type Static } from 'typebox';
import { createRef, createStringEnum } from './schemas.ts';

const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  no_licensing_role: 403,
  role_not_allowed: 403,
  not_found: 404,
  idempotency_key_reused: 409,
  stale_row_version: 412,
  payload_too_large: 413,
  unsupported_media_type: 415,
  case_closed: 422,
  stage_not_allowed: 422,
  status_not_allowed: 422,
  required_documents_missing: 422,
  owner_not_allowed: 422,
  uploads_not_allowed: 422,
  unknown_category: 422,
  empty_file: 422,
  update_required: 426,
  rate_limited: 429,
  internal_error: 500,
  upstream_failed: 502,
  unavailable: 503,
  upstream_timeout: 504,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const ErrorResponse = Type.Object(
  {
    statusCode: Type.Integer(),
    code: createStringEnum(Object.keys(STATUS_BY_CODE) as ErrorCode[]),
    message: Type.String(),
    missingCategories: Type.Optional(Type.Array(Type.String())),
  },
  { $id: 'ErrorResponse' },
);
export type ErrorResponse = Static<typeof ErrorResponse>;

export const ERROR_RESPONSES = {
  '4xx': createRef(ErrorResponse),
  '5xx': createRef(ErrorResponse),
};

interface ErrorDetails extends ErrorOptions {
  missingCategories?: string[];
  /** Sent as the `Retry-After` header. */
  retryAfterSeconds?: number;
}

/** An error with a documented response. `message` is logged, so it must hold no case content. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message, details);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.details = details;
  }
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof HttpError && error.code === 'unauthorized';
}
