import type { TFunction } from 'i18next';
import type { Caseload } from '../../../hooks/useCaseload';
import { needsAttention } from '../../../sync/outbox/itemRules';
import type { ColorName } from '../../../theme';
import type { OutboxItem } from '../../../types/outbox';
import { formatDateTime } from '../../../utils/formatDate';
import type { IconName } from '../../ui';

interface SyncState {
  caseload: Caseload;
  unsentItems: OutboxItem[];
  isOnline: boolean;
}

interface SyncSummary {
  text: string;
  icon?: { name: IconName; color: ColorName };
  needsAttention?: boolean;
}

export function describeUnsentItems(
  items: OutboxItem[],
  t: TFunction,
): SyncSummary {
  const blockedCount = items.filter(needsAttention).length;
  return blockedCount > 0
    ? {
        text: t('caseList.sync.needsAttention', { count: blockedCount }),
        icon: { name: 'alert-circle', color: 'danger' },
        needsAttention: true,
      }
    : {
        text: t('caseList.sync.waiting', { count: items.length }),
        icon: { name: 'cloud-upload-outline', color: 'warning' },
      };
}

/** Returns the most urgent true statement about the user's unsent work and saved cases. */
export function describeSyncState(
  { caseload, unsentItems, isOnline }: SyncState,
  now: number,
  t: TFunction,
): SyncSummary | undefined {
  const { status, data: cases, updatedAt, isSavedForOffline } = caseload;
  if (unsentItems.length > 0) {
    return describeUnsentItems(unsentItems, t);
  }
  if (status === 'loading') {
    return { text: t('caseList.sync.loading') };
  }
  if (!cases || !isSavedForOffline || updatedAt === null) {
    return {
      text: t('caseList.sync.notSaved'),
      icon: { name: 'cloud-outline', color: 'textMuted' },
    };
  }
  if (cases.length === 0 && !isOnline) {
    return undefined;
  }
  return {
    text:
      cases.length === 0
        ? t('caseList.sync.upToDate')
        : t('caseList.sync.saved', {
            count: cases.length,
            time: formatDateTime(updatedAt, now, t),
          }),
    icon: { name: 'cloud-done-outline', color: 'success' },
  };
}
