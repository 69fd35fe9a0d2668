import { randomUUID } from 'node:crypto';
import {
  getMultipartBoundary,
  parseMultipart,
  type MultipartPart,
} from '@remix-run/multipart-parser';
import { HttpError } from '../http/errors.ts';
import { API_PATH, READ_HEADERS } from './odata.ts';
import { isSuccessful, type CrmResponse } from './responses.ts';

const CRLF = '\r\n';
const HTTP_PART_HEADERS = {
  'Content-Type': 'application/http',
  'Content-Transfer-Encoding': 'binary',
};

export interface WriteOperation {
  method: 'POST' | 'PATCH';
  path: string;
  headers?: Record<string, string>;
  body: object;
}

export interface Batch {
  /** Applied atomically, before the queries. */
  changeSet?: WriteOperation[];
  queries: string[];
}

interface MultipartMessage {
  contentType: string;
  body: string;
}

export function formatBatch({ changeSet, queries }: Batch): MultipartMessage {
  const parts = queries.map(formatQueryPart);
  if (changeSet) {
    const { contentType, body } = formatMultipart(
      'changeset',
      changeSet.map(formatWritePart),
    );
    parts.unshift(formatMessage({ 'Content-Type': contentType }, body));
  }
  return formatMultipart('batch', parts);
}

/**
 * Returns one response per operation and query, in order. The CRM stops at the
 * first failure, so a shorter result always ends with a failure response.
 */
export function parseBatchResponse(
  batch: Batch,
  response: CrmResponse,
  contentType: string,
): CrmResponse[] {
  const boundary = getMultipartBoundary(contentType);
  if (boundary === null && !isSuccessful(response)) {
    return [response];
  }
  const responses =
    boundary === null ? [] : parseParts(response.body, boundary);
  const expectedCount = (batch.changeSet?.length ?? 0) + batch.queries.length;
  // A batch whose boundary the CRM does not recognize succeeds and executes nothing.
  if (responses.length !== expectedCount && responses.every(isSuccessful)) {
    throw new HttpError(
      'upstream_failed',
      `CRM batch returned ${responses.length} parts, expected ${expectedCount}`,
    );
  }
  return responses;
}

function formatQueryPart(query: string): string {
  return formatMessage(
    HTTP_PART_HEADERS,
    formatRequest('GET', query, READ_HEADERS, ''),
  );
}

/** JSON escapes line breaks, so no text in the body can form a boundary line. */
function formatWritePart(
  { method, path, headers, body }: WriteOperation,
  index: number,
): string {
  return formatMessage(
    { ...HTTP_PART_HEADERS, 'Content-ID': String(index + 1) },
    formatRequest(
      method,
      path,
      { 'Content-Type': 'application/json; charset=utf-8', ...headers },
      JSON.stringify(body),
    ),
  );
}

function formatRequest(
  method: string,
  path: string,
  headers: Record<string, string>,
  body: string,
): string {
  return `${method} ${API_PATH}${path} HTTP/1.1${CRLF}${formatMessage(headers, body)}`;
}

function formatMessage(headers: Record<string, string>, body: string): string {
  const lines = Object.entries(headers).map(
    ([name, value]) => `${name}: ${value}`,
  );
  return [...lines, '', body].join(CRLF);
}

function formatMultipart(
  boundaryPrefix: string,
  parts: string[],
): MultipartMessage {
  const boundary = `${boundaryPrefix}_${randomUUID()}`;
  const delimitedParts = parts.map(
    part => `--${boundary}${CRLF}${part}${CRLF}`,
  );
  return {
    contentType: `multipart/mixed; boundary=${boundary}`,
    body: `${delimitedParts.join('')}--${boundary}--${CRLF}`,
  };
}

function parseParts(body: Uint8Array, boundary: string): CrmResponse[] {
  return splitParts(body, boundary).flatMap(part => {
    const changeSetBoundary = getMultipartBoundary(
      part.headers['content-type'] ?? '',
    );
    const content = getPartContent(part);
    return changeSetBoundary === null
      ? parseHttpPart(content)
      : parseParts(content, changeSetBoundary);
  });
}

function splitParts(body: Uint8Array, boundary: string): MultipartPart[] {
  try {
    // A long timeline exceeds the parser's default limit of 2 MiB a part.
    return [...parseMultipart(body, { boundary, maxFileSize: body.length })];
  } catch {
    throw new HttpError(
      'upstream_failed',
      'CRM batch response is not valid multipart',
    );
  }
}

/** Returns a view of the response body where possible; `part.bytes` always copies. */
function getPartContent({ content }: MultipartPart): Buffer {
  const [chunk] = content;
  return chunk && content.length === 1
    ? Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length)
    : Buffer.concat(content);
}

function parseHttpPart(content: Buffer): CrmResponse {
  const blankLineIndex = content.indexOf(CRLF + CRLF);
  const headLength = blankLineIndex === -1 ? content.length : blankLineIndex;
  const head = content.toString('latin1', 0, headLength);
  const status = /^HTTP\/1\.1 (\d{3})/.exec(head)?.[1];
  if (status === undefined) {
    throw new HttpError('upstream_failed', 'CRM batch part has no status line');
  }
  return {
    statusCode: Number(status),
    retryAfter: /^Retry-After: *(\S+)/im.exec(head)?.[1],
    body: content.subarray(headLength + 2 * CRLF.length),
  };
}
