import { selectDrafts } from '../store/selectors';
import type { NoteDraft } from '../types/drafts';
import { useAppSelector } from './storeHooks';

export function useNoteDraft(caseId: string): NoteDraft | undefined {
  return useAppSelector(state =>
    selectDrafts(state).find(
      (draft): draft is NoteDraft =>
        draft.kind === 'note' && draft.caseId === caseId,
    ),
  );
}
