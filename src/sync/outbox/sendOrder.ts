import type { OutboxItem } from '../../types/outbox';
import { isStateChange, needsAttention } from './itemRules';

/** A state change may rely on any earlier write, and an upload on the stage that allows it. */
function dependsOn(item: OutboxItem, earlierItem: OutboxItem): boolean {
  return (
    item.caseId === earlierItem.caseId &&
    (isStateChange(item) ||
      (item.kind === 'upload' && earlierItem.kind === 'stage'))
  );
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
