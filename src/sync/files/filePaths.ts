import type { RelativePath } from '../../services/files';

const EXTENSION_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

interface FileIdentity {
  id: string;
  mimeType: string;
}

/** Files are named by id, so a user's file name never reaches a path. */
function getStoredName({ id, mimeType }: FileIdentity): string {
  return `${id}.${EXTENSION_BY_MIME_TYPE[mimeType] ?? 'bin'}`;
}

/** Holds the files of drafts and outbox items. */
export function getUnsentDirectory(userId: string): RelativePath {
  return `${userId}/unsent`;
}

/** Holds copies of files that the server has. */
export function getDocumentDirectory(userId: string): RelativePath {
  return `${userId}/documents`;
}

export function getUnsentFilePath(
  userId: string,
  file: FileIdentity,
): RelativePath {
  return `${getUnsentDirectory(userId)}/${getStoredName(file)}`;
}

export function getDocumentFilePath(
  userId: string,
  file: FileIdentity,
): RelativePath {
  return `${getDocumentDirectory(userId)}/${getStoredName(file)}`;
}

/** A file keeps its stored name from draft to document, and so keeps its thumbnail. */
export function getThumbnailPath(
  userId: string,
  filePath: RelativePath,
): RelativePath {
  return `${getDocumentDirectory(userId)}/thumbnail-${filePath.split('/').at(-1)}`;
}
