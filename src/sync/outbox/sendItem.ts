import { uploadProgressed } from '../../store/syncSlice';
import type { WriteResult } from '../../types/api';
import type { OutboxItem } from '../../types/outbox';
import { getCachedCase } from '../cache/caseCache';
import type { SyncContext } from '../syncContext';
import { MissingFileError } from './failurePolicy';
import { getSendVersion } from './writeBase';

export async function sendItem(
  { api, queryClient, services, store }: SyncContext,
  item: OutboxItem,
  signal: AbortSignal,
): Promise<WriteResult> {
  const options = { caseId: item.caseId, idempotencyKey: item.id, signal };
  const capturedAt = item.createdAt;
  const baseRowVersion = getSendVersion(
    item,
    getCachedCase(queryClient, item.caseId),
  );

  switch (item.kind) {
    case 'note':
      return api.addNote({ ...item.payload, capturedAt }, options);
    case 'stage':
      return api.changeStage(
        { ...item.payload, baseRowVersion, capturedAt },
        options,
      );
    case 'status': {
      const { status, comment } = item.payload;
      return api.changeStatus(
        { status, comment, baseRowVersion, capturedAt },
        options,
      );
    }
    case 'assign':
      return api.assignCase(
        { ownerId: item.payload.ownerId, baseRowVersion, capturedAt },
        options,
      );
    case 'upload':
      if (!(await services.files.hasFile(item.localFilePath))) {
        throw new MissingFileError(
          `No file at localFilePath ${item.localFilePath}`,
        );
      }
      return api.uploadDocument(
        {
          ...item.payload,
          localFilePath: item.localFilePath,
          capturedAt,
          onProgress: progress =>
            store.dispatch(uploadProgressed({ itemId: item.id, ...progress })),
        },
        options,
      );
  }
}
