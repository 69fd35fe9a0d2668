import type { TFunction } from 'i18next';
import type { Case } from '../../../types/api';
import type { CaseView } from '../../../types/outbox';
import {
  formatShortDate,
  formatTime,
  getDayOffset,
} from '../../../utils/formatDate';
import { isOverdue } from '../../../utils/overdue';
import { describeUnsentItems } from './syncSummary';

export function getDueText(caseItem: Case, now: number, t: TFunction): string {
  const { stage, closedAt, dueAt } = caseItem;
  if (stage === 'Closed') {
    return closedAt
      ? t('caseList.card.closedOn', { date: formatShortDate(closedAt, now) })
      : '';
  }
  if (dueAt === null) {
    return t('caseList.card.noDueDate');
  }
  const dayOffset = getDayOffset(dueAt, now);
  if (isOverdue(caseItem, now)) {
    return t('caseList.card.overdue', {
      date: dayOffset === 0 ? formatTime(dueAt) : formatShortDate(dueAt, now),
    });
  }
  switch (dayOffset) {
    case 0:
      return t('caseList.card.dueToday');
    case 1:
      return t('caseList.card.dueTomorrow');
    default:
      return t('caseList.card.dueOn', { date: formatShortDate(dueAt, now) });
  }
}

/** Returns everything on the card as one sentence, for screen readers. */
export function describeCase(
  caseItem: CaseView,
  dueText: string,
  isOwnerShown: boolean,
  t: TFunction,
): string {
  const {
    title,
    reference,
    licenceType,
    premisesAddress,
    ownerName,
    unsentItems,
  } = caseItem;
  return [
    title,
    reference,
    licenceType,
    premisesAddress,
    t('caseList.card.state', {
      stage: t(`common.stages.${caseItem.stage}`),
      status: t(`common.statuses.${caseItem.status}`),
    }),
    dueText,
    isOwnerShown &&
      (ownerName
        ? t('caseList.card.owner', { name: ownerName })
        : t('common.unassigned')),
    unsentItems && describeUnsentItems(unsentItems, t).text,
  ]
    .filter(Boolean)
    .join(', ');
}
