import type { RelativePath } from '../../services/files';
import { selectDrafts, selectOutboxItems } from '../../store/selectors';
import type { OutboxItem } from '../../types/outbox';
import { CACHE_RETENTION_MS } from '../cache/cacheExpiry';
import { queryKeys } from '../cache/queryKeys';
import type { SyncContext } from '../syncContext';
import {
  getDocumentDirectory,
  getDocumentFilePath,
  getThumbnailPath,
  getUnsentDirectory,
} from './filePaths';

/** Keeps an acknowledged upload as the offline copy of its document, which has the item's id. */
export async function keepUploadedFile(
  { services, userId, queryClient }: SyncContext,
  item: Extract<OutboxItem, { kind: 'upload' }>,
): Promise<void> {
  await services.files.moveFile(
    item.localFilePath,
    getDocumentFilePath(userId, {
      id: item.id,
      mimeType: item.payload.mimeType,
    }),
  );
  await queryClient.invalidateQueries({ queryKey: queryKeys.storedDocuments });
}

/** Waits until the removal of a draft or item is on disk, then deletes its file and thumbnail, if it has any. */
export async function deleteUnsentFile(
  { services, store, userId, reportError }: SyncContext,
  path: RelativePath | null,
): Promise<void> {
  try {
    await store.flushState();
    if (path) {
      await services.files.deletePath(path);
      await services.files.deletePath(getThumbnailPath(userId, path));
    }
  } catch (error) {
    reportError(error);
  }
}

/** Deletes the files older than the retention period, except those of drafts and outbox items. */
export async function deleteExpiredFiles({
  services,
  signal,
  store,
  userId,
  queryClient,
}: SyncContext): Promise<void> {
  const { files, clock } = services;
  const storedFiles = [
    ...(await files.listFiles(getDocumentDirectory(userId))),
    ...(await files.listFiles(getUnsentDirectory(userId))),
  ];
  if (signal.aborted) {
    // The selectors below may now return another user's work.
    return;
  }
  const unsentWork = [
    ...selectOutboxItems(store.getState()),
    ...selectDrafts(store.getState()),
  ];
  const retainedPaths = new Set(
    unsentWork.flatMap(work =>
      work.kind === 'upload' ? [work.localFilePath] : [],
    ),
  );
  const cutoff = clock.getTime() - CACHE_RETENTION_MS;

  const expiredFiles = storedFiles.filter(
    file => file.modifiedAt < cutoff && !retainedPaths.has(file.path),
  );
  await Promise.all(expiredFiles.map(file => files.deletePath(file.path)));
  await queryClient.invalidateQueries({ queryKey: queryKeys.storedDocuments });
}
