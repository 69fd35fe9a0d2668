import { needsAttention } from '../sync/outbox/itemRules';
import type { CaseDetailView } from '../types/outbox';

export type SlotState = 'missing' | 'pending' | 'provided';

export interface DocumentSlot {
  category: string;
  state: SlotState;
}

type CaseFiles = Pick<CaseDetailView, 'documents' | 'unsentItems'>;

function getSlotState(
  { documents, unsentItems = [] }: CaseFiles,
  category: string,
): SlotState {
  if (documents.some(document => document.category === category)) {
    return 'provided';
  }
  const isQueued = unsentItems.some(
    item =>
      item.kind === 'upload' &&
      item.payload.category === category &&
      !needsAttention(item),
  );
  return isQueued ? 'pending' : 'missing';
}

/** A slot is `provided` once the server has a file, `pending` while an upload is queued, and `missing` if it failed. */
export function listDocumentSlots(
  caseView: CaseFiles,
  categories: string[],
): DocumentSlot[] {
  return categories.map(category => ({
    category,
    state: getSlotState(caseView, category),
  }));
}

export function countSlots(slots: DocumentSlot[], state: SlotState): number {
  return slots.filter(slot => slot.state === state).length;
}

export function listMissingCategories(
  caseView: CaseFiles,
  categories: string[],
): string[] {
  return categories.filter(
    category => getSlotState(caseView, category) === 'missing',
  );
}
