import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.ts';
import { buildNotices } from '../../src/notices/build-notices.ts';
import { notices } from '../../src/notices/tables.ts';
import { enqueueJob } from '../../src/push/job-queue.ts';
import { appendPush } from '../../src/push/push-store.ts';
import { createEvent } from '../notices/fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { createPushFixtures, registerDevice } from './fixtures.ts';

const server = await startTestServer();
const { db } = server.app;
const { signInWithDevice, openStream, publishEvent, sendPush } =
  createPushFixtures(server);

/** Closes `stream` and returns the options with which it resumes. */
function disconnectStream(stream) {
  stream.close();
  return { lastEventId: stream.events.at(-1).id };
}

async function insertNotice(transaction, { user }, caseReference) {
  const [{ id }] = await transaction
    .insert(notices)
    .values(buildNotices([createEvent({ ownerId: user.id, caseReference })]))
    .returning();
  return id;
}

async function countLockWaiters() {
  const { rowCount } = await db.$client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
  );
  return rowCount;
}

it('sends exactly the pushes after Last-Event-ID', async () => {
  const client = await signInWithDevice();
  const firstStream = await openStream(client);
  await sendPush(client, 'A');
  await expect.poll(firstStream.getReferences).toEqual(['A']);
  const position = disconnectStream(firstStream);
  await sendPush(client, 'B');
  await sendPush(client, 'C');

  const stream = await openStream(client, position);

  await expect.poll(stream.getReferences).toEqual(['B', 'C']);
});

it('omits a notice that was read before its push was delivered', async () => {
  const client = await signInWithDevice();
  await sendPush(client, 'READ');
  await client.post('/notices/read', {});
  await sendPush(client, 'UNREAD');

  const stream = await openStream(client);

  await expect.poll(stream.getReferences).toEqual(['UNREAD']);
});

it('loses no backlog when only the ready event was received', async () => {
  const client = await signInWithDevice();
  await sendPush(client, 'A');
  const [readyEvent] = (await openStream(client)).events;

  const stream = await openStream(client, { lastEventId: readyEvent.id });

  await expect.poll(stream.getReferences).toEqual(['A']);
});

it.each([undefined, '0'])(
  'starts at the registration when Last-Event-ID is %s',
  async lastEventId => {
    const otherDevice = await signInWithDevice();
    await sendPush(otherDevice, 'BEFORE');
    const client = await registerDevice(await server.signIn(otherDevice.user));
    await sendPush(client, 'AFTER');

    const stream = await openStream(client, { lastEventId });

    await expect.poll(stream.getReferences).toEqual(['AFTER']);
  },
);

it('delivers new pushes when Last-Event-ID is ahead of the database', async () => {
  const client = await signInWithDevice();
  const stream = await openStream(client, { lastEventId: '999999999999999' });

  await sendPush(client, 'A');

  await expect.poll(stream.getReferences).toEqual(['A']);
});

it('returns 400 for a malformed Last-Event-ID', async () => {
  const stream = await openStream(await signInWithDevice(), {
    lastEventId: 'latest',
  });

  expect(stream.statusCode).toBe(400);
});

it('delivers a notice that commits after a later one was received', async () => {
  const client = await signInWithDevice();
  const firstStream = await openStream(client);

  const position = await runTransaction(db, async transaction => {
    const noticeId = await insertNotice(transaction, client, 'EARLIER');
    await enqueueJob(transaction, 'dispatchPush', { noticeId });
    await sendPush(client, 'LATER');
    await expect.poll(firstStream.getReferences).toEqual(['LATER']);
    return disconnectStream(firstStream);
  });

  const stream = await openStream(client, position);
  await expect.poll(stream.getReferences).toEqual(['EARLIER']);
});

it('blocks a push until the lower sequence has committed', async () => {
  const client = await signInWithDevice();
  const stream = await openStream(client);
  const noticeId = await insertNotice(db, client, 'EARLIER');

  await runTransaction(db, async transaction => {
    await appendPush(transaction, client.user.id, noticeId);
    await publishEvent(client, { caseReference: 'LATER' });
    await expect.poll(countLockWaiters).toBe(1);
  });

  await expect.poll(stream.getReferences).toEqual(['EARLIER', 'LATER']);
});

it('delivers each of 60 concurrent pushes once across reconnects to two instances', async () => {
  const instances = [server, await server.startInstance()];
  const client = await signInWithDevice();
  const expectedReferences = Array.from(
    { length: 60 },
    (_, index) => `TL-${index}`,
  );
  const references = [];
  let position = {};

  const publication = Promise.all(
    expectedReferences.map(caseReference =>
      publishEvent(client, { caseReference }),
    ),
  );
  for (let index = 0; references.length < expectedReferences.length; index++) {
    const { serverUrl } = instances[index % instances.length];
    const stream = await openStream(client, { serverUrl, ...position });
    await expect.poll(stream.getReferences, { interval: 1 }).not.toEqual([]);
    references.push(...stream.getReferences());
    position = disconnectStream(stream);
  }
  await publication;

  expect(references.toSorted()).toEqual(expectedReferences.toSorted());
});
