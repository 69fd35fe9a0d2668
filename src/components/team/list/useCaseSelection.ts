import { useCallback, useEffect, useState } from 'react';
import type { CaseView } from '../../../types/outbox';
import { useAndroidBack } from './useAndroidBack';
import type { TeamCases } from './useTeamCases';

/** About a quarter of the outbox's capacity, which leaves room for other unsent work. */
export const MAX_SELECTED_COUNT = 500;

interface SelectionState {
  /** `loading` while Select all fetches pages, and `incomplete` if one of them failed. */
  status: 'inactive' | 'active' | 'loading' | 'incomplete';
  caseIds: string[];
}

export interface CaseSelection extends Pick<SelectionState, 'status'> {
  isActive: boolean;
  cases: CaseView[];
  /** Enters select mode, or stays in it, with nothing selected. */
  resetSelection(): void;
  endSelection(): void;
  selectAll(): void;
  toggleCase(caseView: CaseView): void;
}

const INACTIVE: SelectionState = { status: 'inactive', caseIds: [] };
const EMPTY: SelectionState = { status: 'active', caseIds: [] };

function toggleId(caseIds: string[], caseId: string): string[] {
  return caseIds.includes(caseId)
    ? caseIds.filter(id => id !== caseId)
    : [...caseIds, caseId].slice(0, MAX_SELECTED_COUNT);
}

/** Only listed cases are selected: a change of filter clears the selection, so no hidden case is assigned. */
export function useCaseSelection({
  listKey,
  cases,
  hasNextPage,
  isFetching,
  fetchNextPage,
}: TeamCases): CaseSelection {
  const [{ status, caseIds }, setState] = useState(INACTIVE);
  const [selectionKey, setSelectionKey] = useState(listKey);
  const isActive = status !== 'inactive';
  const isLoading = status === 'loading';
  const loadedCount = Math.min(cases.length, MAX_SELECTED_COUNT);
  const needsNextPage = hasNextPage && loadedCount < MAX_SELECTED_COUNT;

  function selectAll(): void {
    setState({
      status: needsNextPage ? 'loading' : 'active',
      caseIds: cases.slice(0, loadedCount).map(({ id }) => id),
    });
  }

  if (selectionKey !== listKey) {
    setSelectionKey(listKey);
    setState(isActive ? EMPTY : INACTIVE);
  } else if (isLoading && (!needsNextPage || caseIds.length !== loadedCount)) {
    selectAll();
  }

  useEffect(() => {
    if (isLoading && !isFetching) {
      fetchNextPage().then(({ isError }) =>
        setState(state =>
          isError && state.status === 'loading'
            ? { ...state, status: 'incomplete' }
            : state,
        ),
      );
    }
  }, [isLoading, isFetching, loadedCount, fetchNextPage]);

  const endSelection = useCallback(() => setState(INACTIVE), []);
  const toggleCase = useCallback(
    ({ id }: CaseView) =>
      setState(state => ({
        status: 'active',
        caseIds: toggleId(state.caseIds, id),
      })),
    [],
  );
  useAndroidBack(isActive, endSelection);

  const selectedIds = new Set(caseIds);
  return {
    status,
    isActive,
    cases: cases.filter(({ id }) => selectedIds.has(id)),
    resetSelection: () => setState(EMPTY),
    endSelection,
    selectAll,
    toggleCase,
  };
}
