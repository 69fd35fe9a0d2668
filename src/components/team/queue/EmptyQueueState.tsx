import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasActiveFilters } from '../../cases/list/caseFilters';
import { NoMatchesState } from '../../cases/list/NoMatchesState';
import { EmptyState } from '../../ui';
import type { QueueFilters } from './useQueueFilters';

interface EmptyQueueStateProps {
  queue: QueueFilters;
}

export const EmptyQueueState = ({
  queue,
}: EmptyQueueStateProps): ReactElement => {
  const { t } = useTranslation();
  const showWholeTeam = (): void => queue.selectScope('team');

  if (queue.owner && !hasActiveFilters(queue.filters)) {
    return (
      <EmptyState
        icon="person-outline"
        title={t('team.queue.noCasesTitle')}
        message={t('team.queue.noOwnerCasesMessage', {
          name: queue.owner.displayName,
        })}
        action={{
          label: t('team.queue.anyOwner'),
          onPress: queue.clearFilters,
        }}
      />
    );
  }
  if (queue.isFiltered && queue.scope === 'unassigned') {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('caseList.noMatches.title')}
        message={t('team.queue.noUnassignedMatches')}
        action={{ label: t('team.queue.searchTeam'), onPress: showWholeTeam }}
        secondaryAction={{
          label: t('caseList.filters.clearAll'),
          onPress: queue.clearFilters,
        }}
      />
    );
  }
  if (queue.isFiltered) {
    return <NoMatchesState onClearFilters={queue.clearFilters} />;
  }
  return queue.scope === 'unassigned' ? (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t('team.queue.allAssignedTitle')}
      message={t('team.queue.allAssignedMessage')}
      action={{
        label: t('team.queue.showTeam'),
        onPress: showWholeTeam,
      }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('team.queue.noCasesTitle')}
      message={t('team.queue.noCasesMessage')}
    />
  );
};
