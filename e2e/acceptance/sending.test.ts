import { refreshCache } from '../../src/sync/cache/refreshCache';
import { crm, waitForTimeline, waitUntil } from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import { exhaustRetries } from '../support/jest/unsentWork';
import {
  enqueueNote,
  enqueueWrite,
  getSession,
  listOutboxItems,
  readCachedCase,
  waitUntilSynced,
} from '../support/phone/runtimeAccess';

const NOTE_REQUEST = /POST .*\/notes/;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

describe('a write', () => {
  it('is recorded once, without a conflict, when its response is lost', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.network.dropResponse(/POST .*\/stage/);

    await enqueueWrite(phone, caseId, {
      kind: 'stage',
      payload: { stage: 'Review' },
    });
    await phone.clock.fireTimer(2_000);
    await waitUntilSynced(phone);

    expect(listOutboxItems(phone)).toEqual([]);
    expect((await crm.getCase(caseId)).timeline).toHaveLength(1);
  });

  it('is sent once when several triggers coincide', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    phone.setForeground(false);
    await enqueueNote(phone, caseId);

    phone.setAirplaneMode(false);
    phone.setForeground(true);
    await Promise.all([
      phone.runtime.drainOutbox(),
      phone.runtime.drainOutbox(),
    ]);

    expect(phone.network.getRequests(NOTE_REQUEST)).toHaveLength(1);
  });

  it('is sent after the next launch if the app is killed while sending', async () => {
    const { phone, caseId } = await createSyncedPhone();
    const request = phone.network.holdRequest(NOTE_REQUEST);
    const id = await enqueueNote(phone, caseId);
    await request.waitUntilHeld();

    await phone.restart();

    expect((await waitForTimeline(caseId)).timeline).toMatchObject([{ id }]);
  });

  it('is sent as soon as an app that was launched offline reconnects', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    await enqueueNote(phone, caseId);
    await phone.restart();

    phone.setAirplaneMode(false);

    expect(listOutboxItems(phone)).toMatchObject([{ state: 'sending' }]);
  });

  it('is sent by a background launch', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    const id = await enqueueNote(phone, caseId);
    phone.kill();
    phone.setAirplaneMode(false);

    await phone.restart({ isForeground: false });
    await phone.runtime.drainOutbox();

    expect((await crm.getCase(caseId)).timeline).toMatchObject([{ id }]);
  });

  it('keeps its position when the device clock is set back a day', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    await enqueueNote(phone, caseId, 'First');
    phone.clock.setSkew(-DAY_MS);
    await enqueueNote(phone, caseId, 'Second');

    phone.setAirplaneMode(false);

    expect((await waitForTimeline(caseId, 2)).timeline).toMatchObject([
      { text: 'Second' },
      { text: 'First' },
    ]);
  });

  it("carries the server's time when the device clock is a day behind", async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.clock.setSkew(-DAY_MS);
    await refreshCache(getSession(phone));

    await enqueueNote(phone, caseId);

    const [{ createdAt, capturedAt }] = (await waitForTimeline(caseId))
      .timeline;
    expect(
      Math.round(
        Math.abs(Date.parse(createdAt) - Date.parse(capturedAt)) / DAY_MS,
      ),
    ).toBe(0);
  });

  it('is kept without consuming an attempt when the app is too old', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    await enqueueNote(phone, caseId);
    phone.appVersion.setValue('0.9.0');
    await phone.restart();

    phone.setAirplaneMode(false);
    await waitUntilSynced(phone);

    expect(listOutboxItems(phone)).toMatchObject([
      { state: 'pending', attempts: 0 },
    ]);
  });
});

describe('retrying', () => {
  it('consumes no attempt during ten minutes offline', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    await enqueueNote(phone, caseId);

    phone.clock.advance(10 * MINUTE_MS);
    await waitUntilSynced(phone);

    expect(listOutboxItems(phone)).toMatchObject([
      { state: 'pending', attempts: 0 },
    ]);
  });

  it('fails after one send and five retries', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.network.failRequest(NOTE_REQUEST, 502, Infinity);

    await enqueueNote(phone, caseId);
    await exhaustRetries(phone);
    await waitUntilSynced(phone);

    expect(listOutboxItems(phone)).toMatchObject([{ state: 'failed' }]);
    expect(phone.network.getRequests(NOTE_REQUEST)).toHaveLength(6);
  });

  it.each([
    ['after five minutes', phone => phone.clock.advance(5 * MINUTE_MS)],
    [
      'on reconnect',
      phone =>
        [true, false].forEach(isEnabled => phone.setAirplaneMode(isEnabled)),
    ],
    [
      'on foreground',
      phone =>
        [false, true].forEach(isForeground =>
          phone.setForeground(isForeground),
        ),
    ],
  ])('requeues a transient failure %s', async (_name, fireTrigger) => {
    const { phone, caseId } = await createSyncedPhone();
    phone.network.failRequest(NOTE_REQUEST, 502, 6);
    const id = await enqueueNote(phone, caseId);
    await exhaustRetries(phone);
    await waitUntilSynced(phone);

    fireTrigger(phone);

    expect((await waitForTimeline(caseId)).timeline).toMatchObject([{ id }]);
  });

  it('counts a request without a response after 20 s as an attempt', async () => {
    const { phone, caseId } = await createSyncedPhone();
    const request = phone.network.holdRequest(NOTE_REQUEST);
    await enqueueNote(phone, caseId);
    await request.waitUntilHeld();

    await phone.clock.fireTimer(20_000);
    await waitUntilSynced(phone);

    expect(listOutboxItems(phone)).toMatchObject([
      { attempts: 1, lastError: 'no_response' },
    ]);
  });

  it("waits for the CRM's Retry-After", async () => {
    const { phone, caseId, user } = await createSyncedPhone();
    await crm.addFault({
      kind: 'status',
      statusCode: 429,
      retryAfterSeconds: 47,
      userId: user.id,
      count: 1,
    });
    const id = await enqueueNote(phone, caseId);

    await phone.clock.fireTimer(47_000);

    expect((await waitForTimeline(caseId)).timeline).toMatchObject([{ id }]);
  });
});

describe('a captive portal', () => {
  it('acknowledges no write', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.network.setCaptivePortal(true);

    await enqueueNote(phone, caseId);
    await waitUntil(() => listOutboxItems(phone)[0]?.state !== 'sending');

    expect(listOutboxItems(phone)).toMatchObject([{ state: 'pending' }]);
  });

  it('replaces no cached data', async () => {
    const { phone, caseId, testCase } = await createSyncedPhone();
    phone.network.setCaptivePortal(true);

    await refreshCache(getSession(phone));

    expect(readCachedCase(phone, caseId).reference).toBe(testCase.reference);
  });
});
