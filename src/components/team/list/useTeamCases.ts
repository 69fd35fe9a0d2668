import { hashKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCaseList, type CaseListResult } from '../../../hooks/useCaseList';
import { useStageRules } from '../../../hooks/useStageRules';
import type { CaseListParams } from '../../../types/api';
import type { CaseView } from '../../../types/outbox';
import { isAssignable } from '../assign/assignmentPlan';

export interface TeamCases extends Omit<CaseListResult, 'data'> {
  /** Changes with the list's parameters. */
  listKey: string;
  cases: CaseView[];
  hasAssignableCases: boolean;
}

function matchesOwner(
  { ownerId }: CaseView,
  scope: CaseListParams['scope'],
  expectedOwnerId: string | undefined,
): boolean {
  return scope === 'unassigned'
    ? ownerId === null
    : ownerId === (expectedOwnerId ?? ownerId);
}

/**
 * Returns a paged list of the team's cases. A case that is being assigned out
 * of the list leaves it at once, so that a later Select all cannot assign it again.
 */
export function useTeamCases(params: CaseListParams): TeamCases {
  const { data, totalCount, ...list } = useCaseList(params, {
    keepsPreviousRows: true,
  });
  const { data: rules } = useStageRules();
  const { scope, ownerId } = params;
  const cases = useMemo(
    () => data?.filter(row => matchesOwner(row, scope, ownerId)) ?? [],
    [data, scope, ownerId],
  );
  const removedCount = (data?.length ?? 0) - cases.length;

  return {
    ...list,
    listKey: hashKey([params]),
    cases,
    hasAssignableCases: cases.some(row => isAssignable(row, rules)),
    totalCount:
      totalCount === undefined ? undefined : totalCount - removedCount,
  };
}
