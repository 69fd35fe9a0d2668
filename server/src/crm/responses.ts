import { HttpError } from '../http/errors.ts';
import { CrmError } from './errors.ts';
import { isRow, readRows, type Row } from './row-values.ts';

const CRM_CODE_PATTERN = /^0x[0-9a-f]{1,8}$/i;
const DEFAULT_RETRY_AFTER_SECONDS = 5;

/** An HTTP response, or one part of a batch response. */
export interface CrmResponse {
  statusCode: number;
  retryAfter: string | undefined;
  body: Buffer;
}

export function isSuccessful({ statusCode }: CrmResponse): boolean {
  return statusCode >= 200 && statusCode < 300;
}

/** Throws `CrmError` for a failure response. */
export function parseObject(response: CrmResponse): Row {
  if (!isSuccessful(response)) {
    throw parseError(response);
  }
  const body = parseJson(response.body);
  if (!isRow(body)) {
    throw new HttpError('upstream_failed', 'CRM response is not a JSON object');
  }
  return body;
}

export function parseRows(response: CrmResponse): Row[] {
  return readRows(parseObject(response), 'value');
}

export function findError(responses: CrmResponse[]): CrmError | null {
  const failure = responses.find(response => !isSuccessful(response));
  return failure ? parseError(failure) : null;
}

function parseError(response: CrmResponse): CrmError {
  const { statusCode, retryAfter } = response;
  const body = parseJson(response.body);
  const code = isRow(body) && isRow(body.error) ? body.error.code : null;
  return new CrmError({
    statusCode,
    crmCode:
      typeof code === 'string' && CRM_CODE_PATTERN.test(code)
        ? code.toLowerCase()
        : null,
    retryAfterSeconds:
      statusCode === 429 ? parseRetryAfter(retryAfter) : undefined,
  });
}

function parseRetryAfter(header = ''): number {
  return /^\d+$/.test(header) ? Number(header) : DEFAULT_RETRY_AFTER_SECONDS;
}

/** Returns undefined instead of throwing, because a `SyntaxError` quotes its input. */
function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return undefined;
  }
}
