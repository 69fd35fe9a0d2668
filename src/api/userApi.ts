import type {
  CaseDetail,
  CaseListParams,
  Dashboard,
  NotificationPrefs,
  RequestBody,
  ResponseBody,
  WriteResult,
} from '../types/api';
import {
  createJsonExchange,
  type JsonRequest,
  type Transport,
} from './exchanges';
import { parseBody } from './responses';

export interface WriteOptions {
  caseId: string;
  idempotencyKey: string;
  signal: AbortSignal;
}

type PostWrite<Body> = (
  body: Body,
  options: WriteOptions,
) => Promise<WriteResult>;

interface PageRequest {
  cursor?: string;
}

export interface UserApi {
  listCases(
    params: CaseListParams & PageRequest,
    signal?: AbortSignal,
  ): Promise<ResponseBody<'listCases'>>;
  getCase(caseId: string, signal?: AbortSignal): Promise<CaseDetail>;
  /** Resolves null if the page still matches `request.etag`. */
  getCaseload(
    request: PageRequest & { etag?: string },
    signal?: AbortSignal,
  ): Promise<(ResponseBody<'getCaseload'> & { etag?: string }) | null>;
  listStageRules(): Promise<ResponseBody<'listStageRules'>>;
  addNote: PostWrite<RequestBody<'addNote'>>;
  changeStage: PostWrite<RequestBody<'changeStage'>>;
  changeStatus: PostWrite<RequestBody<'changeStatus'>>;
  assignCase: PostWrite<RequestBody<'assignCase'>>;
  listTeamMembers(): Promise<ResponseBody<'listTeamMembers'>>;
  getDashboard(): Promise<Dashboard>;
  listNotices(params: PageRequest): Promise<ResponseBody<'listNotices'>>;
  markNoticesRead(
    body: RequestBody<'markNoticesRead'>,
  ): Promise<ResponseBody<'markNoticesRead'>>;
  getNotificationPrefs(): Promise<NotificationPrefs>;
  putNotificationPrefs(
    body: RequestBody<'putNotificationPrefs'>,
  ): Promise<NotificationPrefs>;
  registerDevice(body: RequestBody<'registerDevice'>): Promise<void>;
}

export function createUserApi(transport: Transport): UserApi {
  async function requestJson<Body>(
    request: JsonRequest,
    signal?: AbortSignal,
  ): Promise<Body> {
    return parseBody(await transport(createJsonExchange(request), [signal]));
  }

  function createWriteEndpoint(pathSuffix: string): PostWrite<object> {
    return (body, { caseId, idempotencyKey, signal }) =>
      requestJson(
        {
          method: 'POST',
          path: `/cases/${caseId}/${pathSuffix}`,
          headers: { 'Idempotency-Key': idempotencyKey },
          body,
        },
        signal,
      );
  }

  return {
    listCases: (params, signal) =>
      requestJson({ path: '/cases', params }, signal),
    // `caseId` can come from a link, so it is encoded.
    getCase: (caseId, signal) =>
      requestJson({ path: `/cases/${encodeURIComponent(caseId)}` }, signal),
    async getCaseload({ cursor, etag }, signal) {
      const exchange = createJsonExchange({
        path: '/caseload',
        params: { cursor },
        headers: { 'If-None-Match': etag },
      });
      const response = await transport(exchange, [signal]);
      if (response.status === 304) {
        return null;
      }
      return {
        ...parseBody<ResponseBody<'getCaseload'>>(response),
        etag: response.headers.etag,
      };
    },
    listStageRules: () => requestJson({ path: '/stage-rules' }),
    addNote: createWriteEndpoint('notes'),
    changeStage: createWriteEndpoint('stage'),
    changeStatus: createWriteEndpoint('status'),
    assignCase: createWriteEndpoint('assign'),
    listTeamMembers: () => requestJson({ path: '/team' }),
    getDashboard: () => requestJson({ path: '/dashboard' }),
    listNotices: params => requestJson({ path: '/notices', params }),
    markNoticesRead: body =>
      requestJson({ method: 'POST', path: '/notices/read', body }),
    getNotificationPrefs: () => requestJson({ path: '/notification-prefs' }),
    putNotificationPrefs: body =>
      requestJson({ method: 'PUT', path: '/notification-prefs', body }),
    async registerDevice(body) {
      await transport(
        createJsonExchange({ method: 'PUT', path: '/devices', body }),
      );
    },
  };
}
