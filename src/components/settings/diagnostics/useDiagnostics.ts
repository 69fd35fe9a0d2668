import { useQuery } from '@tanstack/react-query';
import { useUserSession } from '../../../context/UserSessionContext';
import { useAppSelector, useProfile } from '../../../hooks/storeHooks';
import { useCaseload } from '../../../hooks/useCaseload';
import { usePermission } from '../../../hooks/usePermission';
import type { PermissionStatus } from '../../../services/permissions';
import { selectDrafts, selectOutboxItems } from '../../../store/selectors';
import { MEMORY_ONLY } from '../../../sync/cache/queryPersister';
import type { Role } from '../../../types/api';
import type { OutboxItem } from '../../../types/outbox';
import { measureStorageUsage, type StorageUsage } from './storageUsage';
import { useReachability, type Reachability } from './useReachability';

/** The source of the shared report, so no field may expose case content. */
export interface Diagnostics {
  version: string;
  model: string;
  operatingSystem: string;
  serverUrl: string;
  userId: string;
  role: Role;
  reachability: Reachability;
  lastSyncAt: number | null;
  isSavedForOffline: boolean;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  unsentItems: Pick<OutboxItem, 'kind' | 'state' | 'attempts' | 'lastError'>[];
  draftCount: number;
  storage: StorageUsage | undefined;
  permissions: Record<'push' | 'camera', PermissionStatus | undefined>;
}

export function useDiagnostics(): Diagnostics {
  const session = useUserSession();
  const { device, serverUrl } = session.services;
  const { role } = useProfile();
  const reachability = useReachability();
  const { updatedAt, isSavedForOffline } = useCaseload();
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);
  const unsentItems = useAppSelector(selectOutboxItems);
  const drafts = useAppSelector(selectDrafts);
  const pushPermission = usePermission('push');
  const cameraPermission = usePermission('camera');
  const { data: storage } = useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => measureStorageUsage(session),
    staleTime: 0,
    meta: MEMORY_ONLY,
  });

  return {
    version: `${device.appVersion} (${device.buildNumber})`,
    model: device.model,
    operatingSystem: device.operatingSystem,
    serverUrl,
    userId: session.userId,
    role,
    reachability,
    lastSyncAt: updatedAt,
    isSavedForOffline,
    clockOffsetMs,
    unsentItems,
    draftCount: drafts.length,
    storage,
    permissions: {
      push: pushPermission.status,
      camera: cameraPermission.status,
    },
  };
}
