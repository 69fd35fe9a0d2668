const ERRORS = {
  invalidQuery: { statusCode: 400, code: '0x80060888' },
  invalidPayload: { statusCode: 400, code: '0x80048d19' },
  aggregateLimitExceeded: { statusCode: 400, code: '0x8004E023' },
  invalidToken: { statusCode: 401, code: '0x0' },
  unknownUser: { statusCode: 403, code: '0x80072560' },
  noRoles: { statusCode: 403, code: '0x80042f09' },
  rowUnreadable: { statusCode: 403, code: '0x80048306' },
  privilegeMissing: { statusCode: 403, code: '0x80040220' },
  ownerPrivilegeMissing: { statusCode: 403, code: '0x80040299' },
  rowMissing: { statusCode: 404, code: '0x80040217' },
  unknownResource: { statusCode: 404, code: '0x8006088a' },
  staleVersion: { statusCode: 412, code: '0x80060882' },
  duplicateKey: { statusCode: 412, code: '0x80040237' },
  rateLimited: { statusCode: 429, code: '0x80072322' },
  unexpected: { statusCode: 500, code: '0x80040216' },
} as const;

export type ErrorCondition = keyof typeof ERRORS;

/** An error that the Web API reports with a status and an error code. */
export class ODataError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(condition: ErrorCondition, message: string) {
    super(message);
    this.statusCode = ERRORS[condition].statusCode;
    this.code = ERRORS[condition].code;
  }
}
