import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useUserSession } from '../context/UserSessionContext';
import { selectOutboxItemsByCaseId } from '../store/selectors';
import { getCaseQueryOptions, type CachedCase } from '../sync/cache/caseCache';
import { isInCaseload } from '../sync/cache/caseload';
import { queryKeys } from '../sync/cache/queryKeys';
import { addPendingEntries, applyPendingWrites } from '../sync/pendingOverlay';
import type { CaseDetailView } from '../types/outbox';
import { useAppSelector, useProfile } from './storeHooks';
import { useQueryView, type QueryView } from './useQueryView';

type CaseResult = QueryView<CaseDetailView | null> & {
  /** The case without unsent writes. */
  serverCase: CachedCase | undefined;
};

/** `data` includes unsent writes, and is null if the case is no longer available to the user. */
export function useCase(caseId: string): CaseResult {
  const session = useUserSession();
  const profile = useProfile();
  const items = useAppSelector(
    state => selectOutboxItemsByCaseId(state).get(caseId),
    shallowEqual,
  );
  const {
    data: serverCase,
    dataUpdatedAt,
    isError,
    isFetching,
    refetch,
  } = useQuery(getCaseQueryOptions(session, caseId));

  const caseView = useMemo(
    () =>
      serverCase && items
        ? {
            ...applyPendingWrites(serverCase, items),
            timeline: addPendingEntries(serverCase.timeline, items, profile),
          }
        : serverCase,
    [serverCase, items, profile],
  );

  // A caseload refresh confirms its unchanged cases without updating their queries.
  const caseloadState =
    serverCase && isInCaseload(serverCase, profile.id)
      ? session.queryClient.getQueryState(queryKeys.caseload)
      : undefined;
  const view = useQueryView(
    {
      isError,
      isFetching,
      refetch,
      dataUpdatedAt: Math.max(dataUpdatedAt, caseloadState?.dataUpdatedAt ?? 0),
    },
    caseView,
  );
  return { ...view, serverCase };
}
