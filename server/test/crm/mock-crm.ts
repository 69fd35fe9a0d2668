import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createDynamicsClient } from '../../src/crm/dynamics-client.ts';

interface MockResponse {
  statusCode: number;
  headers: Record<string, string>;
  body: string;
}

export const NO_CONTENT = {
  statusCode: 204,
  headers: { 'OData-Version': '4.0' },
  body: '',
};

/** Resolves the URL of a loopback server that closes after the current test. */
export async function startHttpServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

export function createClient(baseUrl: string, timeoutMs = 20_000) {
  const crm = createDynamicsClient({ baseUrl, timeoutMs });
  onTestFinished(() => crm.close());
  return crm;
}

/** Answers requests with `responses` in order, for forms that the fake CRM does not produce. */
export async function startMockCrm(...responses: MockResponse[]) {
  const requests = [];
  const baseUrl = await startHttpServer(async (request, response) => {
    requests.push({
      url: request.url,
      headers: request.headers,
      body: await text(request),
    });
    const { statusCode, headers, body } = responses.shift();
    response.writeHead(statusCode, headers).end(body);
  });
  return { crm: createClient(baseUrl), requests };
}

export function buildJsonResponse(
  body: unknown,
  statusCode = 200,
  headers = {},
): MockResponse {
  return {
    statusCode,
    headers: {
      'Content-Type': 'application/json; odata.metadata=minimal',
      ...headers,
    },
    body: JSON.stringify(body),
  };
}

export function buildRowsResponse(...rows: object[]) {
  return buildJsonResponse({ value: rows });
}

export function buildErrorResponse(
  statusCode: number,
  code: string,
  headers = {},
) {
  return buildJsonResponse(
    { error: { code, message: 'Failed for Harbour Hotel' } },
    statusCode,
    headers,
  );
}

/** An array among `parts` is a change set. The outer status is that of the failing part. */
export function buildBatchResponse(
  ...parts: (MockResponse | MockResponse[])[]
): MockResponse {
  const boundary = `batchresponse_${randomUUID()}`;
  const lines = parts.flatMap(part => [
    `--${boundary}`,
    ...formatPartLines(part),
  ]);
  return {
    statusCode: Math.max(
      200,
      ...parts
        .flat()
        .map(part => part.statusCode)
        .filter(code => code >= 400),
    ),
    headers: { 'Content-Type': `multipart/mixed; boundary=${boundary}` },
    body: [...lines, `--${boundary}--`, ''].join('\r\n'),
  };
}

/** Has only the columns that the CRM always fills. */
export function buildCaseRow(columns = {}) {
  return {
    '@odata.etag': 'W/"468026"',
    plc_caseid: randomUUID(),
    plc_stage: 100000000,
    plc_status: 100000000,
    createdon: '2026-03-01T08:00:00Z',
    modifiedon: '2026-03-02T08:00:00Z',
    plc_case_timelineentries: [],
    plc_case_documents: [],
    ...columns,
  };
}

export function buildEntryRow(columns = {}) {
  return {
    plc_timelineentryid: randomUUID(),
    _plc_case_value: randomUUID(),
    createdon: '2026-03-02T08:00:00Z',
    ...columns,
  };
}

function formatPartLines(part: MockResponse | MockResponse[]) {
  if (Array.isArray(part)) {
    return formatMessageLines(buildBatchResponse(...part));
  }
  return [
    'Content-Type: application/http',
    'Content-Transfer-Encoding: binary',
    '',
    `HTTP/1.1 ${part.statusCode} Reason`,
    ...formatMessageLines(part),
  ];
}

function formatMessageLines({ headers, body }: MockResponse) {
  return [
    ...Object.entries(headers).map(header => header.join(': ')),
    '',
    body,
  ];
}
