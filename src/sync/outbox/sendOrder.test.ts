import { listSendableItems } from './sendOrder';

function createItem(kind, state = 'pending', caseId = 'first-case') {
  return { kind, state, caseId };
}

describe('listSendableItems', () => {
  it.each(['stage', 'status', 'assign'])(
    'omits a %s change that follows a failed item of its case',
    kind => {
      expect(
        listSendableItems([createItem('upload', 'failed'), createItem(kind)]),
      ).toEqual([]);
    },
  );

  it.each(['note', 'upload'])(
    'includes a %s that follows a status conflict',
    kind => {
      const item = createItem(kind);

      expect(
        listSendableItems([createItem('status', 'conflict'), item]),
      ).toEqual([item]);
    },
  );

  it('omits an upload that follows a stage conflict', () => {
    expect(
      listSendableItems([
        createItem('stage', 'conflict'),
        createItem('upload'),
      ]),
    ).toEqual([]);
  });

  it('omits an upload that follows a blocked stage change', () => {
    expect(
      listSendableItems([
        createItem('status', 'conflict'),
        createItem('stage'),
        createItem('upload'),
      ]),
    ).toEqual([]);
  });

  it('includes an upload of the category that a rejected stage change lacks', () => {
    const stageChange = {
      ...createItem('stage', 'failed'),
      missingCategories: ['Trade licence'],
    };
    const upload = {
      ...createItem('upload'),
      payload: { category: 'Trade licence' },
    };

    expect(listSendableItems([stageChange, upload])).toEqual([upload]);
  });

  it('includes the items of other cases', () => {
    const item = createItem('stage', 'pending', 'second-case');

    expect(listSendableItems([createItem('stage', 'conflict'), item])).toEqual([
      item,
    ]);
  });
});
