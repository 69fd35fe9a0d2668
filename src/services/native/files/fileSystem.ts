import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  touch,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { RelativePath } from '../../files';

export function getStoredPath(path: RelativePath): string {
  return `${DocumentDirectoryPath}/users/${path}`;
}

/**
 * Returns the directory for the partial downloads and exported copies of `path`.
 * Its tree mirrors the store's, so that deleting a stored path can delete them too.
 */
export function getScratchDirectory(path: RelativePath): string {
  return `${CachesDirectoryPath}/users/${path}`;
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

/** Creates the parent directory and deletes an existing file, which iOS refuses to overwrite. */
export async function prepareTarget(absolutePath: string): Promise<void> {
  const parentDirectory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await mkdir(parentDirectory, { NSURLIsExcludedFromBackupKey: true });
  await deleteIfExists(absolutePath);
}

export async function assertFileExists(absolutePath: string): Promise<void> {
  if (!(await exists(absolutePath))) {
    throw new Error(`No file exists at ${absolutePath}`);
  }
}

export async function moveIntoStore(
  absolutePath: string,
  targetPath: RelativePath,
): Promise<void> {
  // Without this check, repeating a move would delete the file that it moved.
  await assertFileExists(absolutePath);
  await prepareTarget(getStoredPath(targetPath));
  await moveFile(absolutePath, getStoredPath(targetPath));
  // A move keeps the modification time, by which stored files expire.
  await touch(getStoredPath(targetPath), new Date());
}
