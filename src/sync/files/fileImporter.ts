import { v4 as createUuid } from 'uuid';
import type { PickedFile } from '../../services/media';
import {
  importCompleted,
  importQueued,
  importUpdated,
  type FileImport,
  type ImportFailure,
} from '../../store/importsSlice';
import type { UploadDraft } from '../../types/drafts';
import type { Drafts } from '../drafts';
import { getServerTime } from '../serverTime';
import type { SyncContext } from '../syncContext';
import { listCaseFileNames } from './caseFileNames';
import { isDiskFull } from './diskSpace';
import {
  createSequentialName,
  JPEG_MIME_TYPE,
  normalizeFileName,
} from './fileNames';
import { RejectedFileError, storePickedFile } from './storePickedFile';

/** Identifies the drafts that are reviewed and submitted together. */
export type BatchKey = Pick<UploadDraft, 'caseId' | 'category'>;

/** Both methods resolve to whether the draft is on disk. The store records the reason for a failure. */
export interface FileImporter {
  importFile(batchKey: BatchKey, file: PickedFile): Promise<boolean>;
  /** Takes the pending URI, so that the photo is listed from the moment the shutter is pressed. */
  importCapture(batchKey: BatchKey, capture: Promise<string>): Promise<boolean>;
  waitUntilIdle(): Promise<unknown>;
}

/** Turns files into upload drafts one at a time, so that only one photo is decoded in memory. */
export function createFileImporter(
  context: SyncContext,
  drafts: Drafts,
): FileImporter {
  const { services, store, userId, reportError } = context;
  let lastImport = Promise.resolve(true);

  async function createDraft(
    queuedImport: FileImport,
    file: PickedFile,
  ): Promise<UploadDraft> {
    const { id, caseId, capturedAt } = queuedImport;
    const content = await storePickedFile(context, id, file);
    // The user can change the category while the file is being resized.
    const { category } =
      store.getState().imports.items.find(item => item.id === id) ??
      queuedImport;
    const fileName = file.fileName
      ? normalizeFileName(file.fileName, content.mimeType)
      : createSequentialName(
          { category, mimeType: content.mimeType },
          listCaseFileNames(context, caseId),
        );
    return {
      kind: 'upload',
      id,
      caseId,
      category,
      capturedAt,
      fileName,
      ...content,
    };
  }

  async function saveDraft(draft: UploadDraft): Promise<ImportFailure | null> {
    if (store.getState().session.profile?.id !== userId) {
      // Sign-out has already deleted the user's other files.
      await services.files.deletePath(draft.localFilePath);
      return null;
    }
    try {
      await drafts.saveDraft(draft);
      return null;
    } catch (error) {
      reportError(error);
      return 'not_persisted';
    }
  }

  async function classifyError(
    error: unknown,
    defaultFailure: ImportFailure,
  ): Promise<ImportFailure> {
    if (error instanceof RejectedFileError) {
      return error.failure;
    }
    reportError(error);
    return (await isDiskFull(services)) ? 'storage_full' : defaultFailure;
  }

  function runImport(
    queuedImport: FileImport,
    source: PromiseSettledResult<PickedFile>,
  ): Promise<ImportFailure | null> {
    return source.status === 'rejected'
      ? classifyError(source.reason, 'capture_failed')
      : createDraft(queuedImport, source.value)
          .then(saveDraft)
          .catch(error => classifyError(error, 'unreadable'));
  }

  function enqueueImport(
    { caseId, category }: BatchKey,
    fileName: string | null,
    pendingFile: Promise<PickedFile>,
  ): Promise<boolean> {
    const id = createUuid();
    const capturedAt = new Date(getServerTime(context)).toISOString();
    const queuedImport = {
      id,
      caseId,
      category,
      fileName,
      capturedAt,
      failure: null,
    };
    store.dispatch(importQueued(queuedImport));
    lastImport = Promise.allSettled([pendingFile, lastImport]).then(
      async ([source]) => {
        const failure = await runImport(queuedImport, source);
        store.dispatch(
          failure ? importUpdated({ id, failure }) : importCompleted(id),
        );
        return !failure;
      },
    );
    return lastImport;
  }

  return {
    importFile: (batchKey, file) =>
      enqueueImport(batchKey, file.fileName, Promise.resolve(file)),
    importCapture: (batchKey, capture) =>
      enqueueImport(batchKey, null, capture.then(describeCapture)),
    waitUntilIdle: () => lastImport,
  };
}

function describeCapture(uri: string): PickedFile {
  return { uri, fileName: null, mimeType: JPEG_MIME_TYPE, sizeBytes: null };
}
