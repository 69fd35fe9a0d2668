import { useCallback, useEffect, useState } from 'react';
import type { CaseListParams } from '../../../types/api';
import {
  DEFAULT_FILTERS,
  hasActiveFilters,
  toCaseListParams,
  type CaseFilters,
} from './caseFilters';

const SEARCH_DEBOUNCE_MS = 300;

interface CaseFilterState {
  filters: CaseFilters;
  isFiltered: boolean;
  updateFilters(changes: Partial<CaseFilters>): void;
  /** Keeps the sort order. */
  clearFilters(): void;
}

export function useCaseFilters(): CaseFilterState {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const updateFilters = useCallback(
    (changes: Partial<CaseFilters>) =>
      setFilters(current => ({ ...current, ...changes })),
    [],
  );
  const clearFilters = useCallback(
    () => setFilters(({ sort }) => ({ ...DEFAULT_FILTERS, sort })),
    [],
  );

  return {
    filters,
    isFiltered: hasActiveFilters(filters),
    updateFilters,
    clearFilters,
  };
}

/** Converts `filters` for `GET /cases`, debouncing the search text. */
export function useCaseListParams(
  filters: CaseFilters,
  now: number,
): CaseListParams {
  const [search, setSearch] = useState(filters.search);

  if (filters.search === '' && search !== '') {
    setSearch('');
  }

  useEffect(() => {
    if (search === filters.search) {
      return;
    }
    const timerId = setTimeout(
      () => setSearch(filters.search),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timerId);
  }, [filters.search, search]);

  return toCaseListParams({ ...filters, search }, now);
}
