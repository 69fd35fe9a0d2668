import type { RelativePath } from '../../../services/files';
import type { FileImport } from '../../../store/importsSlice';
import { isDraft, type UnsubmittedFile } from '../../../sync/files/uploadBatch';
import type { CaseDocument } from '../../../types/api';
import type { UploadDraft } from '../../../types/drafts';
import type { CaseDetailView } from '../../../types/outbox';
import {
  getDraftFile,
  getItemFile,
  listUploadItems,
  type LocalFile,
  type UploadItem,
} from '../caseFiles';

/** A file at one of the four steps between the picker and the server. It keeps its `id` throughout. */
export type UploadRow = { id: string } & (
  | { kind: 'import'; fileImport: FileImport }
  | { kind: 'draft'; file: LocalFile; draft: UploadDraft }
  | { kind: 'item'; file: LocalFile; item: UploadItem }
  | { kind: 'sent'; file: LocalFile; document: CaseDocument }
);

export function createUnsubmittedRow(file: UnsubmittedFile): UploadRow {
  return isDraft(file)
    ? { kind: 'draft', id: file.id, file: getDraftFile(file), draft: file }
    : { kind: 'import', id: file.id, fileImport: file };
}

/** Omits the ids that are neither queued nor on the case, such as those of cancelled uploads. */
export function listSubmittedRows(
  caseView: CaseDetailView,
  submittedIds: string[],
  getPath: (document: CaseDocument) => RelativePath,
): UploadRow[] {
  const itemsById = new Map(
    listUploadItems(caseView).map(item => [item.id, item]),
  );
  const documentsById = new Map(
    caseView.documents.map(document => [document.id, document]),
  );
  return submittedIds.flatMap((id): UploadRow[] => {
    const item = itemsById.get(id);
    const document = documentsById.get(id);
    if (item) {
      return [{ kind: 'item', id, item, file: getItemFile(item) }];
    }
    return document
      ? [
          {
            kind: 'sent',
            id,
            document,
            file: { ...document, path: getPath(document) },
          },
        ]
      : [];
  });
}
