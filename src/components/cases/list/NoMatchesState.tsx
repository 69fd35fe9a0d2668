import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui';

interface NoMatchesStateProps {
  onClearFilters(): void;
  onSearchClosed?(): void;
}

export const NoMatchesState = ({
  onClearFilters,
  onSearchClosed,
}: NoMatchesStateProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('caseList.noMatches.title')}
      message={t('caseList.noMatches.message')}
      action={{
        label: t('caseList.filters.clearAll'),
        onPress: onClearFilters,
      }}
      secondaryAction={
        onSearchClosed && {
          label: t('caseList.noMatches.searchClosed'),
          onPress: onSearchClosed,
        }
      }
    />
  );
};
