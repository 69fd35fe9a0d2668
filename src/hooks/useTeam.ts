import { useQuery } from '@tanstack/react-query';
import { useUserSession } from '../context/UserSessionContext';
import { getTeamQueryOptions } from '../sync/cache/refreshCache';
import type { TeamMember } from '../types/api';
import { useQueryView, type QueryView } from './useQueryView';

/** Returns the members of the user's team, least loaded first. */
export function useTeam(): QueryView<TeamMember[]> {
  const query = useQuery(getTeamQueryOptions(useUserSession()));
  return useQueryView(query, query.data);
}
