import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseListSkeleton } from '../../cases/list/CaseListSkeleton';
import { ErrorState } from '../../ui';
import type { TeamCases } from './useTeamCases';

interface ListFallbackProps {
  list: TeamCases;
  /** Shown once the list is known to be empty. */
  children: ReactElement;
}

export const ListFallback = ({
  list,
  children,
}: ListFallbackProps): ReactElement => {
  const { t } = useTranslation();

  if (list.status === 'loading' || list.isPlaceholderData) {
    return <CaseListSkeleton />;
  }
  return list.status === 'ready' ? (
    children
  ) : (
    <ErrorState
      title={t('team.list.loadError')}
      isOffline={list.status === 'offline'}
      isRetrying={list.isFetching}
      onRetry={list.refetch}
    />
  );
};
