import { selectDrafts, selectOutboxItems } from '../../store/selectors';
import { getCachedCase } from '../cache/caseCache';
import type { SyncContext } from '../syncContext';

/** Lists the names of a case's documents, queued uploads and upload drafts. */
export function listCaseFileNames(
  { queryClient, store }: SyncContext,
  caseId: string,
): string[] {
  const documents = getCachedCase(queryClient, caseId)?.documents ?? [];
  const payloads = selectOutboxItems(store.getState()).flatMap(item =>
    item.kind === 'upload' && item.caseId === caseId ? item.payload : [],
  );
  const drafts = selectDrafts(store.getState()).flatMap(draft =>
    draft.kind === 'upload' && draft.caseId === caseId ? draft : [],
  );
  return [...documents, ...payloads, ...drafts].map(file => file.fileName);
}
