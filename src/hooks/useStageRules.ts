import { useQuery } from '@tanstack/react-query';
import { useUserSession } from '../context/UserSessionContext';
import { getStageRulesQueryOptions } from '../sync/cache/refreshCache';
import type { Stage, StageRule } from '../types/api';
import { useQueryView, type QueryView } from './useQueryView';

export function useStageRules(): QueryView<StageRule[]> {
  // `refreshCache` keeps the rules current, so opening a screen need not read them again.
  const query = useQuery({
    ...getStageRulesQueryOptions(useUserSession()),
    staleTime: Infinity,
  });
  return useQueryView(query, query.data);
}

export function useStageRule(stage: Stage | undefined): StageRule | undefined {
  return useStageRules().data?.find(rule => rule.stage === stage);
}
