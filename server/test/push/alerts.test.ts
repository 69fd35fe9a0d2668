import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { pushes } from '../../src/push/tables.ts';
import { setPreferences } from '../notices/fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { createPushFixtures } from './fixtures.ts';

const server = await startTestServer();
const { db } = server.app;
const { signInWithDevice, openStream, publishEvent, sendPush } =
  createPushFixtures(server);

function backdatePushes({ user }, seconds) {
  return db
    .update(pushes)
    .set({
      createdAt: sql`${pushes.createdAt} - make_interval(secs => ${seconds})`,
    })
    .where(eq(pushes.userId, user.id));
}

function getSilentFlags(stream) {
  return stream.getMessages().map(({ isSilent }) => isSilent);
}

describe('isSilent', () => {
  it('is false for only the first of 60 concurrent pushes', async () => {
    await server.startInstance();
    const client = await signInWithDevice();
    const stream = await openStream(client);

    await Promise.all(Array.from({ length: 60 }, () => publishEvent(client)));

    await expect
      .poll(() => getSilentFlags(stream))
      .toEqual([false, ...Array(59).fill(true)]);
  });

  it('is false again 30 s after the last alert, despite silent pushes since', async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);
    await sendPush(client);
    await backdatePushes(client, 16);
    await sendPush(client);
    await backdatePushes(client, 16);

    await sendPush(client);

    await expect
      .poll(() => getSilentFlags(stream))
      .toEqual([false, true, false]);
  });

  it("is independent of other users' alerts", async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);
    await sendPush(await signInWithDevice());

    await sendPush(client);

    await expect.poll(() => getSilentFlags(stream)).toEqual([false]);
  });

  it('is false once in a backlog', async () => {
    const client = await signInWithDevice();
    await sendPush(client);
    await backdatePushes(client, 3600);
    await sendPush(client);

    const stream = await openStream(client);

    await expect.poll(() => getSilentFlags(stream)).toEqual([false, true]);
  });
});

describe('a disabled event', () => {
  const ENABLED_EVENT = { kind: 'stageChanged', newValue: 'Review' };

  it('is not pushed and does not silence the next push', async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);
    await setPreferences(client, { noteAdded: false });

    await sendPush(client, 'DISABLED');
    await sendPush(client, 'ENABLED', ENABLED_EVENT);

    await expect
      .poll(stream.getMessages)
      .toMatchObject([{ reference: 'ENABLED', isSilent: false }]);
  });

  it.each([
    ['it was disabled while the phone was offline', true, false],
    ['it was enabled only after the notice', false, true],
  ])('is omitted on resume when %s', async (_title, wasEnabled, isEnabled) => {
    const client = await signInWithDevice();
    await setPreferences(client, { noteAdded: wasEnabled });
    await sendPush(client, 'DISABLED');
    await sendPush(client, 'ENABLED', ENABLED_EVENT);
    await setPreferences(client, { noteAdded: isEnabled });

    const stream = await openStream(client);

    await expect.poll(stream.getReferences).toEqual(['ENABLED']);
  });

  it('is still pushed to other users', async () => {
    await setPreferences(await server.signIn('officer'), { noteAdded: false });
    const client = await signInWithDevice();
    const stream = await openStream(client);

    await sendPush(client);

    await expect.poll(stream.getMessages).toHaveLength(1);
  });
});
