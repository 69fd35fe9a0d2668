import { Pool, type Dispatcher } from 'undici';
import { HttpError } from '../http/errors.ts';
import { formatBatch, parseBatchResponse, type Batch } from './batch.ts';
import { API_PATH, REQUEST_HEADERS } from './odata.ts';
import type { CrmResponse } from './responses.ts';

const MAX_CONNECTIONS = 128;
/** Requests in flight plus those that wait for a connection. */
export const MAX_PENDING_REQUESTS = 1024;
const OVERLOAD_RETRY_AFTER_SECONDS = 5;

export interface TransportOptions {
  /** The environment's URL, such as `https://authority.crm.dynamics.com`. */
  baseUrl: string;
  /** The limit for a whole call, including time in the queue. */
  timeoutMs: number;
}

/** The Web API, bound to one user's token and one deadline. */
export interface WebApi {
  sendQuery(query: string): Promise<CrmResponse>;
  sendBatch(batch: Batch): Promise<CrmResponse[]>;
}

interface Transport {
  runCall<Result>(
    accessToken: string,
    call: (api: WebApi) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

type RequestSender = (
  request: Dispatcher.RequestOptions,
) => Promise<CrmResponse & { contentType: string }>;

export function createTransport({
  baseUrl,
  timeoutMs,
}: TransportOptions): Transport {
  const pool = new Pool(new URL(baseUrl).origin, {
    connections: MAX_CONNECTIONS,
  });
  const sendRequest = createRequestSender(pool);
  return {
    runCall: (accessToken, call) =>
      runWithTimeout(timeoutMs, signal =>
        call(createWebApi(sendRequest, accessToken, signal)),
      ),
    close: () => pool.destroy(),
  };
}

function createRequestSender(pool: Pool): RequestSender {
  let pendingCount = 0;
  return async request => {
    if (pendingCount >= MAX_PENDING_REQUESTS) {
      throw new HttpError(
        'unavailable',
        `CRM queue is full at ${MAX_PENDING_REQUESTS} requests`,
        {
          retryAfterSeconds: OVERLOAD_RETRY_AFTER_SECONDS,
        },
      );
    }
    pendingCount += 1;
    try {
      const { statusCode, headers, body } = await pool.request(request);
      return {
        statusCode,
        contentType: headers['content-type']?.toString() ?? '',
        retryAfter: headers['retry-after']?.toString(),
        body: Buffer.from(await body.arrayBuffer()),
      };
    } catch (error) {
      const { code, name } = error as NodeJS.ErrnoException;
      throw new HttpError(
        'upstream_failed',
        `CRM request failed with ${code ?? name}`,
      );
    } finally {
      pendingCount -= 1;
    }
  };
}

function createWebApi(
  sendRequest: RequestSender,
  accessToken: string,
  signal: AbortSignal,
): WebApi {
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    ...REQUEST_HEADERS,
  };
  return {
    sendQuery: query =>
      sendRequest({ method: 'GET', path: API_PATH + query, headers, signal }),
    async sendBatch(batch) {
      const { contentType, body } = formatBatch(batch);
      const response = await sendRequest({
        method: 'POST',
        path: `${API_PATH}$batch`,
        headers: { ...headers, 'Content-Type': contentType },
        body,
        signal,
      });
      return parseBatchResponse(batch, response, response.contentType);
    },
  };
}

/** Rejects from the timer itself, because undici ignores an abort until the request has a connection. */
function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(
        new HttpError(
          'upstream_timeout',
          `CRM did not respond within ${timeoutMs} ms`,
        ),
      );
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
