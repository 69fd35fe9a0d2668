import type { CaseState, OutboxItem } from '../../types/outbox';

/** Returns `state` without the effect of `item`, if it includes that effect. */
function revertItem(item: OutboxItem, state: CaseState): CaseState {
  const { stage, status, ownerId, ownerName } = item.baseState;
  if (item.kind === 'stage' && item.payload.stage === state.stage) {
    return { ...state, stage };
  }
  if (item.kind === 'status' && item.payload.status === state.status) {
    return { ...state, status };
  }
  if (item.kind === 'assign' && item.payload.ownerId === state.ownerId) {
    return { ...state, ownerId, ownerName };
  }
  return state;
}

/**
 * Returns the items that were made over `discardedItem`, with its effect removed
 * from their `baseState`. The case will never reach that state, so they would
 * conflict with the user's own remaining writes. A conflict changes nothing: the
 * case has left its `baseState`, and the colleague may have made the same change.
 */
export function rebaseLaterItems(
  discardedItem: OutboxItem,
  items: OutboxItem[],
): OutboxItem[] {
  if (discardedItem.state === 'conflict') {
    return [];
  }
  const laterItems = items
    .slice(items.indexOf(discardedItem) + 1)
    .filter(item => item.caseId === discardedItem.caseId);
  const rebasedItems: OutboxItem[] = [];
  for (const item of laterItems) {
    const baseState = revertItem(discardedItem, item.baseState);
    if (baseState !== item.baseState) {
      rebasedItems.push({ ...item, baseState });
    }
    // The items after this one were made over its value instead.
    if (item.kind === discardedItem.kind) {
      break;
    }
  }
  return rebasedItems;
}
