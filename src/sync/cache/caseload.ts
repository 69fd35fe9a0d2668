import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { selectOutboxItemsByCaseId } from '../../store/selectors';
import type { Case, CaseDetail } from '../../types/api';
import type { SyncContext } from '../syncContext';
import {
  getCachedCase,
  isCaseQuery,
  isNewerCase,
  listCachedCases,
  reloadCase,
  storeCase,
} from './caseCache';
import { queryKeys } from './queryKeys';
import { STORED_LAST } from './queryPersister';

/** The caseload query holds only this index; each case is cached under its own key. */
interface CaseloadPage {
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
    // A stored ETag that is newer than a stored case would prevent its download.
    meta: STORED_LAST,
  };
}

async function fetchCaseload(
  context: SyncContext,
  signal: AbortSignal,
): Promise<CaseloadPage[]> {
  const casesAtStart = new Map(
    listCachedCases(context.queryClient).map(cached => [cached.id, cached]),
  );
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
      casesAtStart.get(cached.id) === cached,
  );
  await evictCases(context, unlistedCases);
  await context.persister.saveUnsavedQueries();
  return pages;
}

async function fetchPage(
  { api, queryClient }: SyncContext,
  cursor: string | undefined,
  casesAtStart: Map<string, CaseDetail>,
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
    if (!isSuperseded(queryClient, received, casesAtStart.get(received.id))) {
      storeCase(queryClient, received);
    }
  }
  return {
    cursor,
    etag: response.etag,
    caseIds: response.items.map(item => item.id),
    nextCursor: response.nextCursor,
  };
}

/** True if, during the refresh, another response evicted the case or stored a newer one. */
function isSuperseded(
  queryClient: QueryClient,
  received: CaseDetail,
  cachedAtStart: CaseDetail | undefined,
): boolean {
  const cached = getCachedCase(queryClient, received.id);
  return cached
    ? cached !== cachedAtStart && isNewerCase(cached, received)
    : cached === null && cachedAtStart !== undefined;
}

/** A case that is on screen or has unsent writes is read again instead, since it may still be readable. */
async function evictCases(
  context: SyncContext,
  cases: CaseDetail[],
): Promise<void> {
  const { queryClient, store } = context;
  const itemsByCaseId = selectOutboxItemsByCaseId(store.getState());
  const removableIds = new Set<unknown>(
    cases.map(({ id }) => id).filter(id => !itemsByCaseId.has(id)),
  );
  queryClient.removeQueries({
    type: 'inactive',
    predicate: query =>
      isCaseQuery(query) && removableIds.has(query.queryKey[1]),
  });
  for (const { id } of cases) {
    if (getCachedCase(queryClient, id)) {
      await reloadCase(context, id);
    }
  }
}
