import { useQuery } from '@tanstack/react-query';
import { useUserSession } from '../context/UserSessionContext';
import type { PermissionStatus } from '../services/permissions';
import { MEMORY_ONLY } from '../sync/cache/queryPersister';

interface Permission {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt. */
  requestPermission(): Promise<void>;
}

/** The status is a query, so all callers share it and it is read again on foreground. */
export function usePermission(serviceName: 'push' | 'camera'): Permission {
  const { services, reportError } = useUserSession();
  const service = services[serviceName];
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', serviceName],
    queryFn: () => service.getPermission(),
    staleTime: 0,
    meta: MEMORY_ONLY,
  });

  return {
    status,
    async requestPermission() {
      await service.requestPermission().catch(reportError);
      await refetch();
    },
  };
}
