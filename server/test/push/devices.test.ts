import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import * as deviceStore from '../../src/push/device-store.ts';
import { devices } from '../../src/push/tables.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createPushFixtures,
  generatePushToken,
  registerDevice,
} from './fixtures.ts';

const server = await startTestServer();
const { db, pushStreams } = server.app;
const { signInWithDevice, openStream, sendPush, expireSessions } =
  createPushFixtures(server);

function listDevices({ user }) {
  return db.select().from(devices).where(eq(devices.userId, user.id));
}

describe.each([
  ['sign-out', client => client.delete('/auth/session')],
  ['session expiry', expireSessions],
  ['a new token in the session', client => registerDevice(client)],
  [
    'another user registers the token',
    ({ pushToken }) => signInWithDevice({ pushToken }),
  ],
  [
    'another user registers the token in upper case',
    ({ pushToken }) => signInWithDevice({ pushToken: pushToken.toUpperCase() }),
  ],
])('after %s', (_title, endRegistration) => {
  it('the open stream gets no push and is closed', async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);
    await endRegistration(client);
    await registerDevice(await server.signIn(client.user));

    await sendPush(client);
    await pushStreams.reconcileStreams();
    await stream.closed;

    expect(stream.getMessages()).toEqual([]);
  });
});

it.each([
  ['sign-out', client => client.delete('/auth/session')],
  ['session expiry', expireSessions],
  ['a new token in the session', client => registerDevice(client)],
])('refuses the token after %s', async (_title, endRegistration) => {
  const client = await signInWithDevice();

  await endRegistration(client);

  expect((await openStream(client)).statusCode).toBe(401);
});

it("streams only the new user's pushes after a token changes user", async () => {
  const previous = await signInWithDevice();
  await sendPush(previous, 'PREVIOUS');
  const current = await signInWithDevice({ pushToken: previous.pushToken });
  await sendPush(current, 'CURRENT');

  const stream = await openStream(current);

  await expect.poll(stream.getReferences).toEqual(['CURRENT']);
});

it('keeps undelivered pushes when the registration is repeated', async () => {
  const client = await signInWithDevice();
  await sendPush(client);

  await registerDevice(client, { pushToken: client.pushToken });

  await expect.poll((await openStream(client)).getMessages).toHaveLength(1);
});

it('accepts concurrent registrations that compete for sessions and tokens', async () => {
  const clients = [
    await server.signIn('officer'),
    await server.signIn('officer'),
  ];
  const pushTokens = [
    generatePushToken(),
    generatePushToken(),
    generatePushToken(),
  ];

  const responses = await Promise.all(
    pushTokens.flatMap(pushToken =>
      clients.map(client =>
        client.put('/devices', { pushToken, platform: 'android' }),
      ),
    ),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(
    Array(6).fill(204),
  );
});

it('rejects a registration whose session ended after authentication', async () => {
  const result = deviceStore.registerDevice(db, randomUUID(), {
    pushToken: generatePushToken(),
    platform: 'android',
  });

  await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
});

it('stores only the hash of an Android token', async () => {
  const client = await signInWithDevice();

  const [device] = await listDevices(client);

  expect(Object.values(device)).not.toContain(client.pushToken);
});

it.each([
  ['pushToken', 'abcd'],
  ['pushToken', `${'a'.repeat(64)}/path`],
  ['platform', 'web'],
])('rejects the %s "%s" and names the field', async (field, value) => {
  const client = await server.signIn('officer');

  const response = await client.put('/devices', {
    pushToken: generatePushToken(),
    platform: 'ios',
    [field]: value,
  });

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(field);
});
