import {
  reloadCase,
  storeAcknowledgedCase,
} from '../../src/sync/cache/caseCache';
import { refreshCache } from '../../src/sync/cache/refreshCache';
import { createCase, crm, signInAs } from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import { createTeam } from '../support/jest/team';
import {
  enqueueNote,
  enqueueWrite,
  getSession,
  readCachedCase,
  waitUntilSynced,
} from '../support/phone/runtimeAccess';

async function sendStageChange(phone, caseId, stage) {
  await enqueueWrite(phone, caseId, { kind: 'stage', payload: { stage } });
  await getSession(phone).outbox.waitUntilIdle();
}

describe('an acknowledged write', () => {
  it.each([
    ['caseload refresh', 'GET /caseload', refreshCache],
    ['read of its case', 'GET /cases/', reloadCase],
  ])('is not undone by a slow %s', async (_name, pattern, startRead) => {
    const { phone, user, caseId } = await createSyncedPhone();
    await crm.changeCase(caseId, {
      actorId: user.id,
      note: 'Changes the ETag.',
    });
    const response = phone.network.holdResponse(pattern);
    const read = startRead(getSession(phone), caseId);
    await response.waitUntilHeld();
    await sendStageChange(phone, caseId, 'Review');

    response.release();
    await read;

    expect(readCachedCase(phone, caseId).stage).toBe('Review');
  });

  it('is not undone by the slow first load of a list', async () => {
    const { supervisor } = await createTeam();
    const { id: caseId } = await createCase(supervisor);
    await createCase(supervisor);
    const { phone, app } = await signInAs(supervisor);
    await waitUntilSynced(phone);
    const response = phone.network.holdResponse('scope=team');
    await app.press('Team Queue');
    await response.waitUntilHeld();
    await sendStageChange(phone, caseId, 'Closed');

    response.release();

    expect(await app.findByText(/Whole team · \d/)).toHaveTextContent(/· 1$/);
  });

  it('reloads its case if another response has evicted it', async () => {
    const { phone, caseId, testCase } = await createSyncedPhone();
    await storeAcknowledgedCase(getSession(phone), caseId, null);

    await storeAcknowledgedCase(getSession(phone), caseId, testCase);

    expect(readCachedCase(phone, caseId)).toMatchObject({ id: caseId });
  });
});

describe('a change made in the office', () => {
  it('is not undone by a slow acknowledgement of an earlier write', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    const response = phone.network.holdResponse('/notes');
    await enqueueNote(phone, caseId);
    await response.waitUntilHeld();
    await crm.changeCase(caseId, { actorId: user.id, status: 'OnHold' });
    await refreshCache(getSession(phone));

    response.release();
    await waitUntilSynced(phone);

    expect(readCachedCase(phone, caseId).status).toBe('OnHold');
  });

  it.each([
    ['caseload refresh', 'GET /caseload', refreshCache, reloadCase],
    ['read of its case', 'GET /cases/', reloadCase, refreshCache],
  ])(
    'is not undone by a slow %s',
    async (_name, pattern, startSlowRead, startFastRead) => {
      const { phone, user, caseId } = await createSyncedPhone({
        modifiedOn: '2020-01-01T00:00:00Z',
      });
      await crm.changeCase(caseId, {
        actorId: user.id,
        note: 'Changes the ETag.',
      });
      const response = phone.network.holdResponse(pattern);
      const slowRead = startSlowRead(getSession(phone), caseId);
      await response.waitUntilHeld();
      await crm.changeCase(caseId, { actorId: user.id, status: 'OnHold' });
      await startFastRead(getSession(phone), caseId);

      response.release();
      await slowRead;

      expect(readCachedCase(phone, caseId).status).toBe('OnHold');
    },
  );
});
