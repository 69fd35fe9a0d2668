import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticesResult } from '../../hooks/useNotices';
import { EmptyState, ErrorState } from '../ui';
import { NoticeSkeleton } from './NoticeSkeleton';

interface NoticesFallbackProps {
  notices: NoticesResult;
}

export const NoticesFallback = ({
  notices,
}: NoticesFallbackProps): ReactElement => {
  const { t } = useTranslation();

  switch (notices.status) {
    case 'loading':
      return <NoticeSkeleton />;
    case 'ready':
      return (
        <EmptyState
          icon="notifications-outline"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        />
      );
    default:
      return (
        <ErrorState
          title={t('notifications.loadError')}
          isOffline={notices.status === 'offline'}
          isRetrying={notices.isFetching}
          onRetry={notices.refetch}
        />
      );
  }
};
