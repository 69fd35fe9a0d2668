import type { PickedFile } from '../../services/media';
import { draftSaved } from '../../store/draftsSlice';
import {
  importAdded,
  importUpdated,
  type FileImport,
  type ImportFailure,
} from '../../store/importsSlice';
import type { SyncContext } from '../syncContext';
import { listCaseFileNames } from './caseFileNames';
import { isDiskFull } from './diskSpace';
import { createSequentialName, normalizeFileName } from './fileNames';
import { RejectedFileError, storePickedFile } from './storePickedFile';

export function findImport(
  { store }: SyncContext,
  id: string,
): FileImport | undefined {
  return store.getState().imports.items.find(item => item.id === id);
}

export async function classifyImportError(
  { services, reportError }: SyncContext,
  error: unknown,
  defaultFailure: ImportFailure,
): Promise<ImportFailure> {
  if (error instanceof RejectedFileError) {
    return error.failure;
  }
  reportError(error);
  return (await isDiskFull(services)) ? 'storage_full' : defaultFailure;
}

async function createDraft(
  context: SyncContext,
  id: string,
  source: PickedFile,
): Promise<void> {
  const { services, store, userId, reportError } = context;
  const content = await storePickedFile(context, id, source);
  // During a resize the user can change the category, or sign out.
  const fileImport = findImport(context, id);
  if (!fileImport) {
    return services.files.deletePath(content.localFilePath);
  }
  const { caseId, category, capturedAt } = fileImport;
  const fileName = source.fileName
    ? normalizeFileName(source.fileName, content.mimeType)
    : createSequentialName(
        { category, mimeType: content.mimeType },
        listCaseFileNames(context, caseId),
      );
  store.dispatch(
    draftSaved({
      kind: 'upload',
      id,
      userId,
      caseId,
      category,
      capturedAt,
      fileName,
      ...content,
    }),
  );
  try {
    await store.flushState();
  } catch (error) {
    reportError(error);
    store.dispatch(importAdded({ ...fileImport, failure: 'not_persisted' }));
  }
}

/**
 * Replaces import `id` with a draft, or records its failure. `source` is deleted
 * last, so that the import can run again if the process ends during it.
 */
export async function runImport(
  context: SyncContext,
  id: string,
  source: PickedFile,
): Promise<void> {
  const { services, signal, store, reportError } = context;
  if (signal.aborted && findImport(context, id)) {
    // The session has expired. The user's next one resumes the import.
    return;
  }
  try {
    await createDraft(context, id, source);
  } catch (error) {
    const failure = await classifyImportError(context, error, 'unreadable');
    store.dispatch(importUpdated({ id, failure }));
  }
  await services.files.deleteTemporaryFile(source.uri).catch(reportError);
}
