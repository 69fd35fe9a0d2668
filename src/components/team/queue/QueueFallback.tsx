import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui';
import { ListFallback } from '../list/ListFallback';
import type { TeamCases } from '../list/useTeamCases';
import { EmptyQueueState } from './EmptyQueueState';
import type { QueueFilters } from './useQueueFilters';

interface QueueFallbackProps {
  list: TeamCases;
  queue: QueueFilters;
}

export const QueueFallback = ({
  list,
  queue,
}: QueueFallbackProps): ReactElement => {
  const { t } = useTranslation();

  return list.status === 'offline' && queue.isFiltered ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.loadError.offlineTitle')}
      message={t('team.queue.filterOffline')}
      action={{
        label: t('caseList.filters.clearAll'),
        onPress: queue.clearFilters,
      }}
    />
  ) : (
    <ListFallback list={list}>
      <EmptyQueueState queue={queue} />
    </ListFallback>
  );
};
