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

/** Some document providers report no type, a generic one or a nonstandard one, such as `image/jpg`. */
function getAcceptedMimeType({ fileName, mimeType }: PickedFile): string {
  const acceptedType =
    ACCEPTED_MIME_TYPES.find(type => type === mimeType) ??
    inferMimeType(fileName ?? '');
  if (!acceptedType) {
    throw new RejectedFileError('unsupported_type');
  }
  return acceptedType;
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

/** Checks `file`, resizes it if it is an image, and stores it under `id`. A PDF is moved; an image stays at `file.uri`. */
export async function storePickedFile(
  context: SyncContext,
  id: string,
  file: PickedFile,
): Promise<StoredContent> {
  const { files, imageResizer } = context.services;
  const mimeType = getAcceptedMimeType(file);
  if (mimeType === PDF_MIME_TYPE) {
    return moveIntoStore(context, file.uri, { id, mimeType });
  }
  if (file.sizeBytes === 0) {
    throw new RejectedFileError('empty');
  }
  const { uri } = await imageResizer.resizeImage(file.uri, RESIZE_OPTIONS);
  try {
    return await moveIntoStore(context, uri, { id, mimeType: JPEG_MIME_TYPE });
  } finally {
    await files.deleteTemporaryFile(uri).catch(context.reportError);
  }
}
