import type { Query } from '@tanstack/react-query';
import { selectDrafts, selectOutboxItems } from '../../store/selectors';
import type { SyncContext } from '../syncContext';
import { isCaseQuery } from './caseCache';
import { listCaseloadIds } from './caseload';
import { queryKeys } from './queryKeys';

export const CACHE_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** Removes data older than the retention period, except what is on screen or needed by unsent work. */
export function removeExpiredQueries({
  queryClient,
  persister,
  services,
  store,
}: SyncContext): void {
  const cutoff = services.clock.getTime() - CACHE_RETENTION_MS;
  const isExpired = (query: Query): boolean =>
    (persister.getSavedAt(query) ?? Infinity) < cutoff && !query.isActive();
  const unsentWork = [
    ...selectOutboxItems(store.getState()),
    ...selectDrafts(store.getState()),
  ];
  const isNeededRules = (query: Query): boolean =>
    unsentWork.length > 0 && query.queryKey[0] === queryKeys.stageRules[0];

  queryClient.removeQueries({
    predicate: query =>
      !isCaseQuery(query) && isExpired(query) && !isNeededRules(query),
  });

  // A caseload refresh does not rewrite unchanged cases, so they expire with the caseload's index.
  const retainedCaseIds = new Set<unknown>([
    ...listCaseloadIds(queryClient),
    ...unsentWork.map(work => work.caseId),
  ]);
  queryClient.removeQueries({
    predicate: query =>
      isCaseQuery(query) &&
      !retainedCaseIds.has(query.queryKey[1]) &&
      isExpired(query),
  });
}
