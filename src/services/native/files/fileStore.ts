import { copyFile, exists, readDir, stat } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileStore, NamedFile } from '../../files';
import { getExportName } from './exportName';
import {
  deleteIfExists,
  getScratchDirectory,
  getStoredPath,
  moveIntoStore,
  prepareTarget,
} from './fileSystem';
import { convertPathToUri, convertUriToPath } from './fileUris';

/** Other apps show a file's name on disk, so they get a copy under the user's name. Returns its path. */
async function exportFile(file: NamedFile): Promise<string> {
  const exportPath = `${getScratchDirectory(file.path)}/${getExportName(file)}`;
  await prepareTarget(exportPath);
  await copyFile(getStoredPath(file.path), exportPath);
  return exportPath;
}

export const fileStore: FileStore = {
  async importFile(temporaryUri, path) {
    await moveIntoStore(convertUriToPath(temporaryUri), path);
    const { size, mtime } = await stat(getStoredPath(path));
    return { path, sizeBytes: size, modifiedAt: mtime.getTime() };
  },

  async deleteTemporaryFile(temporaryUri) {
    await deleteIfExists(convertUriToPath(temporaryUri));
  },

  moveFile: (sourcePath, targetPath) =>
    moveIntoStore(getStoredPath(sourcePath), targetPath),

  hasFile: path => exists(getStoredPath(path)),

  async listFiles(directory) {
    if (!(await exists(getStoredPath(directory)))) {
      return [];
    }
    const entries = await readDir(getStoredPath(directory));
    return entries
      .filter(entry => entry.isFile())
      .map(entry => ({
        path: `${directory}/${entry.name}`,
        sizeBytes: entry.size,
        modifiedAt: entry.mtime?.getTime() ?? Date.now(),
      }));
  },

  async deletePath(path) {
    await Promise.all([
      deleteIfExists(getStoredPath(path)),
      deleteIfExists(getScratchDirectory(path)),
    ]);
  },

  getUri: path => convertPathToUri(getStoredPath(path)),

  async openInViewer(file) {
    const exportPath = await exportFile(file);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.presentPreview(exportPath);
    } else {
      await BlobUtil.android.actionViewIntent(exportPath, file.mimeType);
    }
  },

  async shareFile(file) {
    await Share.open({
      url: convertPathToUri(await exportFile(file)),
      type: file.mimeType,
      failOnCancel: false,
    });
  },
};
