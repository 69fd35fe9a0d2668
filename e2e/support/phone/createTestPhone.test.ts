import { createLargeJpeg, createPdf, MEGABYTE } from '../fixtures';
import { createCase, createPhone, createUser, crm } from '../jest/testData';
import { waitUntil } from '../waitUntil';
import { getSession } from './runtimeAccess';

function requestHealth(services) {
  return fetch(`${services.serverUrl}/health/live`);
}

describe('a killed app', () => {
  it('cannot write to storage', async () => {
    const phone = await createPhone();
    const { storage } = phone.runtime.services;
    await storage.setItem('key', 'before');

    await phone.restart();
    storage.setItem('key', 'after');

    expect(await phone.runtime.services.storage.getItem('key')).toBe('before');
  });

  it('cannot reach the server', async () => {
    const phone = await createPhone();
    const { services } = phone.runtime;

    phone.kill();

    await expect(requestHealth(services)).rejects.toThrow('fetch failed');
  });

  it('loses its timers', async () => {
    const phone = await createPhone();
    const callback = jest.fn();
    phone.runtime.services.clock.startTimer(60_000, callback);

    phone.kill();
    phone.clock.advance(60_000);

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('airplane mode', () => {
  it('aborts a request in flight', async () => {
    const phone = await createPhone();
    const hold = phone.network.holdResponse('/health/live');
    const response = requestHealth(phone.runtime.services);
    await hold.waitUntilHeld();

    phone.setAirplaneMode(true);

    await expect(response).rejects.toThrow('fetch failed');
  });

  it('delays a push until the phone reconnects', async () => {
    const user = await createUser('officer');
    const actor = await createUser('coordinator', { teamId: user.teamId });
    const { id: caseId } = await createCase(user);
    const phone = await createPhone();
    await phone.signIn(user);
    await getSession(phone).api.registerDevice(await phone.push.getToken());
    await phone.push.startDelivery();
    await phone.waitForPushConnection();
    phone.setAirplaneMode(true);
    await crm.changeCase(caseId, { actorId: actor.id, note: 'Please call.' });
    await crm.waitForWebhooks(caseId);
    expect(phone.push.receivedMessages).toEqual([]);

    phone.setAirplaneMode(false);

    const message = await waitUntil(() => phone.push.receivedMessages[0]);
    expect(message).toMatchObject({ caseId, event: 'noteAdded' });
  });
});

describe('fixtures', () => {
  it('generates a photo of 12 MB', async () => {
    const { buffer } = await createLargeJpeg();

    expect(Math.floor(buffer.length / MEGABYTE)).toBe(12);
  });

  it('generates a PDF of the requested size', () => {
    expect(createPdf({ sizeBytes: MEGABYTE }).buffer.length).toBe(MEGABYTE);
  });
});
