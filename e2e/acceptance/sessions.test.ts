import { randomUUID } from 'node:crypto';
import { selectDrafts } from '../../src/store/selectors';
import { refreshCache } from '../../src/sync/cache/refreshCache';
import {
  createCase,
  createPdf,
  createUser,
  crm,
  waitForTimeline,
  waitUntil,
} from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import {
  enqueueNote,
  getSession,
  listOutboxItems,
  waitUntilSynced,
} from '../support/phone/runtimeAccess';
import { queueUploads } from '../support/uploads';

const REFRESH_REQUEST = 'POST /auth/refresh';

function getStatus(phone) {
  return phone.runtime.store.getState().session.status;
}

function readStoredText(phone) {
  return [...phone.storage.entries].flat().join();
}

async function expireSessionWithUnsentWork() {
  const { phone, user, caseId } = await createSyncedPhone();
  await getSession(phone).drafts.saveDraft({
    kind: 'note',
    id: randomUUID(),
    caseId,
    text: 'Draft',
  });
  await crm.revokeGrants(user.id);
  const itemId = await enqueueNote(phone, caseId);
  await waitUntil(() => getStatus(phone) === 'expired');
  return { phone, user, caseId, itemId };
}

describe('a token refresh', () => {
  it('keeps the session when it gets a 5xx', async () => {
    const { phone, user } = await createSyncedPhone();
    await crm.expireAccessTokens(user.id);
    phone.network.failRequest(REFRESH_REQUEST, 502, Infinity);

    await refreshCache(getSession(phone));

    expect(getStatus(phone)).toBe('signedIn');
  });

  it('keeps the session when it times out', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    await crm.expireAccessTokens(user.id);
    const request = phone.network.holdRequest(REFRESH_REQUEST);
    await enqueueNote(phone, caseId);
    await request.waitUntilHeld();

    await phone.clock.fireTimer(20_000);
    await waitUntilSynced(phone);

    expect(getStatus(phone)).toBe('signedIn');
  });

  it('can be repeated after its response is lost', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    await crm.expireAccessTokens(user.id);
    phone.network.dropResponse(REFRESH_REQUEST);

    const id = await enqueueNote(phone, caseId);
    await phone.clock.fireTimer(2_000);

    expect((await waitForTimeline(caseId)).timeline).toMatchObject([{ id }]);
  });

  it('survives a restart when the new tokens could not be stored', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    await crm.expireAccessTokens(user.id);
    phone.keychain.failOperation('write');
    const id = await enqueueNote(phone, caseId);
    await waitUntilSynced(phone);

    phone.keychain.clearFaults();
    await phone.restart();

    expect((await waitForTimeline(caseId)).timeline).toMatchObject([{ id }]);
  });

  it('clears the cache and denies access once the role is removed', async () => {
    const { phone, user, testCase } = await createSyncedPhone();
    await crm.setRole(user.id, null);

    await refreshCache(getSession(phone));
    await waitUntil(() => !readStoredText(phone).includes(testCase.reference));

    expect(getStatus(phone)).toBe('noAccess');
  });
});

describe('after a forced sign-in', () => {
  it("sends the same user's outbox", async () => {
    const { phone, user, caseId, itemId } = await expireSessionWithUnsentWork();

    await phone.signIn(user);

    expect((await waitForTimeline(caseId)).timeline).toMatchObject([
      { id: itemId },
    ]);
  });

  it("restores the same user's drafts", async () => {
    const { phone, user } = await expireSessionWithUnsentWork();

    await phone.signIn(user);

    expect(selectDrafts(phone.runtime.store.getState())).toMatchObject([
      { text: 'Draft' },
    ]);
  });

  it('neither shows nor sends the unsent work to a different user', async () => {
    const { phone, user, caseId } = await expireSessionWithUnsentWork();

    await phone.signIn(await createUser('manager', { teamId: user.teamId }));
    await waitUntilSynced(phone);

    expect(listOutboxItems(phone)).toEqual([]);
    expect(selectDrafts(phone.runtime.store.getState())).toEqual([]);
    expect((await crm.getCase(caseId)).timeline).toEqual([]);
  });

  it("keeps the unsent work through a different user's sign-out", async () => {
    const { phone, user, caseId, itemId } = await expireSessionWithUnsentWork();
    await phone.signIn(await createUser('officer'));
    await phone.runtime.session.signOut();

    await phone.signIn(user);

    expect((await waitForTimeline(caseId)).timeline).toMatchObject([
      { id: itemId },
    ]);
  });
});

describe('a denied sign-in', () => {
  it('keeps the unsent work of a user without a role visible', async () => {
    const { phone, user, caseId } = await createSyncedPhone();
    await crm.setRole(user.id, null);
    const id = await enqueueNote(phone, caseId);
    await waitUntil(() => getStatus(phone) === 'noAccess');

    await phone.signIn(user);

    expect(listOutboxItems(phone)).toMatchObject([{ id }]);
  });

  it("hides the unsent work of another user's expired session", async () => {
    const { phone } = await expireSessionWithUnsentWork();

    await phone.signIn(await createUser(null));

    expect(listOutboxItems(phone)).toEqual([]);
  });
});

describe('signing out', () => {
  it('clears storage, keychain and files while offline', async () => {
    const { phone, user, testCase } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    await queueUploads(phone, testCase, [createPdf({ sizeBytes: 2_000 })]);

    await phone.runtime.session.signOut();

    expect(readStoredText(phone)).not.toContain(user.id);
    expect(phone.keychain.entries.size).toBe(0);
    expect(phone.files.listStoredPaths()).toEqual([]);
  });

  it('clears storage even if the keychain throws', async () => {
    const { phone, user } = await createSyncedPhone();
    phone.keychain.failOperation('remove');

    await phone.runtime.session.signOut();

    expect(readStoredText(phone)).not.toContain(user.id);
  });

  it('revokes the session on the server', async () => {
    const { phone } = await createSyncedPhone();

    await phone.runtime.session.signOut();

    expect(
      await waitUntil(
        () => phone.network.getRequests('DELETE /auth/session')[0]?.statusCode,
      ),
    ).toBe(204);
  });

  it('lets a response that arrives later write nothing', async () => {
    const { phone, user } = await createSyncedPhone();
    await createCase(user);
    const response = phone.network.holdResponse('GET /caseload');
    const refresh = refreshCache(getSession(phone));
    await response.waitUntilHeld();

    await phone.runtime.session.signOut();
    response.release();
    await refresh;

    expect(readStoredText(phone)).not.toContain(user.id);
  });
});

describe('the keychain', () => {
  it('is cleared after a reinstall', async () => {
    const { phone } = await createSyncedPhone();

    await phone.reinstall();
    await waitUntil(() => phone.keychain.entries.size === 0);

    expect(getStatus(phone)).toBe('signedOut');
  });

  it('costs neither the session nor the outbox when it cannot be read', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    const id = await enqueueNote(phone, caseId);
    phone.keychain.failOperation('read');
    await phone.restart();

    phone.setAirplaneMode(false);
    await waitUntilSynced(phone);

    expect(getStatus(phone)).toBe('signedIn');
    expect(listOutboxItems(phone)).toMatchObject([{ id, state: 'pending' }]);
  });
});
