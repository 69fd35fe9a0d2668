import { useMemo } from 'react';
import { useCaseList, type CaseListResult } from '../../../hooks/useCaseList';
import type { Case } from '../../../types/api';
import type { CaseFilters } from './caseFilters';
import {
  appendClosedCases,
  createCaseIndex,
  filterCaseSections,
  groupCaseIndex,
  type CaseSection,
} from './caseIndex';
import { useCaseListParams } from './useCaseFilters';

interface CaseSections {
  sections: CaseSection[];
  /** The server's list, while the filters include closed cases. */
  closedList: CaseListResult | undefined;
}

/** Filters the user's `openCases` on the phone, and fetches their closed cases when `filters` include them. */
export function useCaseSections(
  openCases: Case[] | undefined,
  filters: CaseFilters,
  now: number,
): CaseSections {
  const { sort } = filters;
  const params = useCaseListParams(filters, now);
  const includesClosed = params.stage?.includes('Closed') ?? false;
  // Sorting by due date would list the most recently closed cases last.
  const serverList = useCaseList(
    includesClosed
      ? { ...params, scope: 'mine', stage: ['Closed'], sort: 'modifiedOn' }
      : {},
    { enabled: includesClosed },
  );
  const closedList = includesClosed ? serverList : undefined;
  const closedCases = closedList?.data;
  const closedCount = closedList?.totalCount;

  const index = useMemo(
    () => createCaseIndex(openCases ?? [], sort),
    [openCases, sort],
  );
  const groups = useMemo(
    () => groupCaseIndex(index, sort, now),
    [index, sort, now],
  );
  const sections = useMemo(() => {
    const openSections = filterCaseSections(groups, filters, now);
    return closedCases
      ? appendClosedCases(
          openSections,
          closedCases,
          closedCount ?? closedCases.length,
        )
      : openSections;
  }, [groups, filters, now, closedCases, closedCount]);

  return { sections, closedList };
}
