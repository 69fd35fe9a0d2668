import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaseListResult } from '../../../hooks/useCaseList';
import { Callout } from '../../ui';
import { CaseListSkeleton } from './CaseListSkeleton';

interface ClosedCasesFooterProps {
  list: CaseListResult;
}

/** Shows the state of the closed cases' request below rows that are already listed. */
export const ClosedCasesFooter = ({
  list,
}: ClosedCasesFooterProps): ReactElement | null => {
  const { t } = useTranslation();

  if (list.status === 'offline') {
    return (
      <Callout
        tone="neutral"
        icon="cloud-offline-outline"
        message={t('caseList.closed.offline')}
      />
    );
  }
  if (list.status === 'error') {
    return (
      <Callout
        tone="danger"
        message={t('caseList.closed.loadError')}
        action={{
          label: t('common.tryAgain'),
          onPress: list.refetch,
          isBusy: list.isFetching,
        }}
      />
    );
  }
  return list.status === 'loading' || list.isFetchingNextPage ? (
    <CaseListSkeleton cardCount={1} />
  ) : null;
};
