import { draftSaved, draftsRemoved } from '../store/draftsSlice';
import type { Draft } from '../types/drafts';
import { deleteUnsentFile } from './files/storedFiles';
import type { Outbox } from './outbox/outbox';
import type { SyncContext } from './syncContext';

export interface Drafts {
  /** Adds or replaces the draft, and resolves once it is on disk. */
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(draft: Draft): Promise<void>;
}

/**
 * A submitted draft can be neither saved nor deleted: its file belongs to the
 * outbox, and the server would answer a second use of its id as a replay.
 */
export function createDrafts(context: SyncContext, outbox: Outbox): Drafts {
  const { store, userId } = context;
  return {
    async saveDraft(draft) {
      // The profile outlives an expired session, so a form that closes then still keeps its input.
      const isCurrentUser = store.getState().session.profile?.id === userId;
      if (isCurrentUser && !outbox.hasEnqueued(draft.id)) {
        store.dispatch(draftSaved({ ...draft, userId }));
        await store.flushState();
      }
    },

    async deleteDraft(draft) {
      if (!outbox.hasEnqueued(draft.id)) {
        store.dispatch(draftsRemoved([draft.id]));
        await deleteUnsentFile(
          context,
          draft.kind === 'upload' ? draft.localFilePath : null,
        );
      }
    },
  };
}
