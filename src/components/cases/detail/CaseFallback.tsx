import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryView } from '../../../hooks/useQueryView';
import { EmptyState, ErrorState } from '../../ui';
import { CaseDetailSkeleton } from './CaseDetailSkeleton';

interface CaseFallbackProps {
  query: QueryView<unknown>;
}

/** Explains why `query` has no case to show. */
export const CaseFallback = ({ query }: CaseFallbackProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (query.status) {
    case 'loading':
      return <CaseDetailSkeleton />;
    case 'error':
    case 'offline':
      return (
        <ErrorState
          title={t('caseDetail.loadError')}
          isOffline={query.status === 'offline'}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      );
    case 'ready':
      return (
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title={t('caseDetail.unavailable.title')}
          message={t('caseDetail.unavailable.message')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      );
  }
};
