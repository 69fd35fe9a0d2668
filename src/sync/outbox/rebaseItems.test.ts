import { rebaseLaterItems } from './rebaseItems';

const INITIAL_STATE = {
  stage: 'Intake',
  status: 'Open',
  ownerId: 'first',
  ownerName: 'First',
};
const ON_HOLD = { status: 'OnHold' };
const REVIEW = { stage: 'Review' };

function createItem(kind, payload, seenFields = {}) {
  return {
    kind,
    payload,
    caseId: 'case',
    state: 'pending',
    baseState: { ...INITIAL_STATE, ...seenFields },
  };
}

describe('rebaseLaterItems', () => {
  it.each([
    ['stage', REVIEW],
    ['status', ON_HOLD],
    ['assign', { ownerId: 'second', ownerName: 'Second' }],
  ])('removes the effect of a discarded %s item', (kind, payload) => {
    const items = [
      createItem(kind, payload),
      createItem('status', { status: 'Withdrawn' }, payload),
    ];

    expect(rebaseLaterItems(items[0], items)).toEqual([
      { ...items[1], baseState: INITIAL_STATE },
    ]);
  });

  it('stops after the next item of the same kind', () => {
    const items = [
      createItem('status', ON_HOLD),
      createItem('status', { status: 'Withdrawn' }, ON_HOLD),
      createItem('status', ON_HOLD, { status: 'Withdrawn' }),
      createItem('stage', REVIEW, ON_HOLD),
    ];

    expect(rebaseLaterItems(items[0], items)).toEqual([
      { ...items[1], baseState: INITIAL_STATE },
    ]);
  });

  it("ignores an item that was made over a colleague's value", () => {
    const items = [
      { ...createItem('status', ON_HOLD), state: 'failed' },
      createItem('stage', REVIEW, { status: 'Withdrawn' }),
    ];

    expect(rebaseLaterItems(items[0], items)).toEqual([]);
  });

  it('ignores the items of other cases', () => {
    const items = [
      createItem('status', ON_HOLD),
      { ...createItem('stage', REVIEW, ON_HOLD), caseId: 'other' },
    ];

    expect(rebaseLaterItems(items[0], items)).toEqual([]);
  });

  it('changes nothing for a discarded conflict', () => {
    const items = [
      { ...createItem('status', ON_HOLD), state: 'conflict' },
      createItem('stage', REVIEW, ON_HOLD),
    ];

    expect(rebaseLaterItems(items[0], items)).toEqual([]);
  });
});
