import { DEFAULT_FILTERS } from '../../cases/list/caseFilters';
import { useTeamCases, type TeamCases } from '../list/useTeamCases';
import type { QueueScope } from './useQueueFilters';

export type ScopeLists = Record<QueueScope, TeamCases>;

/** Loads each scope's unfiltered list, which gives its count and saves its first page for offline use. */
export function useScopeLists(): ScopeLists {
  const { sort } = DEFAULT_FILTERS;
  return {
    unassigned: useTeamCases({ scope: 'unassigned', sort }),
    team: useTeamCases({ scope: 'team', sort }),
  };
}
