import type { TFunction } from 'i18next';
import type { Draft } from '../../types/drafts';
import type { OutboxItem } from '../../types/outbox';

const WORK_KINDS = [
  'note',
  'photo',
  'document',
  'stage',
  'status',
  'assign',
  'draft',
] as const;

function getWorkKind(item: OutboxItem): (typeof WORK_KINDS)[number] {
  if (item.kind !== 'upload') {
    return item.kind;
  }
  return item.payload.mimeType.startsWith('image/') ? 'photo' : 'document';
}

/** Names what signing out deletes, and the case if there is only one. */
export function describeSignOutLoss(
  items: OutboxItem[],
  drafts: Draft[],
  t: TFunction,
): string {
  const itemKinds = items.map(getWorkKind);
  const phrases = WORK_KINDS.flatMap(kind => {
    const count =
      kind === 'draft'
        ? drafts.length
        : itemKinds.filter(other => other === kind).length;
    return count > 0 ? [t(`auth.signOut.work.${kind}`, { count })] : [];
  });
  const last = phrases.pop() ?? '';
  const work =
    phrases.length > 0
      ? t('auth.signOut.list', { others: phrases.join(', '), last })
      : last;

  const [firstItem] = items;
  return firstItem &&
    [...items, ...drafts].every(({ caseId }) => caseId === firstItem.caseId)
    ? t('auth.signOut.caseLoss', { work, caseTitle: firstItem.caseTitle })
    : t('auth.signOut.loss', { work });
}
