import type { CaseDocument } from '../../../types/api';
import type { CaseDetailView } from '../../../types/outbox';
import {
  listDocumentSlots,
  type DocumentSlot,
} from '../../../utils/documentSlots';
import { listUploadItems, type UploadItem } from '../caseFiles';

export type DocumentListRow = { key: string; category: string } & (
  | { kind: 'slot'; slot: DocumentSlot }
  | { kind: 'upload'; item: UploadItem }
  | { kind: 'document'; document: CaseDocument }
);

export interface DocumentSection {
  key: 'required' | 'other';
  data: DocumentListRow[];
}

/** A read can return an upload before its acknowledgement arrives; it is listed as unsent until then. */
function listFileRows(caseView: CaseDetailView): DocumentListRow[] {
  const items = listUploadItems(caseView);
  const unsentIds = new Set(items.map(item => item.id));
  return [
    ...items.map((item): DocumentListRow => ({
      kind: 'upload',
      key: item.id,
      category: item.payload.category,
      item,
    })),
    ...caseView.documents
      .filter(document => !unsentIds.has(document.id))
      .map((document): DocumentListRow => ({
        kind: 'document',
        key: document.id,
        category: document.category,
        document,
      })),
  ];
}

/** Lists each required slot above its files, outstanding slots first, and then every other file. */
export function listDocumentSections(
  caseView: CaseDetailView,
  requiredCategories: string[],
): DocumentSection[] {
  const fileRows = listFileRows(caseView);
  const slots = listDocumentSlots(caseView, requiredCategories);
  const isSettled = ({ category, state }: DocumentSlot): boolean =>
    state === 'provided' &&
    !fileRows.some(row => row.kind === 'upload' && row.category === category);
  const requiredRows = [
    ...slots.filter(slot => !isSettled(slot)),
    ...slots.filter(isSettled),
  ].flatMap((slot): DocumentListRow[] => [
    { kind: 'slot', key: slot.category, category: slot.category, slot },
    ...fileRows.filter(row => row.category === slot.category),
  ]);
  const sections: DocumentSection[] = [
    { key: 'required', data: requiredRows },
    {
      key: 'other',
      data: fileRows.filter(row => !requiredCategories.includes(row.category)),
    },
  ];
  return sections.filter(section => section.data.length > 0);
}
