import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { parseBatch } from '../odata/batch-parser.ts';
import { ODataError } from '../odata/errors.ts';
import {
  API_PATH,
  createErrorResponse,
  type ODataRequest,
  type ODataResponse,
} from '../odata/messages.ts';
import type { FakeCrmState } from '../state.ts';
import { createRequestContext } from './access.ts';
import { executeBatch } from './batch.ts';
import { createFaultResponse } from './fault-response.ts';
import { executeRead } from './reads.ts';

const REQUIRED_HEADERS = {
  accept: 'application/json',
  'odata-maxversion': '4.0',
  'odata-version': '4.0',
  'if-none-match': 'null',
};

function parseRequest({
  method,
  url,
  headers,
  body,
}: FastifyRequest): ODataRequest {
  for (const [name, value] of Object.entries(REQUIRED_HEADERS)) {
    if (headers[name] !== value) {
      throw new ODataError(
        'invalidQuery',
        `Header "${name}: ${value}" is required`,
      );
    }
  }
  return {
    method,
    url,
    headers: {
      'content-type': headers['content-type'],
      prefer: headers.prefer?.toString(),
    },
    body: typeof body === 'string' ? body : '',
  };
}

async function handleRequest(
  state: FakeCrmState,
  httpRequest: FastifyRequest,
): Promise<ODataResponse> {
  const { store, accessTokens, faults, webhooks, requestCountsByUserId } =
    state;
  const userId = await accessTokens.getUserId(
    httpRequest.headers.authorization,
  );
  requestCountsByUserId.set(
    userId,
    (requestCountsByUserId.get(userId) ?? 0) + 1,
  );

  const request = parseRequest(httpRequest);
  const isBatch =
    request.method === 'POST' && request.url === `${API_PATH}$batch`;
  const parts = isBatch ? parseBatch(request) : [];

  const fault = faults.consumeFault(
    userId,
    parts.some(part => Array.isArray(part)),
  );
  if (fault?.kind === 'status') {
    return createFaultResponse(fault, isBatch);
  }
  if (fault?.kind === 'delay') {
    await setTimeout(fault.delayMs, undefined, { ref: false });
  }
  if (fault?.kind === 'dropResponse') {
    // Execution is synchronous, so it ends before another request can observe the store.
    httpRequest.socket.destroy();
  }

  const context = createRequestContext(store, userId);
  return isBatch
    ? executeBatch(context, parts, webhooks)
    : executeRead(context, request);
}

function sendResponse(
  reply: FastifyReply,
  { statusCode, headers, body }: ODataResponse,
): FastifyReply {
  return reply
    .code(statusCode)
    .headers({ ...headers, 'OData-Version': '4.0' })
    .send(body);
}

export function registerWebApiRoutes(
  app: FastifyInstance,
  state: FakeCrmState,
): void {
  app.addContentTypeParser(
    'multipart/mixed',
    { parseAs: 'string' },
    (_request, body, done) => {
      done(null, body);
    },
  );
  app.all(`${API_PATH}*`, async (request, reply) =>
    sendResponse(
      reply,
      await handleRequest(state, request).catch(createErrorResponse),
    ),
  );
}
