import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Caseload } from '../../../hooks/useCaseload';
import type { Case } from '../../../types/api';
import { ErrorState, useScrollProps } from '../../ui';
import { hasActiveFilters, type CaseFilters } from './caseFilters';
import { CaseListSkeleton } from './CaseListSkeleton';
import { CaseSectionList } from './CaseSectionList';
import { ClosedCasesFooter } from './ClosedCasesFooter';
import { NoCasesState } from './NoCasesState';
import { NoMatchesState } from './NoMatchesState';
import { useCaseSections } from './useCaseSections';

interface CaseloadListProps {
  caseload: Caseload;
  filters: CaseFilters;
  now: number;
  onChangeFilters(changes: Partial<CaseFilters>): void;
  onClearFilters(): void;
}

export const CaseloadList = memo(
  ({
    caseload,
    filters,
    now,
    onChangeFilters,
    onClearFilters,
  }: CaseloadListProps): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { sections, closedList } = useCaseSections(
      caseload.data,
      filters,
      now,
    );
    const sources = closedList ? [caseload, closedList] : [caseload];
    const scrollProps = useScrollProps(() =>
      Promise.all(sources.map(source => source.refetch())),
    );
    const openCase = useCallback(
      ({ id }: Case) => navigation.navigate('CaseDetail', { caseId: id }),
      [navigation],
    );
    const showClosedCases = (): void => onChangeFilters({ stages: ['Closed'] });
    const canSearchClosed = filters.search !== '' && !closedList;

    const renderEmptyState = (): ReactElement => {
      const pendingSource = sources.find(({ status }) => status !== 'ready');
      if (pendingSource?.status === 'loading') {
        return <CaseListSkeleton />;
      }
      if (pendingSource) {
        return (
          <ErrorState
            title={t('caseList.loadError')}
            isOffline={pendingSource.status === 'offline'}
            isRetrying={pendingSource.isFetching}
            onRetry={pendingSource.refetch}
          />
        );
      }
      return hasActiveFilters(filters) ? (
        <NoMatchesState
          onClearFilters={onClearFilters}
          onSearchClosed={canSearchClosed ? showClosedCases : undefined}
        />
      ) : (
        <NoCasesState onShowClosed={showClosedCases} />
      );
    };

    return (
      <CaseSectionList
        sections={sections}
        filters={filters}
        now={now}
        onPressCase={openCase}
        onEndReached={closedList?.loadNextPage}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          closedList && sections.length > 0 ? (
            <ClosedCasesFooter list={closedList} />
          ) : null
        }
        {...scrollProps}
      />
    );
  },
);
