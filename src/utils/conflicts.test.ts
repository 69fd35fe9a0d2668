import { getReapplyBlocker, listRemoteChanges } from './conflicts';

const baseState = {
  stage: 'Review',
  status: 'Open',
  ownerId: 'leila',
  ownerName: 'Leila',
};
const item = {
  kind: 'stage',
  payload: { stage: 'Inspection' },
  baseState,
  baseModifiedOn: '2027-01-05T09:00:00Z',
};
const rule = {
  allowedActions: ['stage', 'status', 'assign'],
  nextStages: ['Inspection'],
  statusOptions: [],
  blockingCategories: [],
};

function createCase(fields = {}) {
  return { ...baseState, timeline: [], documents: [], ...fields };
}

describe('listRemoteChanges', () => {
  const entry = {
    kind: 'status',
    newValue: 'OnHold',
    createdAt: '2027-01-05T09:30:00Z',
  };

  it('lists each changed field with the entry that set it', () => {
    const serverCase = createCase({
      status: 'OnHold',
      ownerId: 'omar',
      timeline: [entry],
    });

    expect(listRemoteChanges(item, serverCase)).toEqual([
      { kind: 'status', entry },
      { kind: 'assign' },
    ]);
  });

  it.each([
    [
      'predates the case that the user saw',
      { createdAt: '2027-01-01T09:00:00Z' },
    ],
    ['set another value', { newValue: 'Withdrawn' }],
  ])('ignores an entry that %s', (_description, fields) => {
    const serverCase = createCase({
      status: 'OnHold',
      timeline: [{ ...entry, ...fields }],
    });

    expect(listRemoteChanges(item, serverCase)).toEqual([{ kind: 'status' }]);
  });

  it('lists a decision and its closure as one change', () => {
    const serverCase = createCase({ stage: 'Closed', status: 'Approved' });

    expect(listRemoteChanges(item, serverCase)).toEqual([{ kind: 'status' }]);
  });
});

describe('getReapplyBlocker', () => {
  it.each([
    [null, {}],
    ['roleNotAllowed', { allowedActions: ['note'] }],
    ['valueNotAllowed', { nextStages: ['Intake'] }],
    ['documentsMissing', { blockingCategories: ['Trade licence'] }],
  ])(
    'returns %s for a stage change under a rule with %j',
    (expected, fields) => {
      expect(
        getReapplyBlocker(item, createCase(), { ...rule, ...fields }),
      ).toBe(expected);
    },
  );

  it('blocks a status that the rule does not offer', () => {
    const decision = {
      ...item,
      kind: 'status',
      payload: { status: 'Approved' },
    };

    expect(getReapplyBlocker(decision, createCase(), rule)).toBe(
      'valueNotAllowed',
    );
  });

  it('blocks an assignment to the current owner', () => {
    const assignment = {
      ...item,
      kind: 'assign',
      payload: { ownerId: 'omar' },
    };

    expect(
      getReapplyBlocker(assignment, createCase({ ownerId: 'omar' }), rule),
    ).toBe('alreadyApplied');
  });
});
