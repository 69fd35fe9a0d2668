import { describe, expect, it, vi } from 'vitest';
import { postChange } from '../cases/fixtures.ts';
import { createNoticeFixtures, listNotices } from '../notices/fixtures.ts';
import { startInstanceWithFakeIntervals } from '../support/periodic-tasks.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createPushFixtures,
  generatePushToken,
  registerDevice,
} from './fixtures.ts';

const server = await startTestServer();
const { createTeam } = createNoticeFixtures(server);
const { signInWithDevice, openStream, sendPush, expireSessions } =
  createPushFixtures(server);

async function openStreams(streamCount, instance) {
  const streams = [];
  for (let index = 0; index < streamCount; index++) {
    streams.push(await openStream(await signInWithDevice(), instance));
  }
  return streams;
}

describe('opening', () => {
  it('starts with a ready event that has an id', async () => {
    const stream = await openStream(await signInWithDevice());

    expect(stream.events).toEqual([
      { event: 'ready', id: expect.stringMatching(/./), data: '{}' },
    ]);
  });

  it('sends the standard headers and no compression', async () => {
    const { headers } = await openStream(await signInWithDevice());

    expect(headers).toMatchObject({
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
      'x-server-time': expect.any(String),
    });
    expect(headers).not.toHaveProperty('content-encoding');
  });

  it.each([
    ['missing', undefined],
    ['malformed', 'token'],
    ['unknown', generatePushToken()],
  ])('returns 401 when the token is %s', async (_title, pushToken) => {
    expect((await openStream({ pushToken })).statusCode).toBe(401);
  });

  it('returns 401 for an APNs token', async () => {
    const client = await signInWithDevice({ platform: 'ios' });

    expect((await openStream(client)).statusCode).toBe(401);
  });

  it("closes the device's previous stream", async () => {
    const client = await signInWithDevice();
    const previousStream = await openStream(client);

    const stream = await openStream(client);
    await previousStream.closed;
    await sendPush(client);

    await expect.poll(stream.getMessages).toHaveLength(1);
  });

  it('applies the address limit only to unknown tokens', async () => {
    const instance = await server.startInstance({
      addressRequestsPerMinute: 1,
    });
    const client = await signInWithDevice();

    await openStream({}, instance);

    expect((await openStream({}, instance)).statusCode).toBe(429);
    expect((await openStream(client, instance)).statusCode).toBe(200);
  });
});

describe('delivery', () => {
  it('pushes an assignment with only the event, the reference and ids', async () => {
    const { officer, supervisor, testCase } = await createTeam({
      ownerId: null,
    });
    const stream = await openStream(await registerDevice(officer));

    await postChange(supervisor, testCase, 'assign', {
      ownerId: officer.user.id,
    });

    const [notice] = await listNotices(officer);
    await expect.poll(stream.getMessages).toEqual([
      {
        noticeId: notice.id,
        userId: officer.user.id,
        caseId: testCase.id,
        reference: testCase.reference,
        event: 'assigned',
        isSilent: false,
      },
    ]);
  });

  it("reaches the user's devices on every instance", async () => {
    const client = await signInWithDevice();
    const firstStream = await openStream(client);
    const secondStream = await openStream(
      await registerDevice(await server.signIn(client.user)),
      await server.startInstance(),
    );

    await sendPush(client);

    await expect.poll(firstStream.getMessages).toHaveLength(1);
    await expect.poll(secondStream.getMessages).toHaveLength(1);
  });

  it("omits another user's pushes", async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);

    await sendPush(await signInWithDevice(), 'OTHER');
    await sendPush(client, 'OWN');

    await expect.poll(stream.getReferences).toEqual(['OWN']);
  });
});

describe('heartbeat', () => {
  it('sends a comment after 25 s', async () => {
    const instance = await startInstanceWithFakeIntervals(server);
    const [stream] = await openStreams(1, instance);

    vi.advanceTimersByTime(25_000);

    await expect.poll(() => stream.comments).toHaveLength(1);
  });

  it('closes only the streams whose session expired', async () => {
    const instance = await startInstanceWithFakeIntervals(server);
    const expired = await signInWithDevice();
    const active = await signInWithDevice();
    const expiredStream = await openStream(expired, instance);
    const activeStream = await openStream(active, instance);
    await expireSessions(expired);

    vi.advanceTimersByTime(25_000);
    await expiredStream.closed;
    await sendPush(active);

    await expect.poll(activeStream.getMessages).toHaveLength(1);
  });

  it('checks all sessions with one query', async () => {
    const instance = await startInstanceWithFakeIntervals(server);
    await openStreams(5, instance);
    const query = vi.spyOn(instance.app.db.$client, 'query');

    await instance.app.pushStreams.reconcileStreams();

    expect(query).toHaveBeenCalledOnce();
  });
});

describe('open streams', () => {
  it('hold no database connection', async () => {
    const instance = await server.startInstance({ databasePoolSize: 1 });

    await openStreams(5, instance);

    expect((await instance.app.inject('/health/ready')).statusCode).toBe(200);
  });

  it('end on shutdown', async () => {
    const instance = await server.startInstance();
    const streams = await openStreams(5, instance);

    await instance.app.close();

    expect(await Promise.all(streams.map(({ closed }) => closed))).toHaveLength(
      5,
    );
  });
});
