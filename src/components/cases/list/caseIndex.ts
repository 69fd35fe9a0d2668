import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Case } from '../../../types/api';
import { getStartOfDay } from '../../../utils/formatDate';
import { isOverdue } from '../../../utils/overdue';
import {
  getSearchTerms,
  matchesSearchTerms,
  normalizeSearchText,
} from '../../../utils/searchText';
import { getDueBounds, type CaseFilters, type CaseSort } from './caseFilters';

const SECTION_KEYS = [
  'overdue',
  'today',
  'next7Days',
  'later',
  'noDueDate',
  'recentlyUpdated',
  'closed',
] as const;

type SectionKey = (typeof SECTION_KEYS)[number];

export interface CaseSection {
  key: SectionKey;
  data: Case[];
  /** Exceeds the length of `data` while the server has further pages. */
  totalCount: number;
}

interface IndexEntry {
  caseItem: Case;
  searchText: string;
  /** Epoch milliseconds. */
  dueTime: number | null;
  modifiedTime: number;
}

interface IndexSection {
  key: SectionKey;
  entries: IndexEntry[];
}

/** Memoized, so a change to one case does not normalize the others again. */
const createIndexEntry = weakMapMemoize((caseItem: Case): IndexEntry => {
  const { reference, title, applicantName, premisesAddress, dueAt } = caseItem;
  return {
    caseItem,
    searchText: normalizeSearchText(
      `${reference} ${title} ${applicantName} ${premisesAddress}`,
    ),
    dueTime: dueAt === null ? null : Date.parse(dueAt),
    modifiedTime: Date.parse(caseItem.modifiedOn),
  };
});

/** Normalizes and sorts `cases` ahead of filtering, so that a keystroke costs only substring tests. */
export function createCaseIndex(
  cases: readonly Case[],
  sort: CaseSort,
): IndexEntry[] {
  const getSortKey = ({ dueTime, modifiedTime }: IndexEntry): number =>
    sort === 'dueAt' ? (dueTime ?? Number.MAX_SAFE_INTEGER) : -modifiedTime;

  return cases
    .map(caseItem => createIndexEntry(caseItem))
    .sort(
      (first, second) =>
        getSortKey(first) - getSortKey(second) ||
        (first.caseItem.reference < second.caseItem.reference ? -1 : 1),
    );
}

/** Splits `index` into the list's sections, keeping its order within each. */
export function groupCaseIndex(
  index: readonly IndexEntry[],
  sort: CaseSort,
  now: number,
): IndexSection[] {
  const todayEnd = getStartOfDay(now, 1);
  const weekEnd = getStartOfDay(now, 8);

  const getSectionKey = ({ caseItem, dueTime }: IndexEntry): SectionKey => {
    if (caseItem.stage === 'Closed') {
      return 'closed';
    }
    if (sort === 'modifiedOn') {
      return 'recentlyUpdated';
    }
    if (dueTime === null) {
      return 'noDueDate';
    }
    if (dueTime < todayEnd) {
      return isOverdue(caseItem, now) ? 'overdue' : 'today';
    }
    return dueTime < weekEnd ? 'next7Days' : 'later';
  };

  const entryKeys = index.map(getSectionKey);
  return SECTION_KEYS.map(key => ({
    key,
    entries: index.filter(
      (_entry, entryIndex) => entryKeys[entryIndex] === key,
    ),
  }));
}

/** Returns the cases that match `filters`, without the sections left empty. */
export function filterCaseSections(
  sections: readonly IndexSection[],
  filters: CaseFilters,
  now: number,
): CaseSection[] {
  const { stages, statuses, due } = filters;
  const terms = getSearchTerms(filters.search);
  const { from = -Infinity, to = Infinity } = getDueBounds(due, now);

  const isMatch = ({ caseItem, searchText, dueTime }: IndexEntry): boolean =>
    (stages.length === 0 || stages.includes(caseItem.stage)) &&
    (statuses.length === 0 || statuses.includes(caseItem.status)) &&
    (due === undefined ||
      (dueTime !== null && dueTime >= from && dueTime <= to)) &&
    matchesSearchTerms(searchText, terms) &&
    (due !== 'overdue' || isOverdue(caseItem, now));

  return sections.flatMap(({ key, entries }) => {
    const data = entries.filter(isMatch).map(entry => entry.caseItem);
    return data.length > 0 ? [{ key, data, totalCount: data.length }] : [];
  });
}

/** Adds the server's `closedCases` after those that an unsent change closes. */
export function appendClosedCases(
  sections: CaseSection[],
  closedCases: readonly Case[],
  totalCount: number,
): CaseSection[] {
  if (closedCases.length === 0) {
    return sections;
  }
  const closedIds = new Set(closedCases.map(({ id }) => id));
  const closingCases =
    sections
      .find(({ key }) => key === 'closed')
      ?.data.filter(({ id }) => !closedIds.has(id)) ?? [];
  return [
    ...sections.filter(({ key }) => key !== 'closed'),
    {
      key: 'closed',
      data: [...closingCases, ...closedCases],
      totalCount: closingCases.length + totalCount,
    },
  ];
}
