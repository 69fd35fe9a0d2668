import { refreshCache } from '../../src/sync/cache/refreshCache';
import { createCase, renderApp, waitForTimeline } from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import {
  enqueueNote,
  getSession,
  listOutboxItems,
  readCachedCase,
  waitUntilSynced,
} from '../support/phone/runtimeAccess';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createPhoneWithUnsentNote() {
  const { phone, caseId } = await createSyncedPhone();
  phone.setAirplaneMode(true);
  return { phone, caseId, itemId: await enqueueNote(phone, caseId) };
}

async function restartOfflineAfterDays(phone, dayCount) {
  phone.setAirplaneMode(true);
  phone.kill();
  phone.clock.advance(dayCount * DAY_MS);
  await phone.restart();
  await waitUntilSynced(phone);
}

describe('the stored outbox', () => {
  it('survives a launch at which storage cannot be read', async () => {
    const { phone, itemId } = await createPhoneWithUnsentNote();
    phone.storage.failOperation('read');
    await phone.restart();
    const app = renderApp(phone);
    await app.findControl('Try again');

    phone.storage.clearFaults();
    await app.press('Try again');
    await app.findByRole('heading', { name: 'My Cases' });

    expect(listOutboxItems(phone)).toMatchObject([{ id: itemId }]);
  });

  it('survives a launch that is killed during a slow read', async () => {
    const { phone, itemId } = await createPhoneWithUnsentNote();
    phone.storage.holdReads();
    phone.restart();
    phone.clock.advance(60_000);
    await phone.runtime.store.flushState();

    phone.kill();
    phone.storage.clearFaults();
    await phone.restart();

    expect(listOutboxItems(phone)).toMatchObject([{ id: itemId }]);
  });

  it('records a send before its request leaves the phone', async () => {
    const { phone, caseId } = await createPhoneWithUnsentNote();
    phone.storage.holdWrites();

    phone.setAirplaneMode(false);
    await getSession(phone).api.getCase(caseId);

    expect(phone.network.getRequests('/notes')).toEqual([]);
  });

  it('marks a write as possibly saved if the app is killed while sending it', async () => {
    const { phone, caseId } = await createSyncedPhone();
    const response = phone.network.holdResponse('/notes');
    await enqueueNote(phone, caseId);
    await response.waitUntilHeld();

    phone.kill();
    phone.setAirplaneMode(true);
    await phone.restart();

    expect(listOutboxItems(phone)).toMatchObject([
      { state: 'pending', mayBeSaved: true },
    ]);
  });

  it('is sent even if storage can no longer be written', async () => {
    const { phone, caseId, itemId } = await createPhoneWithUnsentNote();
    phone.storage.failOperation('write');

    phone.setAirplaneMode(false);

    expect((await waitForTimeline(caseId)).timeline).toMatchObject([
      { id: itemId },
    ]);
  });

  it('opens even if the cache is corrupt', async () => {
    const { phone, itemId } = await createPhoneWithUnsentNote();
    const cacheKey = [...phone.storage.entries.keys()].find(key =>
      key.startsWith('cache/'),
    );
    phone.storage.entries.set(cacheKey, '{"trunc');

    await phone.restart();

    expect(listOutboxItems(phone)).toMatchObject([{ id: itemId }]);
  });
});

describe('with storage full', () => {
  it('a write is saved in the space of the cache', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    phone.storage.fillCapacity();

    const id = await enqueueNote(phone, caseId);
    await phone.restart();

    expect(listOutboxItems(phone)).toMatchObject([{ id }]);
  });

  it('the evicted cases no longer count as saved for offline', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    phone.storage.fillCapacity();

    await enqueueNote(phone, caseId);

    expect(phone.runtime.store.getState().sync.isCacheSaved).toBe(false);
  });

  it('a write that cannot be saved is not sent', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.storage.failOperation('write');

    await expect(enqueueNote(phone, caseId)).rejects.toThrow('write failed');
    await getSession(phone).outbox.waitUntilIdle();

    expect(phone.network.getRequests('/notes')).toEqual([]);
  });
});

describe('a cached case', () => {
  it('stays readable after a 500 and an offline restart', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.network.failRequest('GET /', 500, Infinity);
    await refreshCache(getSession(phone));

    await restartOfflineAfterDays(phone, 0);

    expect(readCachedCase(phone, caseId).id).toBe(caseId);
  });

  it('survives restarts for six days', async () => {
    const { phone, caseId } = await createSyncedPhone();

    await restartOfflineAfterDays(phone, 3);
    await restartOfflineAfterDays(phone, 3);

    expect(readCachedCase(phone, caseId).id).toBe(caseId);
  });

  it('is gone from the disk after eight days', async () => {
    const { phone, caseId } = await createSyncedPhone();

    await restartOfflineAfterDays(phone, 4);
    await restartOfflineAfterDays(phone, 4);

    expect([...phone.storage.entries.values()].join()).not.toContain(caseId);
  });

  it('is kept after eight days if unsent work refers to it', async () => {
    const { phone, caseId } = await createPhoneWithUnsentNote();

    await restartOfflineAfterDays(phone, 8);

    expect(readCachedCase(phone, caseId).id).toBe(caseId);
  });

  it('counts its age from the last refresh that confirmed it', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.clock.advance(5 * DAY_MS);
    await waitUntilSynced(phone);

    await restartOfflineAfterDays(phone, 5);

    expect(readCachedCase(phone, caseId).id).toBe(caseId);
  });
});

it('stores 2,000 cases in values below 1 MB', async () => {
  const { phone, user } = await createSyncedPhone();
  for (let batchIndex = 0; batchIndex < 40; batchIndex += 1) {
    await Promise.all(
      Array.from({ length: 50 }, () =>
        createCase(user, { notes: ['x'.repeat(600)] }),
      ),
    );
  }

  await refreshCache(getSession(phone));

  const sizes = [...phone.storage.entries.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(sizes.length).toBeGreaterThan(2_000);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});
