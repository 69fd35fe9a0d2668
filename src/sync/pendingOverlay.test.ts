import { addPendingEntries, applyPendingWrites } from './pendingOverlay';

const SERVER_CASE = {
  id: 'case',
  stage: 'Decision',
  status: 'Open',
  timeline: [],
};
const AUTHOR = { id: 'user', displayName: 'Leila Mansour' };

function createApproval(fields) {
  return {
    id: 'item',
    kind: 'status',
    payload: { status: 'Approved', closesCase: true },
    baseState: SERVER_CASE,
    state: 'pending',
    lastError: null,
    ...fields,
  };
}

describe('applyPendingWrites', () => {
  it('shows a pending decision as a closed case', () => {
    expect(applyPendingWrites(SERVER_CASE, [createApproval()])).toMatchObject({
      stage: 'Closed',
      status: 'Approved',
    });
  });

  it('applies a change that will be retried automatically', () => {
    const item = createApproval({ state: 'failed', lastError: 'no_response' });

    expect(applyPendingWrites(SERVER_CASE, [item]).status).toBe('Approved');
  });

  it.each([
    { state: 'conflict', lastError: 'stale_row_version' },
    { state: 'failed', lastError: 'role_not_allowed' },
  ])('does not apply a change with $lastError', fields => {
    expect(
      applyPendingWrites(SERVER_CASE, [createApproval(fields)]).status,
    ).toBe('Open');
  });

  it('does not apply a change that the server case already includes', () => {
    const serverCase = { ...SERVER_CASE, timeline: [{ id: 'item' }] };

    expect(applyPendingWrites(serverCase, [createApproval()]).status).toBe(
      'Open',
    );
  });

  it('returns the same object while the case and its items are unchanged', () => {
    const item = createApproval();

    expect(applyPendingWrites(SERVER_CASE, [item])).toBe(
      applyPendingWrites(SERVER_CASE, [item]),
    );
  });
});

describe('addPendingEntries', () => {
  it('lists unsent items first, newest first', () => {
    const items = [
      createApproval({ id: 'older' }),
      createApproval({ id: 'newer' }),
    ];

    const timeline = addPendingEntries([{ id: 'sent' }], items, AUTHOR);

    expect(timeline.map(entry => entry.id)).toEqual(['newer', 'older', 'sent']);
  });

  it('shows an item once, as unsent, if a read returns it before its acknowledgement', () => {
    const item = createApproval();

    expect(addPendingEntries([{ id: item.id }], [item], AUTHOR)).toMatchObject([
      { unsentItem: item },
    ]);
  });
});
