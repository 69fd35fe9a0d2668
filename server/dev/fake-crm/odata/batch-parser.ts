import { ODataError } from './errors.ts';
import type { MessageHeaders, ODataRequest } from './messages.ts';

const MAX_OPERATION_COUNT = 1000;

interface MimeEntity {
  headers: MessageHeaders;
  body: string;
}

export interface ChangeSetRequest extends ODataRequest {
  contentId: string;
}

/** An operation, or the operations of a change set. */
export type BatchPart = ODataRequest | ChangeSetRequest[];

function createBatchError(message: string): ODataError {
  return new ODataError('invalidPayload', message);
}

function splitOnce(text: string, separator: string): [string, string] {
  const index = text.indexOf(separator);
  if (index === -1) {
    throw createBatchError(
      `Expected ${JSON.stringify(separator)} in ${JSON.stringify(text)}`,
    );
  }
  return [text.slice(0, index), text.slice(index + separator.length)];
}

/** Parses header lines, an empty line and a body. Only CRLF ends a line. */
function parseEntity(text: string): MimeEntity {
  const [head, body] = splitOnce(`\r\n${text}`, '\r\n\r\n');
  const headers: MessageHeaders = {};
  for (const line of head.split('\r\n').slice(1)) {
    const [, name, value] = /^([\w-]+): *(.*)$/.exec(line) ?? [];
    if (name === undefined) {
      throw createBatchError(`Invalid header line ${JSON.stringify(line)}`);
    }
    headers[name.toLowerCase()] = value;
  }
  return { headers, body };
}

function isMultipart(entity: MimeEntity): boolean {
  return entity.headers['content-type']?.startsWith('multipart/mixed') ?? false;
}

/** Returns no parts if the boundary does not occur in the body, as the real service does. */
function splitMultipart(entity: MimeEntity): MimeEntity[] {
  const contentType = entity.headers['content-type'] ?? '';
  const boundary = /boundary="?([^";]+)/.exec(contentType)?.[1];
  if (!isMultipart(entity) || boundary === undefined) {
    throw createBatchError(
      `Content-Type "${contentType}" is not multipart/mixed with a boundary`,
    );
  }
  if (!entity.body.includes(`--${boundary}`)) {
    return [];
  }
  const [content] = splitOnce(`\r\n${entity.body}`, `\r\n--${boundary}--`);
  return content.split(`\r\n--${boundary}\r\n`).slice(1).map(parseEntity);
}

function parseOperation(part: MimeEntity): ODataRequest {
  if (
    part.headers['content-type'] !== 'application/http' ||
    part.headers['content-transfer-encoding'] !== 'binary'
  ) {
    throw createBatchError(
      'A batch part requires "Content-Type: application/http" and "Content-Transfer-Encoding: binary"',
    );
  }
  // The delimiter's leading CRLF may double as the empty line after the headers.
  const [requestLine, message] = splitOnce(`${part.body}\r\n`, '\r\n');
  const [, method, url] =
    /^([A-Z]+) ([!-~]+) HTTP\/1\.1$/.exec(requestLine) ?? [];
  if (method === undefined || url === undefined) {
    throw createBatchError(`Invalid request line "${requestLine}"`);
  }
  return { method, url, ...parseEntity(message) };
}

function parseChangeSet(changeSet: MimeEntity): ChangeSetRequest[] {
  const contentIds = new Set<string>();
  return splitMultipart(changeSet).map(part => {
    const request = parseOperation(part);
    const contentId = part.headers['content-id'];
    if (!contentId || contentIds.has(contentId)) {
      throw createBatchError('A change set part requires a unique Content-ID');
    }
    if (request.method === 'GET') {
      throw createBatchError('A change set cannot contain a GET request');
    }
    contentIds.add(contentId);
    return { ...request, contentId };
  });
}

export function parseBatch(request: ODataRequest): BatchPart[] {
  if (request.headers.prefer?.includes('odata.continue-on-error')) {
    throw createBatchError(
      'The preference odata.continue-on-error is unsupported',
    );
  }
  const parts = splitMultipart(request).map(part =>
    isMultipart(part) ? parseChangeSet(part) : parseOperation(part),
  );
  const operationCount = parts.flat().length;
  if (operationCount > MAX_OPERATION_COUNT) {
    throw createBatchError(
      `The batch has ${operationCount} operations; the limit is ${MAX_OPERATION_COUNT}`,
    );
  }
  return parts;
}
