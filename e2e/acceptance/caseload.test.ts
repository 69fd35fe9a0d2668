import { screen } from '@testing-library/react-native';
import { listCachedCases, reloadCase } from '../../src/sync/cache/caseCache';
import { refreshCache } from '../../src/sync/cache/refreshCache';
import { createCase, createUser, crm, renderApp } from '../support';
import { trackCardRenders } from '../support/jest/cardRenders';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import {
  enqueueNote,
  getSession,
  listOutboxItems,
  readCachedCase,
  waitUntilSynced,
} from '../support/phone/runtimeAccess';

async function reassignToColleague(user, caseId) {
  const colleague = await createUser('coordinator', { teamId: user.teamId });
  await crm.changeCase(caseId, {
    actorId: colleague.id,
    ownerId: colleague.id,
  });
}

describe('the caseload', () => {
  it('is on the phone in full after an offline restart, beyond its first page', async () => {
    const { phone, user } = await createSyncedPhone();
    await Promise.all(Array.from({ length: 59 }, () => createCase(user)));
    await refreshCache(getSession(phone));
    await waitUntilSynced(phone);

    phone.setAirplaneMode(true);
    await phone.restart();

    expect(listCachedCases(getSession(phone).queryClient)).toHaveLength(60);
  });

  it('is not downloaded again when nothing has changed', async () => {
    const { phone } = await createSyncedPhone();

    await refreshCache(getSession(phone));

    expect(phone.network.getRequests('GET /caseload').at(-1).statusCode).toBe(
      304,
    );
  });

  it('takes a change made in the office on reconnect', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    await crm.changeCase(caseId, { actorId: user.id, status: 'OnHold' });

    phone.setAirplaneMode(false);
    await waitUntilSynced(phone);

    expect(readCachedCase(phone, caseId).status).toBe('OnHold');
  });

  it('loses a case that was reassigned away', async () => {
    const { phone, user, caseId, testCase } = await createSyncedPhone();
    await reassignToColleague(user, caseId);

    await refreshCache(getSession(phone));

    expect([...phone.storage.entries.values()].join()).not.toContain(
      testCase.reference,
    );
  });

  it('keeps the unsent work of a case that was reassigned away, with the reason', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    await enqueueNote(phone, caseId);
    await reassignToColleague(user, caseId);

    phone.setAirplaneMode(false);
    await waitUntilSynced(phone);

    expect(readCachedCase(phone, caseId)).toBeNull();
    expect(listOutboxItems(phone)).toMatchObject([
      { state: 'failed', lastError: 'not_found' },
    ]);
  });

  it('does not regain a reassigned case from a slow refresh', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    await crm.changeCase(caseId, { actorId: user.id, status: 'OnHold' });
    const response = phone.network.holdResponse('GET /caseload');
    const refresh = refreshCache(getSession(phone));
    await response.waitUntilHeld();
    await reassignToColleague(user, caseId);
    await reloadCase(getSession(phone), caseId);

    response.release();
    await refresh;

    expect(readCachedCase(phone, caseId)).toBeNull();
  });
});

describe('saving a note', () => {
  it('rewrites only its own cached case', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    await createCase(user);
    await refreshCache(getSession(phone));
    const setItem = jest.spyOn(phone.storage, 'setItem');

    await enqueueNote(phone, caseId);
    await waitUntilSynced(phone);

    const cacheKeys = setItem.mock.calls
      .map(([key]) => key)
      .filter(key => key.startsWith('cache/'));
    expect(cacheKeys).toEqual([expect.stringContaining(caseId)]);
  });

  it('re-renders only its own card', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    await createCase(user);
    await refreshCache(getSession(phone));
    await renderApp(phone).findByText(/2 cases saved for offline/);
    const listRenderedCaseIds = trackCardRenders(screen.UNSAFE_root);

    await enqueueNote(phone, caseId);
    await waitUntilSynced(phone);
    await screen.findByText(/2 cases saved for offline/);

    expect(listRenderedCaseIds()).toEqual([caseId]);
  });
});
