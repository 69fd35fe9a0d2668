import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseFilterBar } from '../../components/cases/list/CaseFilterBar';
import { CaseListSkeleton } from '../../components/cases/list/CaseListSkeleton';
import { CaseloadHeader } from '../../components/cases/list/CaseloadHeader';
import { CaseSectionList } from '../../components/cases/list/CaseSectionList';
import { ClosedCasesFooter } from '../../components/cases/list/ClosedCasesFooter';
import { NoCasesState } from '../../components/cases/list/NoCasesState';
import { NoMatchesState } from '../../components/cases/list/NoMatchesState';
import { useCaseFilters } from '../../components/cases/list/useCaseFilters';
import { useCaseSections } from '../../components/cases/list/useCaseSections';
import { ErrorState, Screen, useScrollProps } from '../../components/ui';
import { useCaseload } from '../../hooks/useCaseload';
import { useServerTime } from '../../hooks/useServerTime';
import type { Case } from '../../types/api';

export const MyCasesScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerTime();
  const caseload = useCaseload();
  const { filters, isFiltered, updateFilters, clearFilters } = useCaseFilters();
  const { sections, closedList } = useCaseSections(caseload.data, filters, now);
  const sources = closedList ? [caseload, closedList] : [caseload];
  const scrollProps = useScrollProps(() =>
    Promise.all(sources.map(source => source.refetch())),
  );
  const openCase = useCallback(
    ({ id }: Case) => navigation.navigate('CaseDetail', { caseId: id }),
    [navigation],
  );
  const showClosedCases = (): void => updateFilters({ stages: ['Closed'] });
  const canSearchClosed = filters.search !== '' && !closedList;
  const isFilterBarShown =
    isFiltered ||
    caseload.status === 'loading' ||
    Boolean(caseload.data?.length);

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
    return isFiltered ? (
      <NoMatchesState
        onClearFilters={clearFilters}
        onSearchClosed={canSearchClosed ? showClosedCases : undefined}
      />
    ) : (
      <NoCasesState onShowClosed={showClosedCases} />
    );
  };

  return (
    <Screen>
      <CaseloadHeader caseload={caseload} now={now} />
      {isFilterBarShown && (
        <CaseFilterBar filters={filters} now={now} onChange={updateFilters} />
      )}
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
    </Screen>
  );
};
