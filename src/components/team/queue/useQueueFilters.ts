import { useState } from 'react';
import type { CaseListParams, TeamMember } from '../../../types/api';
import {
  useCaseFilters,
  useCaseListParams,
} from '../../cases/list/useCaseFilters';

export type QueueScope = 'unassigned' | 'team';

export interface QueueFilters extends ReturnType<typeof useCaseFilters> {
  scope: QueueScope;
  /** Always undefined in the `unassigned` scope. */
  owner: TeamMember | undefined;
  params: CaseListParams;
  selectScope(scope: QueueScope): void;
  selectOwner(owner: TeamMember | undefined): void;
}

export function useQueueFilters(now: number): QueueFilters {
  const { filters, isFiltered, updateFilters, clearFilters } = useCaseFilters();
  const params = useCaseListParams(filters, now);
  const [scope, selectScope] = useState<QueueScope>('unassigned');
  const [selectedOwner, selectOwner] = useState<TeamMember>();
  const owner = scope === 'team' ? selectedOwner : undefined;

  return {
    scope,
    owner,
    filters,
    params: { ...params, scope, ownerId: owner?.id },
    isFiltered: isFiltered || owner !== undefined,
    selectScope,
    selectOwner,
    updateFilters,
    clearFilters() {
      clearFilters();
      selectOwner(undefined);
    },
  };
}
