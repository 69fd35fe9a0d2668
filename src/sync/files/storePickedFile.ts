import type { PickedFile, ResizeOptions } from '../../services/media';
import type { ImportFailure } from '../../store/importsSlice';
import type { UploadDraft } from '../../types/drafts';
import type { SyncContext } from '../syncContext';
import {
  inferMimeType,
  JPEG_MIME_TYPE,
  MIME_TYPE_BY_EXTENSION,
  PDF_MIME_TYPE,
} from './fileNames';
import { getUnsentFilePath } from './filePaths';

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const RESIZE_OPTIONS: ResizeOptions = { maxLongEdgePx: 2048, jpegQuality: 0.8 };
const ACCEPTED_MIME_TYPES = Object.values(MIME_TYPE_BY_EXTENSION);

type StoredContent = Pick<
  UploadDraft,
  'localFilePath' | 'mimeType' | 'sizeBytes'
>;

export class RejectedFileError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure) {
    super(`File was rejected with failure ${failure}`);
    this.failure = failure;
  }
}

/** Some document providers report no type, or only the generic one. */
function getAcceptedMimeType({ fileName, mimeType }: PickedFile): string {
  const sourceType =
    mimeType && mimeType !== 'application/octet-stream'
      ? mimeType
      : inferMimeType(fileName ?? '');
  if (!sourceType || !ACCEPTED_MIME_TYPES.includes(sourceType)) {
    throw new RejectedFileError('unsupported_type');
  }
  return sourceType;
}

/** Measures the stored file, because the size that a picker reports can be missing or wrong. */
async function moveIntoStore(
  { services: { files }, userId }: SyncContext,
  temporaryUri: string,
  file: Pick<UploadDraft, 'id' | 'mimeType'>,
): Promise<StoredContent> {
  const { path, sizeBytes } = await files.importFile(
    temporaryUri,
    getUnsentFilePath(userId, file),
  );
  if (sizeBytes === 0 || sizeBytes > MAX_FILE_BYTES) {
    await files.deletePath(path);
    throw new RejectedFileError(sizeBytes === 0 ? 'empty' : 'too_large');
  }
  return { localFilePath: path, mimeType: file.mimeType, sizeBytes };
}

/** Checks `file`, resizes it if it is an image, and stores it under `id`. No temporary file remains. */
export async function storePickedFile(
  context: SyncContext,
  id: string,
  file: PickedFile,
): Promise<StoredContent> {
  const { files, imageResizer } = context.services;
  const temporaryUris = [file.uri];
  try {
    const mimeType = getAcceptedMimeType(file);
    if (mimeType === PDF_MIME_TYPE) {
      return await moveIntoStore(context, file.uri, { id, mimeType });
    }
    if (file.sizeBytes === 0) {
      throw new RejectedFileError('empty');
    }
    const { uri } = await imageResizer.resizeImage(file.uri, RESIZE_OPTIONS);
    temporaryUris.push(uri);
    return await moveIntoStore(context, uri, { id, mimeType: JPEG_MIME_TYPE });
  } finally {
    await Promise.allSettled(
      temporaryUris.map(uri => files.deleteTemporaryFile(uri)),
    );
  }
}
