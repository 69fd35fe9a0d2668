import type { RelativePath } from '../../../services/files';
import {
  getDocumentDirectory,
  getUnsentDirectory,
} from '../../../sync/files/filePaths';
import type { SyncContext } from '../../../sync/syncContext';

export const STORAGE_FIELDS = [
  'caseBytes',
  'documentBytes',
  'unsentBytes',
  'freeBytes',
] as const;

export type StorageUsage = Record<(typeof STORAGE_FIELDS)[number], number>;

export async function measureStorageUsage({
  services: { device, files, storage },
  userId,
}: SyncContext): Promise<StorageUsage> {
  async function measureDirectory(directory: RelativePath): Promise<number> {
    const storedFiles = await files.listFiles(directory);
    return storedFiles.reduce((sum, file) => sum + file.sizeBytes, 0);
  }

  const entries = await storage.multiGet(await storage.getAllKeys());
  return {
    // An estimate: one byte for each character of JSON.
    caseBytes: entries.reduce(
      (sum, [, value]) => sum + (value?.length ?? 0),
      0,
    ),
    documentBytes: await measureDirectory(getDocumentDirectory(userId)),
    unsentBytes: await measureDirectory(getUnsentDirectory(userId)),
    freeBytes: await device.getFreeDiskBytes(),
  };
}
