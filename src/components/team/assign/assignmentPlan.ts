import type { Case, StageRule } from '../../../types/api';
import type { CaseView } from '../../../types/outbox';

export interface AssignmentPlan {
  targets: CaseView[];
  alreadyOwnedCount: number;
  notAssignableCount: number;
}

export function isAssignable(
  { stage }: Case,
  rules: StageRule[] = [],
): boolean {
  return rules.some(
    rule => rule.stage === stage && rule.allowedActions.includes('assign'),
  );
}

/** Splits `cases` into those that an assignment to `ownerId` changes and those that it skips. */
export function planAssignment(
  cases: CaseView[],
  ownerId: string | undefined,
  rules: StageRule[],
): AssignmentPlan {
  const assignableCases = cases.filter(caseView =>
    isAssignable(caseView, rules),
  );
  const targets = assignableCases.filter(
    caseView => caseView.ownerId !== ownerId,
  );
  return {
    targets,
    alreadyOwnedCount: assignableCases.length - targets.length,
    notAssignableCount: cases.length - assignableCases.length,
  };
}

/** Returns undefined if the owners of `cases` differ. */
export function getCommonOwner(
  cases: Case[],
): Pick<Case, 'ownerId' | 'ownerName'> | undefined {
  const [firstCase] = cases;
  return cases.every(({ ownerId }) => ownerId === firstCase?.ownerId)
    ? firstCase
    : undefined;
}
