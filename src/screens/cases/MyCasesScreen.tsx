import { useDeferredValue, type ReactElement } from 'react';
import { CaseFilterBar } from '../../components/cases/list/CaseFilterBar';
import { CaseloadHeader } from '../../components/cases/list/CaseloadHeader';
import { CaseloadList } from '../../components/cases/list/CaseloadList';
import { useCaseFilters } from '../../components/cases/list/useCaseFilters';
import { Screen } from '../../components/ui';
import { useCaseload } from '../../hooks/useCaseload';
import { useServerTime } from '../../hooks/useServerTime';

export const MyCasesScreen = (): ReactElement => {
  const now = useServerTime();
  const caseload = useCaseload();
  const { filters, isFiltered, updateFilters, clearFilters } = useCaseFilters();
  // Typed text is painted before the rows that it brings into view.
  const deferredFilters = useDeferredValue(filters);
  const isFilterBarShown =
    isFiltered ||
    caseload.status === 'loading' ||
    Boolean(caseload.data?.length);

  return (
    <Screen>
      <CaseloadHeader caseload={caseload} now={now} />
      {isFilterBarShown && (
        <CaseFilterBar filters={filters} now={now} onChange={updateFilters} />
      )}
      <CaseloadList
        caseload={caseload}
        filters={deferredFilters}
        now={now}
        onChangeFilters={updateFilters}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
};
