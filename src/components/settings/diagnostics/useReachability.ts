import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../../context/RuntimeContext';
import { useIsOnline } from '../../../hooks/storeHooks';
import type { Runtime } from '../../../runtime/createRuntime';
import { MEMORY_ONLY } from '../../../sync/cache/queryPersister';
import { getErrorCode } from '../../../sync/outbox/failurePolicy';

export interface Reachability {
  status: 'checking' | 'reachable' | 'unreachable' | 'offline';
  latencyMs?: number;
  errorCode?: string;
}

async function probeServer({
  publicApi,
  services: { clock },
}: Runtime): Promise<Reachability> {
  const sentAt = clock.getTime();
  try {
    await publicApi.getAppRelease();
    return { status: 'reachable', latencyMs: clock.getTime() - sentAt };
  } catch (error) {
    return { status: 'unreachable', errorCode: getErrorCode(error) };
  }
}

export function useReachability(): Reachability {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const { data, isFetching } = useQuery({
    queryKey: ['reachability'],
    queryFn: () => probeServer(runtime),
    staleTime: 0,
    meta: MEMORY_ONLY,
  });

  if (!isOnline) {
    return { status: 'offline' };
  }
  return data && !isFetching ? data : { status: 'checking' };
}
