import type { TFunction } from 'i18next';
import type { CaseStatus, StageRule } from '../../../types/api';
import { isDecision } from '../../../utils/decisions';
import { getStatusTile } from '../caseAppearance';
import type { ChangeOption } from './stateChange';

function createStatusOption(
  { status, resultingStage }: StageRule['statusOptions'][number],
  t: TFunction,
): ChangeOption {
  const title = t(`common.statuses.${status}`);
  const closesCase = resultingStage === 'Closed';
  const option: ChangeOption = {
    ...getStatusTile(status),
    value: status,
    title,
    description: t(`caseDetail.status.descriptions.${status}`),
    submitLabel: t('caseDetail.status.submit', { status: title }),
    createWrite: comment => ({
      kind: 'status',
      payload: { status, closesCase, comment },
    }),
  };
  if (!isDecision(status)) {
    return option;
  }
  return {
    ...option,
    submitLabel: t(`caseDetail.decision.${status}.submit`),
    confirmation: {
      title: t(`caseDetail.decision.${status}.confirmTitle`),
      label: t(`caseDetail.decision.${status}.confirm`),
    },
  };
}

/** Lists the statuses and decisions that `rule` allows, other than `currentStatus`. */
export function listStatusOptions(
  rule: StageRule,
  currentStatus: CaseStatus,
  t: TFunction,
): ChangeOption[] {
  return rule.statusOptions
    .filter(option => option.status !== currentStatus)
    .map(option => createStatusOption(option, t));
}
