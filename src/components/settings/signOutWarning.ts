import type { TFunction } from 'i18next';
import { isImage } from '../../sync/files/fileNames';
import type { Draft } from '../../types/drafts';
import type { OutboxItem } from '../../types/outbox';
import { formatList } from '../../utils/formatList';

const WORK_KINDS = [
  'note',
  'photo',
  'document',
  'stage',
  'status',
  'assign',
  'draft',
] as const;

type WorkKind = (typeof WORK_KINDS)[number];

function getFileKind(file: { mimeType: string }): WorkKind {
  return isImage(file) ? 'photo' : 'document';
}

/** Names what signing out deletes, and the case if there is only one. */
export function describeSignOutLoss(
  items: OutboxItem[],
  drafts: Draft[],
  t: TFunction,
): string {
  const workKinds = [
    ...items.map(item =>
      item.kind === 'upload' ? getFileKind(item.payload) : item.kind,
    ),
    ...drafts.map(draft =>
      draft.kind === 'upload' ? getFileKind(draft) : 'draft',
    ),
  ];
  const phrases = WORK_KINDS.flatMap(kind => {
    const count = workKinds.filter(workKind => workKind === kind).length;
    return count > 0 ? [t(`auth.signOut.work.${kind}`, { count })] : [];
  });
  const work = formatList(phrases, t);

  const [firstItem] = items;
  return firstItem &&
    [...items, ...drafts].every(({ caseId }) => caseId === firstItem.caseId)
    ? t('auth.signOut.caseLoss', { work, caseTitle: firstItem.caseTitle })
    : t('auth.signOut.loss', { work });
}
