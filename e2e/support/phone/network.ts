import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type { Observable } from '../../../dev/fakes/observable';
import {
  createFaultRegistry,
  matchesPattern,
  type NetworkFault,
  type NetworkFaults,
  type Phase,
  type RequestPattern,
} from './networkFaults';
import { waitForResponse } from './transfers';

interface LoggedRequest {
  /** For example `GET /cases?scope=team`. */
  line: string;
  headers: IncomingMessage['headers'];
  /** Set once the server has answered, even if the response is then dropped. */
  statusCode?: number;
  /** The size of the response body on the wire. */
  responseBytes: number;
}

interface Endpoint {
  signal: AbortSignal;
  openResponses: Set<ServerResponse>;
}

export interface TestNetwork extends NetworkFaults {
  /** Returns a base URL for the server that stops working when `signal` aborts. */
  openEndpoint(signal: AbortSignal): string;
  /** While enabled, every request is answered with 200 and an HTML page. */
  setCaptivePortal(isEnabled: boolean): void;
  /** Returns the requests that left the phone, oldest first. */
  getRequests(pattern?: RequestPattern): LoggedRequest[];
  close(): void;
}

function sendPortalPage(response: ServerResponse): void {
  response
    .writeHead(200, { 'content-type': 'text/html' })
    .end(
      '<!doctype html><title>Hotel Wi-Fi</title><h1>Sign in to continue</h1>',
    );
}

function sendError(response: ServerResponse, statusCode: number): void {
  response
    .writeHead(statusCode, {
      'content-type': 'application/json',
      'x-server-time': Date.now(),
    })
    .end(
      JSON.stringify({
        statusCode,
        code: 'internal_error',
        message: 'Injected network fault',
      }),
    );
}

async function applyFault(
  fault: NetworkFault | undefined,
  phase: Phase,
): Promise<void> {
  if (fault?.kind === 'drop' && fault.phase === phase) {
    throw new Error(`Injected network fault: ${phase} dropped`);
  }
  if (fault?.kind === 'hold' && fault.phase === phase) {
    await fault.waitForRelease();
  }
}

function destroyResponses({ openResponses }: Endpoint): void {
  openResponses.forEach(response => response.destroy());
}

/** Starts a loopback proxy that carries all of one phone's traffic to `serverUrl`. */
export async function startTestNetwork(
  serverUrl: string,
  isAirplaneMode: Observable<boolean>,
): Promise<TestNetwork> {
  const { consumeFault, ...faults } = createFaultRegistry();
  const agent = new http.Agent({ keepAlive: true });
  const endpoints: Endpoint[] = [];
  const requestLog: LoggedRequest[] = [];
  let isCaptivePortal = false;

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { method, headers, url = '' } = request;
    const [, endpointIndex, path] = /^\/(\d+)(.*)/.exec(url) ?? [];
    const endpoint = endpoints[Number(endpointIndex)];
    if (!endpoint || endpoint.signal.aborted || isAirplaneMode.getValue()) {
      throw new Error(`No route for ${url}`);
    }
    const connection = new AbortController();
    endpoint.openResponses.add(response);
    response.on('close', () => {
      endpoint.openResponses.delete(response);
      connection.abort();
    });

    const logEntry: LoggedRequest = {
      line: `${method} ${path}`,
      headers,
      responseBytes: 0,
    };
    requestLog.push(logEntry);
    if (isCaptivePortal) {
      return sendPortalPage(response);
    }
    const fault = consumeFault(logEntry.line);
    if (fault?.kind === 'status') {
      return sendError(response, fault.statusCode);
    }

    await applyFault(fault, 'request');
    const upstreamResponse = await waitForResponse(
      request.pipe(
        http.request(serverUrl, {
          agent,
          method,
          path,
          headers,
          signal: connection.signal,
        }),
      ),
    );
    logEntry.statusCode = Number(upstreamResponse.statusCode);

    await applyFault(fault, 'response');
    response
      .writeHead(logEntry.statusCode, upstreamResponse.headers)
      .flushHeaders();
    upstreamResponse.on('data', (chunk: Buffer) => {
      logEntry.responseBytes += chunk.length;
    });
    await pipeline(upstreamResponse, response);
  }

  // An idle timeout could close a connection just as the app reuses it.
  const proxy = http.createServer(
    { keepAliveTimeout: 0 },
    (request, response) =>
      handleRequest(request, response).catch(() => response.destroy()),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  isAirplaneMode.subscribe(isEnabled => {
    if (isEnabled) {
      endpoints.forEach(destroyResponses);
    }
  });

  return {
    ...faults,
    openEndpoint(signal) {
      const endpoint: Endpoint = { signal, openResponses: new Set() };
      signal.addEventListener('abort', () => destroyResponses(endpoint));
      endpoints.push(endpoint);
      return `http://127.0.0.1:${port}/${endpoints.length - 1}`;
    },
    setCaptivePortal(isEnabled) {
      isCaptivePortal = isEnabled;
    },
    getRequests: (pattern = '') =>
      requestLog.filter(({ line }) => matchesPattern(line, pattern)),
    close() {
      proxy.close().closeAllConnections();
      agent.destroy();
    },
  };
}
