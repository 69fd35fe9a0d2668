import {
  DEFAULT_FILTERS,
  hasActiveFilters,
  setRangeBound,
  toCaseListParams,
} from './caseFilters';

const getTime = (day, hour = 0) => new Date(2027, 0, day, hour).getTime();
const formatIso = time => new Date(time).toISOString();
const getParams = (changes, now = getTime(8, 10)) =>
  toCaseListParams({ ...DEFAULT_FILTERS, ...changes }, now);

describe('toCaseListParams', () => {
  it('omits the filters that are off', () => {
    expect(getParams({ search: ' \u200b' })).toStrictEqual({ sort: 'dueAt' });
  });

  it('passes search, stages, statuses and overdue', () => {
    expect(
      getParams({
        search: ' hotel ',
        stages: ['Review'],
        statuses: ['OnHold'],
        due: 'overdue',
      }),
    ).toEqual({
      sort: 'dueAt',
      search: 'hotel',
      stage: ['Review'],
      status: ['OnHold'],
      overdue: true,
    });
  });

  it('extends a date range to whole local days', () => {
    expect(
      getParams({ due: { from: getTime(10, 15), to: getTime(12, 9) } }),
    ).toMatchObject({
      dueFrom: formatIso(getTime(10)),
      dueTo: formatIso(getTime(13) - 1),
    });
  });

  it('returns the same parameters for a preset all day', () => {
    expect(getParams({ due: 'next7Days' }, getTime(8, 1))).toEqual(
      getParams({ due: 'next7Days' }, getTime(8, 23)),
    );
  });

  it('includes closed cases for a status that only they have', () => {
    expect(getParams({ statuses: ['Approved'] }).stage).toContain('Closed');
  });
});

describe('hasActiveFilters', () => {
  it('does not count the sort order', () => {
    expect(hasActiveFilters({ ...DEFAULT_FILTERS, sort: 'modifiedOn' })).toBe(
      false,
    );
  });
});

describe('setRangeBound', () => {
  it('keeps the other bound of a valid range', () => {
    expect(setRangeBound({ from: 1 }, 'to', 5)).toEqual({ from: 1, to: 5 });
  });

  it('moves the other bound instead of inverting the range', () => {
    expect(setRangeBound({ from: 1, to: 5 }, 'from', 9)).toEqual({
      from: 9,
      to: 9,
    });
  });
});
