import type { TFunction } from 'i18next';
import { needsAttention } from '../../../sync/outbox/itemRules';
import { listSendableItems } from '../../../sync/outbox/sendOrder';
import type { Tone } from '../../../theme';
import type { OutboxItem } from '../../../types/outbox';
import type { IconName } from '../../ui';
import type { AssignRequest } from '../assign/useAssignForm';

export interface AssignmentProgress {
  /** Excludes discarded assignments. */
  totalCount: number;
  assignedCount: number;
  waitingCount: number;
  /** For each case that needs the user: its assignment, or the earlier item that blocks it. */
  blockingItems: OutboxItem[];
  ownerNames: string[];
}

interface ProgressDescription {
  icon: IconName;
  tone: Tone;
  title: string;
}

/** `isRecorded` tells an acknowledged request from a discarded one: both have left `outboxItems`. */
export function getAssignmentProgress(
  requests: AssignRequest[],
  outboxItems: OutboxItem[],
  isRecorded: (request: AssignRequest) => boolean,
): AssignmentProgress {
  const unsentIds = new Set(outboxItems.map(({ id }) => id));
  const sendableIds = new Set(
    listSendableItems(outboxItems).map(({ id }) => id),
  );
  const attentionItems = outboxItems.filter(needsAttention);

  const assignedCount = requests.filter(
    request => !unsentIds.has(request.id) && isRecorded(request),
  ).length;
  const unsentRequests = requests.filter(({ id }) => unsentIds.has(id));
  const blockedRequests = unsentRequests.filter(
    ({ id }) => !sendableIds.has(id),
  );
  const blockingItems = blockedRequests.flatMap(
    ({ target }) =>
      attentionItems.find(item => item.caseId === target.id) ?? [],
  );

  return {
    totalCount: assignedCount + unsentRequests.length,
    assignedCount,
    waitingCount: unsentRequests.length - blockedRequests.length,
    blockingItems: [...new Set(blockingItems)],
    ownerNames: [...new Set(requests.map(({ payload }) => payload.ownerName))],
  };
}

export function describeProgress(
  { totalCount, assignedCount, waitingCount }: AssignmentProgress,
  isOnline: boolean,
  t: TFunction,
): ProgressDescription {
  if (waitingCount > 0) {
    return isOnline
      ? {
          icon: 'person-add-outline',
          tone: 'primary',
          title: t('team.summary.sending', { count: totalCount }),
        }
      : {
          icon: 'time-outline',
          tone: 'warning',
          title: t('team.summary.waiting', { count: waitingCount }),
        };
  }
  if (assignedCount === totalCount) {
    return {
      icon: 'checkmark',
      tone: 'success',
      title: t('team.summary.complete', { count: totalCount }),
    };
  }
  return {
    icon: 'alert-circle-outline',
    tone: 'warning',
    title:
      assignedCount > 0
        ? t('team.summary.partial', {
            assigned: assignedCount,
            total: totalCount,
          })
        : t('team.summary.failed', { count: totalCount }),
  };
}
