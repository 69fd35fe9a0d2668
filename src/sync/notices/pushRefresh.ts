import { queryKeys } from '../cache/queryKeys';
import { invalidateAggregates } from '../cache/refreshCache';
import type { SyncContext } from '../syncContext';
import { refreshNotices } from './noticeCache';

const MIN_INTERVAL_MS = 3_000;

/**
 * Returns a function that refreshes what a push about `caseId` made stale. The
 * first call runs at once; the calls of a burst share one refresh per interval.
 */
export function createPushRefresh({
  queryClient,
  services,
}: SyncContext): (caseId: string) => void {
  const staleCaseIds = new Set<string>();
  let isThrottled = false;

  async function refreshStaleData(): Promise<void> {
    isThrottled = staleCaseIds.size > 0;
    if (!isThrottled) {
      return;
    }
    const staleKeys = [
      queryKeys.caseload,
      ...[...staleCaseIds].map(queryKeys.case),
    ];
    staleCaseIds.clear();
    invalidateAggregates(queryClient);
    await Promise.all([
      refreshNotices(queryClient),
      ...staleKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })),
    ]);
    services.clock.startTimer(MIN_INTERVAL_MS, refreshStaleData);
  }

  return caseId => {
    staleCaseIds.add(caseId);
    if (!isThrottled) {
      refreshStaleData();
    }
  };
}
