import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStageRules } from '../../../hooks/useStageRules';
import { radius } from '../../../theme';
import { Callout, Skeleton, SkeletonGroup } from '../../ui';

/** Replaces the actions while the stage rules are not on the phone. */
export const RulesNotice = (): ReactElement => {
  const { t } = useTranslation();
  const { isFetching, refetch } = useStageRules();

  return isFetching ? (
    <SkeletonGroup>
      <Skeleton height={62} borderRadius={radius.card} />
    </SkeletonGroup>
  ) : (
    <Callout
      tone="warning"
      message={t('caseDetail.rulesError')}
      action={{ label: t('common.tryAgain'), onPress: refetch }}
    />
  );
};
