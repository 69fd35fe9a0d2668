import { useTranslation } from 'react-i18next';
import { useUserSession } from '../context/UserSessionContext';
import { queryKeys } from '../sync/cache/queryKeys';
import type { CaseDetail } from '../types/api';
import { getReapplyBlocker, type StateChangeItem } from '../utils/conflicts';
import { listMissingCategories } from '../utils/documentSlots';
import { formatList } from '../utils/formatList';
import { useCase } from './useCase';
import { useStageRule, useStageRules } from './useStageRules';

type Conflict = { serverCase?: CaseDetail } & (
  | { status: 'loading' }
  | { status: 'error'; reload(): void }
  | { status: 'blocked'; reason: string }
  | { status: 'reappliable'; serverCase: CaseDetail }
);

/** Evaluates the conflicting `item` against the reloaded case and the rule of its stage. */
export function useConflict(item: StateChangeItem): Conflict {
  const { t } = useTranslation();
  const { queryClient } = useUserSession();
  const caseQuery = useCase(item.caseId);
  const rulesQuery = useStageRules();
  // If the reload failed, the cache still holds the version that the server refused.
  const isCacheOutdated =
    caseQuery.serverCase?.rowVersion === item.baseRowVersion &&
    queryClient.getQueryState(queryKeys.case(item.caseId))?.status === 'error';
  const serverCase = isCacheOutdated ? undefined : caseQuery.serverCase;
  const rule = useStageRule(serverCase?.stage);

  if (serverCase === null) {
    return {
      status: 'blocked',
      reason: t('caseDetail.conflict.blockers.unavailable'),
    };
  }
  if (!serverCase || !rule) {
    const query = serverCase ? rulesQuery : caseQuery;
    return query.isFetching
      ? { status: 'loading', serverCase }
      : { status: 'error', serverCase, reload: query.refetch };
  }
  const blocker = getReapplyBlocker(item, serverCase, rule);
  if (!blocker) {
    return { status: 'reappliable', serverCase };
  }
  const reason = t(`caseDetail.conflict.blockers.${blocker}`, {
    stage: t(`common.stages.${serverCase.stage}`),
    categories: formatList(
      listMissingCategories(serverCase, rule.blockingCategories),
      t,
    ),
  });
  return { status: 'blocked', serverCase, reason };
}
