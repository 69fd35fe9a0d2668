import { createStore, del, entries, set } from 'idb-keyval';
import type {
  FileStore,
  RelativePath,
  StoredFile,
} from '../../../src/services/files';
import type { PreviewDevice } from './device';

export interface BlobFileStore extends FileStore {
  readBlob(path: RelativePath): Blob;
  writeBlob(path: RelativePath, blob: Blob): Promise<void>;
}

interface IndexedFile {
  file: File;
  objectUrl: string;
}

/** Temporary files are object URLs. */
export async function readTemporaryFile(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

/** Keeps files in IndexedDB, with an index in memory because `getUri` is synchronous. */
export async function loadFileStore({
  systemSheet,
}: PreviewDevice): Promise<BlobFileStore> {
  const store = createStore('files', 'entries');
  const filesByPath = new Map<RelativePath, IndexedFile>();

  function indexFile(path: RelativePath, file: File): void {
    filesByPath.set(path, { file, objectUrl: URL.createObjectURL(file) });
  }

  function getFile(path: RelativePath): IndexedFile {
    const indexedFile = filesByPath.get(path);
    if (!indexedFile) {
      throw new Error(`No file at path ${path}`);
    }
    return indexedFile;
  }

  function describeFile(path: RelativePath): StoredFile {
    const { size, lastModified } = getFile(path).file;
    return { path, sizeBytes: size, modifiedAt: lastModified };
  }

  async function writeBlob(path: RelativePath, blob: Blob): Promise<void> {
    const file = new File([blob], path, { type: blob.type });
    await set(path, file, store);
    indexFile(path, file);
  }

  async function deletePath(deletedPath: RelativePath): Promise<void> {
    for (const [path, { objectUrl }] of filesByPath) {
      if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
        await del(path, store);
        filesByPath.delete(path);
        URL.revokeObjectURL(objectUrl);
      }
    }
  }

  for (const [path, file] of await entries<RelativePath, File>(store)) {
    indexFile(path, file);
  }

  return {
    readBlob: path => getFile(path).file,
    writeBlob,
    deletePath,
    async importFile(temporaryUri, path) {
      await writeBlob(path, await readTemporaryFile(temporaryUri));
      URL.revokeObjectURL(temporaryUri);
      return describeFile(path);
    },
    deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
    async moveFile(sourcePath, targetPath) {
      await writeBlob(targetPath, getFile(sourcePath).file);
      await deletePath(sourcePath);
    },
    hasFile: async path => filesByPath.has(path),
    listFiles: async directory =>
      [...filesByPath.keys()]
        .filter(path => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(describeFile),
    getUri: path => filesByPath.get(path)?.objectUrl ?? '',
    openInViewer: async ({ path, fileName, mimeType }) =>
      systemSheet.setValue({
        title: fileName,
        url: getFile(path).objectUrl,
        isImage: mimeType.startsWith('image/'),
        closeLabel: 'Done',
      }),
    async shareFile({ path, fileName }) {
      const link = document.createElement('a');
      link.href = getFile(path).objectUrl;
      link.download = fileName;
      link.click();
    },
  };
}
