/**
 * A path relative to the app's private file directory, such as
 * `<userId>/unsent/<uuid>.jpg`. Absolute paths are never stored, because the
 * directory moves when iOS updates the app.
 */
export type RelativePath = string;

export interface StoredFile {
  path: RelativePath;
  sizeBytes: number;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

export interface NamedFile {
  path: RelativePath;
  /** The name that the user sees. */
  fileName: string;
  mimeType: string;
}

/** Methods that write create missing parent directories and replace an existing file. */
export interface FileStore {
  /** Moves a temporary file (from a picker or the resizer) into the store. */
  importFile(temporaryUri: string, path: RelativePath): Promise<StoredFile>;
  /** Deletes a temporary file (from a picker, the camera or the resizer) if it exists. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  moveFile(sourcePath: RelativePath, targetPath: RelativePath): Promise<void>;
  hasFile(path: RelativePath): Promise<boolean>;
  /** Lists the files directly in `directory`; none if it is missing. */
  listFiles(directory: RelativePath): Promise<StoredFile[]>;
  /** Deletes a file or a directory tree if it exists. */
  deletePath(path: RelativePath): Promise<void>;
  /** Returns a URI that `Image` can load. */
  getUri(path: RelativePath): string;
  /** Rejects if no app can open the file. */
  openInViewer(file: NamedFile): Promise<void>;
  shareFile(file: NamedFile): Promise<void>;
}
