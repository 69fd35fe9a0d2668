import {
  noop,
  replaceEqualDeep,
  type Query,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { hasErrorCode } from '../../api/apiError';
import type { CaseDetail } from '../../types/api';
import type { SyncContext } from '../syncContext';
import { queryKeys } from './queryKeys';

/** Null records that the server no longer shows the case to this user. */
export type CachedCase = CaseDetail | null;

export function isCaseQuery(query: Pick<Query, 'queryKey'>): boolean {
  return query.queryKey[0] === 'case';
}

export function getCachedCase(
  queryClient: QueryClient,
  caseId: string,
): CachedCase | undefined {
  return queryClient.getQueryData(queryKeys.case(caseId));
}

export function listCachedCases(queryClient: QueryClient): CaseDetail[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .filter(query => isCaseQuery(query) && query.state.data)
    .map(query => query.state.data as CaseDetail);
}

/**
 * Orders two responses that overlapped in time. A write from the app adds a
 * timeline entry; a change made in the CRM itself may only advance `modifiedOn`.
 */
export function isNewerCase(candidate: CaseDetail, other: CaseDetail): boolean {
  const otherEntryIds = new Set(other.timeline.map(entry => entry.id));
  return (
    candidate.timeline.some(entry => !otherEntryIds.has(entry.id)) ||
    Date.parse(candidate.modifiedOn) > Date.parse(other.modifiedOn)
  );
}

/** Leaves an unchanged case untouched, so it is not rewritten on disk. */
export function storeCase(
  queryClient: QueryClient,
  caseDetail: CaseDetail,
): void {
  const cached = getCachedCase(queryClient, caseDetail.id);
  if (replaceEqualDeep(cached, caseDetail) !== cached) {
    queryClient.setQueryData(queryKeys.case(caseDetail.id), caseDetail);
  }
}

export async function storeAcknowledgedCase(
  context: SyncContext,
  caseId: string,
  received: CachedCase,
): Promise<void> {
  const { queryClient } = context;
  const queryKey = queryKeys.case(caseId);
  await queryClient.cancelQueries({ queryKey });
  const cached = getCachedCase(queryClient, caseId);
  if (received === null) {
    queryClient.setQueryData(queryKey, null);
  } else if (cached === null) {
    // The 404 may be newer or older than this response; only the server knows.
    await reloadCase(context, caseId);
  } else if (!cached || isNewerCase(received, cached)) {
    queryClient.setQueryData(queryKey, received);
  }
}

export function getCaseQueryOptions(
  { api, queryClient }: SyncContext,
  caseId: string,
): UseQueryOptions<CachedCase> {
  return {
    queryKey: queryKeys.case(caseId),
    async queryFn({ signal }) {
      const cachedAtStart = getCachedCase(queryClient, caseId);
      try {
        const received = await api.getCase(caseId, signal);
        const cached = getCachedCase(queryClient, caseId);
        const isSuperseded =
          cached && cached !== cachedAtStart && !isNewerCase(received, cached);
        return isSuperseded ? cached : received;
      } catch (error) {
        // A malformed link yields `invalid_request`.
        if (hasErrorCode(error, 'not_found', 'invalid_request')) {
          return null;
        }
        throw error;
      }
    },
  };
}

/** Reads the case with a new request. On failure the cached case stays. */
export async function reloadCase(
  context: SyncContext,
  caseId: string,
): Promise<void> {
  const options = getCaseQueryOptions(context, caseId);
  await context.queryClient.cancelQueries({ queryKey: options.queryKey });
  await context.queryClient.query({ ...options, staleTime: 0 }).catch(noop);
}
