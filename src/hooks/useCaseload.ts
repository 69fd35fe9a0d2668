import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useUserSession } from '../context/UserSessionContext';
import { selectOutboxItemsByCaseId } from '../store/selectors';
import { getCaseloadQueryOptions, isInCaseload } from '../sync/cache/caseload';
import { refreshCache } from '../sync/cache/refreshCache';
import { applyPendingWrites } from '../sync/pendingOverlay';
import type { CaseView } from '../types/outbox';
import { useAppSelector } from './storeHooks';
import { useCachedCases } from './useCachedCases';
import { useQueryView, type QueryView } from './useQueryView';
import { useStageRules } from './useStageRules';

export type Caseload = QueryView<CaseView[]> & {
  /** True only if every case and the stage rules are on disk. */
  isSavedForOffline: boolean;
};

/**
 * Returns the user's open cases, unsorted, with unsent writes applied. A case
 * whose closure or reassignment is unsent stays until that is acknowledged.
 */
export function useCaseload(): Caseload {
  const session = useUserSession();
  const {
    data: pages,
    dataUpdatedAt,
    isError,
    isFetching,
  } = useQuery(getCaseloadQueryOptions(session));
  const stageRules = useStageRules();
  const cachedCases = useCachedCases();
  const itemsByCaseId = useAppSelector(selectOutboxItemsByCaseId);
  const isCacheSaved = useAppSelector(state => state.sync.isCacheSaved);

  const cases = useMemo(
    () =>
      cachedCases.flatMap(serverCase => {
        const caseView = applyPendingWrites(
          serverCase,
          itemsByCaseId.get(serverCase.id),
        );
        return isInCaseload(serverCase, session.userId) ||
          isInCaseload(caseView, session.userId)
          ? [caseView]
          : [];
      }),
    [cachedCases, itemsByCaseId, session.userId],
  );
  const refetch = useCallback(() => refreshCache(session), [session]);

  // The first page is shown while later pages load.
  const view = useQueryView(
    { isError, isFetching, dataUpdatedAt, refetch },
    pages || cases.length > 0 ? cases : undefined,
  );
  const isSavedForOffline =
    pages !== undefined && stageRules.status === 'ready' && isCacheSaved;
  return useMemo(
    () => ({ ...view, isSavedForOffline }),
    [view, isSavedForOffline],
  );
}
