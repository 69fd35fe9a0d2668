import { HttpError, type ErrorCode } from '../http/errors.ts';

const FAILURE_REASON_BY_CODE = {
  '0x80060882': 'staleVersion',
  '0x80040237': 'duplicateKey',
  '0x80040217': 'rowUnavailable', // Missing.
  '0x80048306': 'rowUnavailable', // Unreadable.
  '0x80040220': 'privilegeMissing',
  '0x80040299': 'ownerCannotRead',
  '0x80072560': 'userWithoutAccess', // Not in the environment.
  '0x80042f09': 'userWithoutAccess', // No roles.
  '0x80040225': 'userWithoutAccess', // Disabled.
} as const;

type FailureReason =
  (typeof FAILURE_REASON_BY_CODE)[keyof typeof FAILURE_REASON_BY_CODE];

const FAILURE_REASONS = new Map<string | null, FailureReason>(
  Object.entries(FAILURE_REASON_BY_CODE),
);

interface Failure {
  statusCode: number;
  /** In lower case; null if the response is not the CRM's own, such as a gateway's. */
  crmCode: string | null;
  retryAfterSeconds?: number;
}

/** A failure response. The CRM's own message is omitted, because it can quote case content. */
export class CrmError extends HttpError {
  readonly reason: FailureReason | undefined;

  constructor(failure: Failure) {
    super(
      getErrorCode(failure),
      `CRM returned status ${failure.statusCode}, code ${failure.crmCode ?? 'none'}`,
      { retryAfterSeconds: failure.retryAfterSeconds },
    );
    this.reason = FAILURE_REASONS.get(failure.crmCode);
  }
}

function getErrorCode({ statusCode, crmCode }: Failure): ErrorCode {
  // `unauthorized` makes the app refresh its session, which reports the lost access.
  if (
    statusCode === 401 ||
    FAILURE_REASONS.get(crmCode) === 'userWithoutAccess'
  ) {
    return 'unauthorized';
  }
  if (statusCode === 403 && crmCode !== null) {
    return 'role_not_allowed';
  }
  return statusCode === 429 ? 'rate_limited' : 'upstream_failed';
}
