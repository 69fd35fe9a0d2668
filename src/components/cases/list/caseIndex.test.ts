import { DEFAULT_FILTERS } from './caseFilters';
import {
  appendClosedCases,
  createCaseIndex,
  filterCaseSections,
  groupCaseIndex,
} from './caseIndex';

const getIsoTime = (day, hour = 12, minute = 0) =>
  new Date(2027, 0, day, hour, minute).toISOString();
const now = Date.parse(getIsoTime(8));

function createCase(id, fields = {}) {
  return {
    id,
    reference: id,
    title: '',
    applicantName: '',
    premisesAddress: '',
    stage: 'Review',
    status: 'Open',
    dueAt: null,
    modifiedOn: getIsoTime(1),
    ...fields,
  };
}

function getSections(cases, changes = {}) {
  const filters = { ...DEFAULT_FILTERS, ...changes };
  return filterCaseSections(
    groupCaseIndex(createCaseIndex(cases, filters.sort), filters.sort, now),
    filters,
    now,
  );
}

const listIds = sections =>
  sections.flatMap(({ data }) => data.map(({ id }) => id));

describe('sections', () => {
  it.each([
    ['a minute ago', 'overdue', getIsoTime(8, 11, 59)],
    ['tonight', 'today', getIsoTime(8, 23, 59)],
    ['at midnight', 'next7Days', getIsoTime(9, 0)],
    ['late on the seventh day', 'next7Days', getIsoTime(15, 23, 59)],
    ['on the eighth day', 'later', getIsoTime(16, 0)],
    ['on no date', 'noDueDate', null],
  ])('puts a case due %s under %s', (_name, expected, dueAt) => {
    expect(getSections([createCase('a', { dueAt })])).toMatchObject([
      { key: expected },
    ]);
  });

  it('never lists a closed case as overdue', () => {
    expect(
      getSections([createCase('a', { stage: 'Closed', dueAt: getIsoTime(1) })]),
    ).toMatchObject([{ key: 'closed' }]);
  });
});

describe('sorting', () => {
  it('orders by due date, then by reference, with undated cases last', () => {
    const cases = [
      createCase('a'),
      createCase('c', { dueAt: getIsoTime(11) }),
      createCase('b', { dueAt: getIsoTime(11) }),
      createCase('d', { dueAt: getIsoTime(10) }),
    ];

    expect(listIds(getSections(cases))).toEqual(['d', 'b', 'c', 'a']);
  });

  it('orders by last update, newest first, whatever is due', () => {
    const cases = [
      createCase('a', { dueAt: getIsoTime(1) }),
      createCase('b', { modifiedOn: getIsoTime(7) }),
    ];

    expect(listIds(getSections(cases, { sort: 'modifiedOn' }))).toEqual([
      'b',
      'a',
    ]);
  });
});

describe('filtering', () => {
  it.each(['reference', 'title', 'applicantName', 'premisesAddress'])(
    'searches %s',
    field => {
      const cases = [createCase('a'), createCase('b', { [field]: 'Marína' })];

      expect(listIds(getSections(cases, { search: 'marina' }))).toEqual(['b']);
    },
  );

  it('requires both a chosen stage and a chosen status', () => {
    const cases = [
      createCase('a'),
      createCase('b', { status: 'OnHold' }),
      createCase('c', { stage: 'Intake', status: 'OnHold' }),
    ];

    expect(
      listIds(
        getSections(cases, {
          stages: ['Review', 'Decision'],
          statuses: ['OnHold'],
        }),
      ),
    ).toEqual(['b']);
  });

  it('keeps only overdue cases', () => {
    const cases = [
      createCase('a'),
      createCase('b', { dueAt: getIsoTime(8, 11) }),
      createCase('c', { dueAt: getIsoTime(8, 13) }),
    ];

    expect(listIds(getSections(cases, { due: 'overdue' }))).toEqual(['b']);
  });

  it('includes the whole first and last day of a date range', () => {
    const cases = [
      createCase('a', { dueAt: getIsoTime(9, 23, 59) }),
      createCase('b', { dueAt: getIsoTime(10, 0) }),
      createCase('c', { dueAt: getIsoTime(11, 23, 59) }),
      createCase('d', { dueAt: getIsoTime(12, 0) }),
      createCase('e'),
    ];
    const due = {
      from: Date.parse(getIsoTime(10)),
      to: Date.parse(getIsoTime(11)),
    };

    expect(listIds(getSections(cases, { due }))).toEqual(['b', 'c']);
  });
});

describe('appendClosedCases', () => {
  it('lists a case once if both the phone and the server have it', () => {
    const closedCase = createCase('b', { stage: 'Closed' });

    expect(
      listIds(
        appendClosedCases(
          getSections([createCase('a'), closedCase]),
          [closedCase],
          1,
        ),
      ),
    ).toEqual(['a', 'b']);
  });

  it('counts the pages that are not loaded yet', () => {
    expect(appendClosedCases([], [createCase('a')], 80)).toMatchObject([
      { totalCount: 80 },
    ]);
  });
});
