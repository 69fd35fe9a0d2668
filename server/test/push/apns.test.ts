import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { listNotices, setPreferences } from '../notices/fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { startApnsMock } from './apns-mock.ts';
import { createPushFixtures, registerDevice } from './fixtures.ts';

const apns = await startApnsMock();
const server = await startTestServer({ config: { apns: apns.config } });
const {
  signInWithDevice,
  listJobs,
  updateJobs,
  publishEvent,
  sendPush,
  expireSessions,
} = createPushFixtures(server);

const IOS = { platform: 'ios' };
const UNAVAILABLE = { status: 503, reason: 'ServiceUnavailable' };

/** Resolves when the first attempt has failed with `response`, and defers the retry until `runRetry`. */
async function sendFailingPush(client, response) {
  apns.queueResponses(client, response);
  await publishEvent(client);
  await expect
    .poll(() => updateJobs("run_at = now() + interval '1 hour'"))
    .toBe(1);
}

async function runRetry() {
  await updateJobs('run_at = now()');
  await server.app.db.$client.query('notify "jobs:insert"');
  await expect.poll(listJobs).toEqual([]);
}

describe('request', () => {
  it('carries only the event, the reference and ids', async () => {
    const client = await signInWithDevice(IOS);

    await sendPush(client, 'TL-7');

    const [{ id: noticeId, userId, caseId }] = await listNotices(client);
    expect(apns.listRequests(client).map(({ body }) => body)).toEqual([
      {
        aps: {
          alert: { title: 'Note added', body: 'TL-7' },
          sound: 'default',
          'thread-id': caseId,
        },
        placard: {
          noticeId,
          userId,
          caseId,
          reference: 'TL-7',
          event: 'noteAdded',
          isSilent: false,
        },
      },
    ]);
  });

  it('is an alert for the topic that collapses by notice', async () => {
    const client = await signInWithDevice(IOS);

    await sendPush(client);

    const [{ headers, body }] = apns.listRequests(client);
    expect(headers).toMatchObject({
      'apns-topic': 'app.placard',
      'apns-push-type': 'alert',
      'apns-collapse-id': body.placard.noticeId,
    });
  });

  it('has a provider token signed with the configured key', async () => {
    const client = await signInWithDevice(IOS);

    await sendPush(client);

    const [, token] = apns
      .listRequests(client)[0]
      .headers.authorization.split(' ');
    expect(await jwtVerify(token, apns.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY0000001' },
      payload: { iss: 'TEAM000001' },
    });
  });

  it('has no sound when the push is silent', async () => {
    const client = await signInWithDevice(IOS);
    await sendPush(client);

    await sendPush(client);

    expect(apns.listRequests(client)[1].body.aps).not.toHaveProperty('sound');
  });

  it('is not sent for an Android device', async () => {
    const client = await signInWithDevice();

    await sendPush(client);

    expect(apns.listRequests(client)).toEqual([]);
  });
});

describe('rejection', () => {
  it('deletes the registration on 410', async () => {
    const client = await signInWithDevice(IOS);
    apns.queueResponses(client, { status: 410, reason: 'Unregistered' });

    await sendPush(client);
    await sendPush(client);

    expect(apns.listRequests(client)).toHaveLength(1);
  });

  it('keeps the registration and does not retry on BadDeviceToken', async () => {
    const client = await signInWithDevice(IOS);
    apns.queueResponses(client, { status: 400, reason: 'BadDeviceToken' });

    await sendPush(client, 'A');
    await sendPush(client, 'B');

    expect(
      apns.listRequests(client).map(({ body }) => body.placard.reference),
    ).toEqual(['A', 'B']);
  });

  it('logs the reason without the device token', async () => {
    const client = await signInWithDevice(IOS);
    apns.queueResponses(client, { status: 400, reason: 'TopicDisallowed' });

    await sendPush(client);

    expect(server.logLines.join('')).toContain('TopicDisallowed');
    expect(server.logLines.join('')).not.toContain(client.pushToken);
  });
});

describe('retry', () => {
  it.each([
    { status: 429, reason: 'TooManyRequests' },
    { status: 500, reason: 'InternalServerError' },
    { status: 502 },
    UNAVAILABLE,
    { status: 403, reason: 'ExpiredProviderToken' },
    { isConnectionLost: true },
  ])('follows %o', async response => {
    const client = await signInWithDevice(IOS);
    await sendFailingPush(client, response);

    await runRetry();

    expect(apns.listRequests(client)).toHaveLength(2);
  });

  it("does not repeat the push to the user's other device", async () => {
    const client = await signInWithDevice(IOS);
    const otherDevice = await registerDevice(
      await server.signIn(client.user),
      IOS,
    );
    await sendFailingPush(client, UNAVAILABLE);

    await runRetry();

    expect(apns.listRequests(otherDevice)).toHaveLength(1);
  });

  it.each([
    ['sign-out', client => client.delete('/auth/session')],
    ['session expiry', expireSessions],
    [
      'a new user on the phone',
      ({ pushToken }) => signInWithDevice({ ...IOS, pushToken }),
    ],
    [
      'disabling the event',
      client => setPreferences(client, { noteAdded: false }),
    ],
  ])('is cancelled by %s', async (_title, cancelPush) => {
    const client = await signInWithDevice(IOS);
    await sendFailingPush(client, UNAVAILABLE);
    await cancelPush(client);

    await runRetry();

    expect(apns.listRequests(client)).toHaveLength(1);
  });
});
