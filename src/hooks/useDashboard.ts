import { useQuery } from '@tanstack/react-query';
import { useUserSession } from '../context/UserSessionContext';
import { queryKeys } from '../sync/cache/queryKeys';
import type { Dashboard } from '../types/api';
import { useQueryView, type QueryView } from './useQueryView';

export function useDashboard(): QueryView<Dashboard> {
  const { api } = useUserSession();
  const query = useQuery({
    queryKey: queryKeys.dashboard,
    queryFn: () => api.getDashboard(),
  });
  return useQueryView(query, query.data);
}
