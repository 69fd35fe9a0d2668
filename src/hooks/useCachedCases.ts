import {
  notifyManager,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../services/subscription';
import { isCaseQuery, listCachedCases } from '../sync/cache/caseCache';
import type { CaseDetail } from '../types/api';

interface CaseStore {
  subscribe(listener: () => void): Unsubscribe;
  getSnapshot(): CaseDetail[];
}

function createCaseStore(queryClient: QueryClient): CaseStore {
  let snapshot: CaseDetail[] | undefined;
  return {
    subscribe(listener) {
      // A case may have changed between the first render and this subscription.
      snapshot = undefined;
      return queryClient.getQueryCache().subscribe(event => {
        const hasDataChanged =
          event.type === 'removed' ||
          (event.type === 'updated' && event.action.type === 'success');
        if (hasDataChanged && isCaseQuery(event.query)) {
          snapshot = undefined;
          notifyManager.schedule(listener);
        }
      });
    },
    getSnapshot: () => (snapshot ??= listCachedCases(queryClient)),
  };
}

/** Returns every cached case through one subscription; `useQueries` would need an observer for each. */
export function useCachedCases(): CaseDetail[] {
  const queryClient = useQueryClient();
  const { subscribe, getSnapshot } = useMemo(
    () => createCaseStore(queryClient),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
