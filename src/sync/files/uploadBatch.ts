import { createSelector } from '@reduxjs/toolkit';
import type { UserSession } from '../../runtime/userSession';
import type { RootState } from '../../store/createStore';
import { importUpdated, type FileImport } from '../../store/importsSlice';
import { selectDrafts, selectImports } from '../../store/selectors';
import type { UploadDraft } from '../../types/drafts';
import type { CaseView } from '../../types/outbox';
import { listCaseFileNames } from './caseFileNames';
import type { BatchKey } from './fileImporter';
import { createSequentialName, getSequenceNumber } from './fileNames';

/** A file that the user has added but not submitted. */
export type UnsubmittedFile = UploadDraft | FileImport;

export function isDraft(file: UnsubmittedFile): file is UploadDraft {
  return 'localFilePath' in file;
}

/** Selects a case's upload drafts, followed by the imports that will become drafts. */
export const selectUnsubmittedFiles = createSelector(
  [selectDrafts, selectImports, (_state: RootState, caseId: string) => caseId],
  (drafts, imports, caseId): UnsubmittedFile[] =>
    [
      ...drafts.filter(draft => draft.kind === 'upload'),
      ...imports.filter(item => !item.failure),
    ].filter(file => file.caseId === caseId),
);

/** Moves a batch to `category`. Names that were derived from the previous category follow it. */
export async function changeBatchCategory(
  session: UserSession,
  batchKey: BatchKey,
  category: string,
): Promise<void> {
  const { drafts, store } = session;
  const movedFiles = selectUnsubmittedFiles(
    store.getState(),
    batchKey.caseId,
  ).filter(
    file => file.category === batchKey.category && file.category !== category,
  );
  await Promise.all(
    movedFiles.map(file =>
      isDraft(file)
        ? drafts.saveDraft(recategorizeDraft(session, file, category))
        : store.dispatch(importUpdated({ id: file.id, category })),
    ),
  );
}

function recategorizeDraft(
  session: UserSession,
  draft: UploadDraft,
  category: string,
): UploadDraft {
  const hasDerivedName = getSequenceNumber(draft.fileName, draft.category) > 0;
  const fileName = hasDerivedName
    ? createSequentialName(
        { category, mimeType: draft.mimeType },
        listCaseFileNames(session, draft.caseId),
      )
    : draft.fileName;
  return { ...draft, category, fileName };
}

interface Submission {
  target: CaseView;
  category: string;
  fileIds: string[];
}

/** Waits for running imports, then queues the drafts. If it rejects, all of them remain drafts. */
export async function submitUploads(
  { importer, outbox, store }: UserSession,
  { target, category, fileIds }: Submission,
): Promise<void> {
  await importer.waitUntilIdle();
  const drafts = selectUnsubmittedFiles(store.getState(), target.id)
    .filter(isDraft)
    .filter(draft => fileIds.includes(draft.id));
  await outbox.enqueueWrites(
    drafts.map(({ fileName, mimeType, sizeBytes, ...draft }) => ({
      kind: 'upload',
      id: draft.id,
      target,
      capturedAt: draft.capturedAt,
      localFilePath: draft.localFilePath,
      payload: { category, fileName, mimeType, sizeBytes },
    })),
  );
}
