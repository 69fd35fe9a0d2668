import type { OutboxItem } from '../../types/outbox';
import { isStateChange, needsAttention } from './itemRules';

/**
 * A state change may rely on any earlier write. An upload relies on the stage
 * that allows it, unless that stage change was rejected for lack of the upload.
 */
function dependsOn(item: OutboxItem, earlierItem: OutboxItem): boolean {
  if (item.caseId !== earlierItem.caseId) {
    return false;
  }
  if (item.kind === 'upload') {
    return (
      earlierItem.kind === 'stage' &&
      !earlierItem.missingCategories?.includes(item.payload.category)
    );
  }
  return isStateChange(item);
}

/** Returns, in creation order, the items that neither need attention nor depend on one that does. */
export function listSendableItems(items: OutboxItem[]): OutboxItem[] {
  const sendableItems: OutboxItem[] = [];
  const blockedItems: OutboxItem[] = [];
  for (const item of items) {
    if (
      needsAttention(item) ||
      blockedItems.some(blockedItem => dependsOn(item, blockedItem))
    ) {
      blockedItems.push(item);
    } else {
      sendableItems.push(item);
    }
  }
  return sendableItems;
}
