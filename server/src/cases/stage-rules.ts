import type { Role } from '../auth/models.ts';
import { SUPERVISOR_ROLES } from '../team/access.ts';
import {
  CASE_STATUSES,
  type CaseStatus,
  type EvaluatedStageRule,
  type Stage,
  type StageRule,
  WRITE_KINDS,
  type WriteKind,
} from './models.ts';

export const DECISION_STATUSES: readonly CaseStatus[] = [
  'Approved',
  'Rejected',
];

/** Stands for a stage that has no rule in the CRM: it allows no move, status change or upload. */
function createEmptyRule(stage: Stage): StageRule {
  return {
    stage,
    nextStages: [],
    uploadsAllowed: false,
    requiredCategories: [],
    optionalCategories: [],
    rolesAllowed: [],
  };
}

function listStatusOptions(stage: Stage): EvaluatedStageRule['statusOptions'] {
  return CASE_STATUSES.filter(
    status => stage === 'Decision' || !DECISION_STATUSES.includes(status),
  ).map(status => ({
    status,
    resultingStage: DECISION_STATUSES.includes(status) ? 'Closed' : stage,
  }));
}

/** Returns what `role` may do at `stage`. The app displays this answer and the writes enforce it. */
export function evaluateStageRule(
  rules: StageRule[],
  stage: Stage,
  role: Role,
): EvaluatedStageRule {
  const rule =
    rules.find(candidate => candidate.stage === stage) ??
    createEmptyRule(stage);
  const isRoleAllowed = rule.rolesAllowed.includes(role);
  const isAllowedWhileOpen: Record<WriteKind, boolean> = {
    stage: isRoleAllowed && rule.nextStages.length > 0,
    status: isRoleAllowed,
    assign: SUPERVISOR_ROLES.includes(role),
    note: true,
    upload: rule.uploadsAllowed,
  };
  const allowedActions = WRITE_KINDS.filter(
    kind => stage !== 'Closed' && isAllowedWhileOpen[kind],
  );
  return {
    ...rule,
    allowedActions,
    statusOptions: allowedActions.includes('status')
      ? listStatusOptions(stage)
      : [],
    blockingCategories: stage === 'Review' ? rule.requiredCategories : [],
  };
}

/** Any stage's categories count, because a queued upload can arrive after the case has moved on. */
export function isKnownCategory(rules: StageRule[], category: string): boolean {
  return rules.some(
    rule =>
      rule.requiredCategories.includes(category) ||
      rule.optionalCategories.includes(category),
  );
}
