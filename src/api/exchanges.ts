import axios from 'axios';
import type { RawResponse } from '../services/transfers';

export interface ExchangeContext {
  serverUrl: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** A transfer calls this on progress, so that only a stall times out. */
  restartTimeout(): void;
}

/** One HTTP request. It resolves for every status, and may be run again after a 401. */
export type Exchange = (context: ExchangeContext) => Promise<RawResponse>;

/** Runs `exchange`, and rejects with `ApiError` unless our server answers with a status below 400. */
export type Transport = (
  exchange: Exchange,
  signals?: (AbortSignal | undefined)[],
) => Promise<RawResponse>;

export interface JsonRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  params?: object;
  headers?: Record<string, string | undefined>;
  body?: object;
}

export function createJsonExchange(request: JsonRequest): Exchange {
  return async ({ serverUrl, headers, signal }) => {
    const response = await axios.request<string>({
      method: request.method,
      url: serverUrl + request.path,
      params: request.params,
      // Arrays are sent as `stage=Intake&stage=Review`.
      paramsSerializer: { indexes: null },
      headers: { ...headers, ...request.headers },
      data: request.body,
      responseType: 'text',
      validateStatus: null,
      signal,
    });
    return {
      status: response.status,
      headers: response.headers as RawResponse['headers'],
      body: response.data,
    };
  };
}

export function addBearerToken(
  exchange: Exchange,
  accessToken: string,
): Exchange {
  return context =>
    exchange({
      ...context,
      headers: { ...context.headers, Authorization: `Bearer ${accessToken}` },
    });
}
