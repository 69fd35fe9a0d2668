import type { Services } from '../services';
import { createCacheStorage } from '../sync/cache/cacheStorage';
import { queryKeys } from '../sync/cache/queryKeys';
import { getDocumentDirectory } from '../sync/files/filePaths';
import type { SyncContext } from '../sync/syncContext';

/** Deletes what the server can send again, and keeps unsent work. */
export async function deleteCachedData(
  { storage, files }: Services,
  userId: string,
): Promise<void> {
  await Promise.all([
    createCacheStorage(storage, userId).deleteAllEntries(),
    files.deletePath(getDocumentDirectory(userId)),
  ]);
}

/** Like `deleteCachedData`, for a running session, whose cases stay in memory. */
export async function evictCachedData({
  persister,
  services,
  userId,
  queryClient,
}: SyncContext): Promise<void> {
  await Promise.allSettled([
    persister.evictQueries(),
    services.files.deletePath(getDocumentDirectory(userId)),
  ]);
  queryClient.invalidateQueries({ queryKey: queryKeys.storedDocuments });
}
