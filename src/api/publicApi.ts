import type { RequestBody, ResponseBody, SessionGrant } from '../types/api';
import {
  addBearerToken,
  createJsonExchange,
  type JsonRequest,
  type Transport,
} from './exchanges';
import { parseBody } from './responses';

/** The endpoints that need no live session. */
export interface PublicApi {
  createSession(body: RequestBody<'createSession'>): Promise<SessionGrant>;
  refreshSession(
    body: RequestBody<'refreshSession'>,
    signal: AbortSignal,
  ): Promise<SessionGrant>;
  deleteSession(accessToken: string): Promise<void>;
  getAppRelease(): Promise<ResponseBody<'getAppRelease'>>;
}

export function createPublicApi(transport: Transport): PublicApi {
  async function requestJson<Body>(
    request: JsonRequest,
    signal?: AbortSignal,
  ): Promise<Body> {
    return parseBody(await transport(createJsonExchange(request), [signal]));
  }

  return {
    createSession: body =>
      requestJson({ method: 'POST', path: '/auth/session', body }),
    refreshSession: (body, signal) =>
      requestJson({ method: 'POST', path: '/auth/refresh', body }, signal),
    async deleteSession(accessToken) {
      const exchange = createJsonExchange({
        method: 'DELETE',
        path: '/auth/session',
      });
      await transport(addBearerToken(exchange, accessToken));
    },
    getAppRelease: () => requestJson({ path: '/app-release' }),
  };
}
