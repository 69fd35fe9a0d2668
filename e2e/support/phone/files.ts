import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type {
  FileStore,
  NamedFile,
  RelativePath,
  StoredFile,
} from '../../../src/services/files';

interface ExportedFile extends NamedFile {
  buffer: Buffer;
}

export interface TestFileStore extends FileStore {
  viewedFiles: ExportedFile[];
  sharedFiles: ExportedFile[];
  /** Returns the absolute path of `path`, after creating its parent directory. */
  prepareTarget(path: RelativePath): string;
  /** Returns the URI of a new temporary file. */
  writeTemporaryFile(buffer: Buffer, extension: string): string;
  listStoredPaths(): RelativePath[];
  listTemporaryPaths(): string[];
  clearTemporaryFiles(): void;
  /** Changes the absolute path of every stored file, as an iOS update does. */
  moveBaseDirectory(): void;
  deleteAllFiles(): void;
}

function deleteTree(absolutePath: string): void {
  fs.rmSync(absolutePath, { recursive: true, force: true });
}

function createParentDirectory(absolutePath: string): string {
  fs.mkdirSync(dirname(absolutePath), { recursive: true });
  return absolutePath;
}

function listPaths(
  directory: string,
  options: { recursive: boolean },
): string[] {
  if (!fs.existsSync(directory)) {
    return [];
  }
  return fs
    .readdirSync(directory, { ...options, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => relative(directory, join(entry.parentPath, entry.name)));
}

/** Uses synchronous calls, so that no operation is in flight when the app process is killed. */
export function createTestFileStore(): TestFileStore {
  const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'placard-phone-'));
  const temporaryDirectory = join(rootDirectory, 'temporary');
  const viewedFiles: ExportedFile[] = [];
  const sharedFiles: ExportedFile[] = [];
  let baseDirectory = join(rootDirectory, randomUUID());

  function resolvePath(path: RelativePath): string {
    return join(baseDirectory, path);
  }

  function prepareTarget(path: RelativePath): string {
    return createParentDirectory(resolvePath(path));
  }

  function describeFile(path: RelativePath): StoredFile {
    const { size, mtimeMs } = fs.statSync(resolvePath(path));
    return { path, sizeBytes: size, modifiedAt: mtimeMs };
  }

  function exportFile(file: NamedFile): ExportedFile {
    return { ...file, buffer: fs.readFileSync(resolvePath(file.path)) };
  }

  return {
    async importFile(temporaryUri, path) {
      fs.renameSync(fileURLToPath(temporaryUri), prepareTarget(path));
      return describeFile(path);
    },
    deleteTemporaryFile: async uri => deleteTree(fileURLToPath(uri)),
    moveFile: async (sourcePath, targetPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareTarget(targetPath)),
    hasFile: async path => fs.existsSync(resolvePath(path)),
    listFiles: async directory =>
      listPaths(resolvePath(directory), { recursive: false }).map(name =>
        describeFile(`${directory}/${name}`),
      ),
    deletePath: async path => deleteTree(resolvePath(path)),
    getUri: path => pathToFileURL(resolvePath(path)).href,
    async openInViewer(file) {
      viewedFiles.push(exportFile(file));
    },
    async shareFile(file) {
      sharedFiles.push(exportFile(file));
    },
    viewedFiles,
    sharedFiles,
    prepareTarget,
    writeTemporaryFile(buffer, extension) {
      const absolutePath = join(temporaryDirectory, randomUUID() + extension);
      fs.writeFileSync(createParentDirectory(absolutePath), buffer);
      return pathToFileURL(absolutePath).href;
    },
    listStoredPaths: () => listPaths(baseDirectory, { recursive: true }),
    listTemporaryPaths: () =>
      listPaths(temporaryDirectory, { recursive: true }),
    clearTemporaryFiles: () => deleteTree(temporaryDirectory),
    moveBaseDirectory() {
      const previousDirectory = baseDirectory;
      baseDirectory = join(rootDirectory, randomUUID());
      fs.renameSync(previousDirectory, baseDirectory);
    },
    deleteAllFiles: () => deleteTree(rootDirectory),
  };
}
