import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { StageRule, TeamMember } from '../../types/api';
import { canViewTeam } from '../../utils/roles';
import type { SyncContext } from '../syncContext';
import { getCaseloadQueryOptions } from './caseload';
import { queryKeys } from './queryKeys';

export function getStageRulesQueryOptions({
  api,
}: SyncContext): UseQueryOptions<StageRule[]> {
  return {
    queryKey: queryKeys.stageRules,
    queryFn: async () => (await api.listStageRules()).items,
  };
}

export function getTeamQueryOptions({
  api,
}: SyncContext): UseQueryOptions<TeamMember[]> {
  return {
    queryKey: queryKeys.team,
    queryFn: async () => (await api.listTeamMembers()).items,
  };
}

/** Reads again what is on screen, and everything that offline work needs. */
export async function refreshCache(context: SyncContext): Promise<void> {
  const { queryClient, store } = context;
  const role = store.getState().session.profile?.role;
  await Promise.allSettled([
    queryClient.refetchQueries({ type: 'active' }),
    queryClient.query({ ...getCaseloadQueryOptions(context), staleTime: 0 }),
    queryClient.query({ ...getStageRulesQueryOptions(context), staleTime: 0 }),
    role &&
      canViewTeam(role) &&
      queryClient.query({ ...getTeamQueryOptions(context), staleTime: 0 }),
  ]);
}

/** Marks as stale the lists and counts that a stage, status or owner change affects. */
export function invalidateAggregates(queryClient: QueryClient): void {
  for (const queryKey of [
    queryKeys.caseLists,
    queryKeys.team,
    queryKeys.dashboard,
  ]) {
    // Invalidation alone does not restart a first load, whose response may predate the change.
    queryClient.cancelQueries({ queryKey, type: 'active' });
    queryClient.invalidateQueries({ queryKey });
  }
}
