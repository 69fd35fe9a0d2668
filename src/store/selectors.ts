import { createSelector } from '@reduxjs/toolkit';
import type { Draft } from '../types/drafts';
import type { OutboxItem } from '../types/outbox';
import type { RootState } from './createStore';
import type { FileImport } from './importsSlice';

function selectUserId(state: RootState): string | undefined {
  return state.session.profile?.id;
}

/** Selects the current user's unsent items, in creation order. */
export const selectOutboxItems = createSelector(
  [(state: RootState) => state.outbox.items, selectUserId],
  (items, userId): OutboxItem[] => items.filter(item => item.userId === userId),
);

export const selectOutboxItemsByCaseId = createSelector(
  [selectOutboxItems],
  (items): Map<string, OutboxItem[]> => {
    const itemsByCaseId = new Map<string, OutboxItem[]>();
    for (const item of items) {
      itemsByCaseId.set(item.caseId, [
        ...(itemsByCaseId.get(item.caseId) ?? []),
        item,
      ]);
    }
    return itemsByCaseId;
  },
);

/** Selects the current user's drafts, except those that are being replaced by an outbox item. */
export const selectDrafts = createSelector(
  [
    (state: RootState) => state.drafts.items,
    (state: RootState) => state.sync.savingItemIds,
    selectUserId,
  ],
  (drafts, savingItemIds, userId): Draft[] =>
    drafts.filter(
      draft => draft.userId === userId && !savingItemIds.includes(draft.id),
    ),
);

export const selectImports = createSelector(
  [(state: RootState) => state.imports.items, selectUserId],
  (items, userId): FileImport[] => items.filter(item => item.userId === userId),
);
