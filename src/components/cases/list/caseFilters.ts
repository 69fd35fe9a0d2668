import type { CaseListParams, CaseStatus, Stage } from '../../../types/api';
import { isDecision } from '../../../utils/decisions';
import { getStartOfDay } from '../../../utils/formatDate';
import { getSearchTerms } from '../../../utils/searchText';
import { STAGES } from '../caseAppearance';

export const DUE_PRESETS = [
  'overdue',
  'today',
  'next7Days',
  'next30Days',
] as const;

/** Each bound is a time, in epoch milliseconds, on a day that the range includes. At least one is set. */
export interface DueRange {
  from?: number;
  to?: number;
}

export type DueFilter = (typeof DUE_PRESETS)[number] | DueRange;
export type CaseSort = NonNullable<CaseListParams['sort']>;

export interface CaseFilters {
  search: string;
  stages: Stage[];
  statuses: CaseStatus[];
  due: DueFilter | undefined;
  sort: CaseSort;
}

export const DEFAULT_FILTERS: CaseFilters = {
  search: '',
  stages: [],
  statuses: [],
  due: undefined,
  sort: 'dueAt',
};

const PRESET_LAST_DAY_OFFSETS = { today: 0, next7Days: 7, next30Days: 30 };

export function hasActiveFilters({
  search,
  stages,
  statuses,
  due,
}: CaseFilters): boolean {
  return (
    getSearchTerms(search).length > 0 ||
    stages.length > 0 ||
    statuses.length > 0 ||
    due !== undefined
  );
}

/** Returns the stages to request. None means all but Closed, which would hide every decided case. */
function getRequestedStages({ stages, statuses }: CaseFilters): Stage[] {
  return stages.length === 0 && statuses.some(isDecision)
    ? [...STAGES]
    : stages;
}

/** Returns the first and last millisecond that `due` accepts. Overdue has no bounds: it is a rule of its own. */
export function getDueBounds(
  due: DueFilter | undefined,
  now: number,
): DueRange {
  if (due === undefined || due === 'overdue') {
    return {};
  }
  const { from, to } =
    typeof due === 'string'
      ? { from: now, to: getStartOfDay(now, PRESET_LAST_DAY_OFFSETS[due]) }
      : due;
  return {
    from: from === undefined ? undefined : getStartOfDay(from),
    to: to === undefined ? undefined : getStartOfDay(to, 1) - 1,
  };
}

/** The result is the same for every `now` of one day, so it can be part of a query key. */
export function toCaseListParams(
  filters: CaseFilters,
  now: number,
): CaseListParams {
  const { search, statuses, due, sort } = filters;
  const stages = getRequestedStages(filters);
  const { from, to } = getDueBounds(due, now);
  return {
    sort,
    ...(getSearchTerms(search).length > 0 && { search: search.trim() }),
    ...(stages.length > 0 && { stage: stages }),
    ...(statuses.length > 0 && { status: statuses }),
    ...(due === 'overdue' && { overdue: true }),
    ...(from !== undefined && { dueFrom: new Date(from).toISOString() }),
    ...(to !== undefined && { dueTo: new Date(to).toISOString() }),
  };
}

/** Sets one bound of `range`. If that passes the other bound, the other moves with it. */
export function setRangeBound(
  range: DueRange,
  bound: keyof DueRange,
  time: number,
): DueRange {
  const nextRange = { ...range, [bound]: time };
  const { from = -Infinity, to = Infinity } = nextRange;
  return from > to ? { from: time, to: time } : nextRange;
}
