import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useUserSession } from '../context/UserSessionContext';
import { selectOutboxItemsByCaseId } from '../store/selectors';
import { queryKeys } from '../sync/cache/queryKeys';
import { MEMORY_ONLY } from '../sync/cache/queryPersister';
import { applyPendingWrites } from '../sync/pendingOverlay';
import type { CaseListParams } from '../types/api';
import type { CaseView } from '../types/outbox';
import { useAppSelector } from './storeHooks';
import { useQueryView, type QueryView } from './useQueryView';

/** Each typed prefix is a query of its own, so searches are neither stored nor kept for long. */
const SEARCH_OPTIONS = { meta: MEMORY_ONLY, gcTime: 60_000 };

interface CaseListOptions {
  enabled?: boolean;
  /** Shows the rows of the previous `params` until the new ones load. */
  keepsPreviousRows?: boolean;
}

export type CaseListResult = QueryView<CaseView[]> & {
  totalCount: number | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isPlaceholderData: boolean;
  fetchNextPage(): Promise<{ isError: boolean }>;
  /** Does nothing at the end of the list or during a fetch. */
  loadNextPage(): void;
};

/** Returns a list that the server filters, sorts and pages, with unsent writes applied to its rows. */
export function useCaseList(
  params: CaseListParams,
  { enabled = true, keepsPreviousRows = false }: CaseListOptions = {},
): CaseListResult {
  const { api } = useUserSession();
  const itemsByCaseId = useAppSelector(selectOutboxItemsByCaseId);
  const query = useInfiniteQuery({
    queryKey: queryKeys.caseList(params),
    queryFn: ({ pageParam, signal }) =>
      api.listCases({ ...params, cursor: pageParam ?? undefined }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    enabled,
    placeholderData: keepsPreviousRows ? keepPreviousData : undefined,
    ...(params.search ? SEARCH_OPTIONS : {}),
  });
  const { data, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    query;

  const cases = useMemo(() => {
    if (!data) {
      return undefined;
    }
    // A case whose sort value changes between two requests can be on both pages.
    const rowsById = new Map(
      data.pages.flatMap(page => page.items).map(row => [row.id, row]),
    );
    return [...rowsById.values()].map(row =>
      applyPendingWrites(row, itemsByCaseId.get(row.id)),
    );
  }, [data, itemsByCaseId]);

  return {
    ...useQueryView(query, cases),
    totalCount: data?.pages[0]?.totalCount,
    hasNextPage,
    isFetchingNextPage,
    isPlaceholderData: query.isPlaceholderData,
    fetchNextPage,
    loadNextPage() {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
  };
}
