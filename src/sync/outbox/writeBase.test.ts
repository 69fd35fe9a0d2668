import { captureWriteBase, getSendVersion } from './writeBase';

const SEEN_CASE = {
  stage: 'Review',
  status: 'Open',
  ownerId: 'owner',
  ownerName: 'Owner',
  rowVersion: 'v2',
  modifiedOn: '2027-01-02T09:00:00Z',
};
const NEWER_VERSION = { rowVersion: 'v3', modifiedOn: '2027-01-03T09:00:00Z' };

describe('captureWriteBase', () => {
  it('inherits the version of a queued state change', () => {
    const unsentItems = [{ kind: 'status', baseRowVersion: 'v1' }];

    expect(captureWriteBase({ ...SEEN_CASE, unsentItems }).baseRowVersion).toBe(
      'v1',
    );
  });

  it('inherits the older version if only the first change was re-applied', () => {
    const unsentItems = [
      { kind: 'status', baseRowVersion: 'v2' },
      { kind: 'stage', baseRowVersion: 'v1' },
    ];

    expect(captureWriteBase({ ...SEEN_CASE, unsentItems }).baseRowVersion).toBe(
      'v1',
    );
  });

  it('ignores the version of a queued note', () => {
    const unsentItems = [{ kind: 'note', baseRowVersion: 'v1' }];

    expect(captureWriteBase({ ...SEEN_CASE, unsentItems }).baseRowVersion).toBe(
      'v2',
    );
  });
});

describe('getSendVersion', () => {
  const item = captureWriteBase(SEEN_CASE);

  it('takes the version of a cached case in the state that the user saw', () => {
    expect(getSendVersion(item, { ...SEEN_CASE, ...NEWER_VERSION })).toBe('v3');
  });

  it.each([{ stage: 'Intake' }, { status: 'OnHold' }, { ownerId: null }])(
    'keeps the base version if the cached case has %j',
    change => {
      expect(
        getSendVersion(item, { ...SEEN_CASE, ...NEWER_VERSION, ...change }),
      ).toBe('v2');
    },
  );

  it('keeps the base version if the cached case is older', () => {
    expect(
      getSendVersion(item, {
        ...SEEN_CASE,
        rowVersion: 'v1',
        modifiedOn: '2027-01-01T09:00:00Z',
      }),
    ).toBe('v2');
  });
});
