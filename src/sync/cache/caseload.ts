import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { selectOutboxItemsByCaseId } from '../../store/selectors';
import type { Case, CaseDetail } from '../../types/api';
import type { SyncContext } from '../syncContext';
import {
  getCachedCase,
  listCachedCases,
  reloadCase,
  selectNewerCase,
  storeCase,
} from './caseCache';
import { queryKeys } from './queryKeys';

/** The caseload query holds only this index; each case is cached under its own key. */
export interface CaseloadPage {
  cursor?: string;
  etag?: string;
  caseIds: string[];
  nextCursor: string | null;
}

export function isInCaseload(
  { ownerId, stage }: Case,
  userId: string,
): boolean {
  return ownerId === userId && stage !== 'Closed';
}

function getCachedPages(queryClient: QueryClient): CaseloadPage[] {
  return queryClient.getQueryData(queryKeys.caseload) ?? [];
}

export function listCaseloadIds(queryClient: QueryClient): string[] {
  return getCachedPages(queryClient).flatMap(page => page.caseIds);
}

export function getCaseloadQueryOptions(
  context: SyncContext,
): UseQueryOptions<CaseloadPage[]> {
  return {
    queryKey: queryKeys.caseload,
    queryFn: ({ signal }) => fetchCaseload(context, signal),
  };
}

async function fetchCaseload(
  context: SyncContext,
  signal: AbortSignal,
): Promise<CaseloadPage[]> {
  // A cached case that is not in this set was stored during the refresh, and may be newer than it.
  const casesAtStart = new Set(listCachedCases(context.queryClient));
  const pages: CaseloadPage[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(context, cursor, casesAtStart, signal);
    pages.push(page);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  const listedIds = new Set(pages.flatMap(page => page.caseIds));
  const unlistedCases = listCachedCases(context.queryClient).filter(
    cached =>
      isInCaseload(cached, context.userId) &&
      !listedIds.has(cached.id) &&
      casesAtStart.has(cached),
  );
  await evictCases(context, unlistedCases);
  await context.persister.saveUnsavedQueries();
  return pages;
}

async function fetchPage(
  { api, queryClient }: SyncContext,
  cursor: string | undefined,
  casesAtStart: Set<CaseDetail>,
  signal: AbortSignal,
): Promise<CaseloadPage> {
  const cachedPage = getCachedPages(queryClient).find(
    page =>
      page.cursor === cursor &&
      page.caseIds.every(caseId => getCachedCase(queryClient, caseId)),
  );
  const response = await api.getCaseload(
    { cursor, etag: cachedPage?.etag },
    signal,
  );
  if (response === null) {
    if (!cachedPage) {
      throw new Error(
        'GET /caseload returned 304 for a request without If-None-Match',
      );
    }
    return cachedPage;
  }

  for (const received of response.items) {
    const cached = getCachedCase(queryClient, received.id);
    storeCase(
      queryClient,
      cached && casesAtStart.has(cached)
        ? received
        : selectNewerCase(received, cached),
    );
  }
  return {
    cursor,
    etag: response.etag,
    caseIds: response.items.map(item => item.id),
    nextCursor: response.nextCursor,
  };
}

/** A case that is on screen or has unsent writes is read again instead, since it may still be readable. */
async function evictCases(
  context: SyncContext,
  cases: CaseDetail[],
): Promise<void> {
  const { queryClient, store } = context;
  const itemsByCaseId = selectOutboxItemsByCaseId(store.getState());
  for (const { id } of cases) {
    if (!itemsByCaseId.has(id)) {
      queryClient.removeQueries({
        queryKey: queryKeys.case(id),
        type: 'inactive',
      });
    }
    if (getCachedCase(queryClient, id)) {
      await reloadCase(context, id);
    }
  }
}
