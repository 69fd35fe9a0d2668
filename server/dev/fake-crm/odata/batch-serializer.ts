import { randomUUID } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import type { ODataResponse } from './messages.ts';

export interface MimeEntity {
  headers: Record<string, string>;
  body: string;
}

function serializeEntity({ headers, body }: MimeEntity): string {
  const headerLines = Object.entries(headers).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  return `${headerLines.join('')}\r\n${body}`;
}

export function createResponsePart(
  { statusCode, headers, body = '' }: ODataResponse,
  contentId?: string,
): MimeEntity {
  const message = serializeEntity({
    headers: { ...headers, 'OData-Version': '4.0' },
    body,
  });
  return {
    headers: {
      'Content-Type': 'application/http',
      'Content-Transfer-Encoding': 'binary',
      ...(contentId && { 'Content-ID': contentId }),
    },
    body: `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\n${message}`,
  };
}

export function createMultipart(
  boundaryPrefix: 'batchresponse' | 'changesetresponse',
  parts: MimeEntity[],
): MimeEntity {
  const boundary = `${boundaryPrefix}_${randomUUID()}`;
  const sections = parts.map(
    part => `--${boundary}\r\n${serializeEntity(part)}\r\n`,
  );
  return {
    headers: { 'Content-Type': `multipart/mixed; boundary=${boundary}` },
    body: `${sections.join('')}--${boundary}--\r\n`,
  };
}
