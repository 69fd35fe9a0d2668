import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import {
  ALL_ENABLED,
  createNoticeFixtures,
  listNotices,
  setPreferences,
} from './fixtures.ts';

const server = await startTestServer();
const { publishEvent } = createNoticeFixtures(server);

async function getPreferences(client) {
  return (await client.get('/notification-prefs')).json();
}

it("enables every event by default, whatever another user's preferences", async () => {
  await setPreferences(await server.signIn('officer'), { assigned: false });
  const client = await server.signIn('officer');

  expect(await getPreferences(client)).toEqual({
    userId: client.user.id,
    events: ALL_ENABLED,
  });
});

it("returns the latest preferences in each of the user's sessions", async () => {
  const client = await server.signIn('officer');
  await setPreferences(client, { assigned: false });

  const response = await setPreferences(client, { noteAdded: false });

  expect(response.json().events).toEqual({ ...ALL_ENABLED, noteAdded: false });
  expect(await getPreferences(await server.signIn(client.user))).toEqual(
    response.json(),
  );
});

it.each([undefined, null, 'false'])(
  'rejects the toggle value %o and names the event',
  async noteAdded => {
    const response = await setPreferences(await server.signIn('officer'), {
      noteAdded,
    });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('noteAdded');
  },
);

it('ignores an unknown event that PostgreSQL cannot store', async () => {
  const response = await setPreferences(await server.signIn('officer'), {
    unknown: '\u0000',
  });

  expect(response.json().events).toEqual(ALL_ENABLED);
});

it('lists the notice of a disabled event', async () => {
  const client = await server.signIn('officer');
  await setPreferences(client, { noteAdded: false });

  await publishEvent(client);

  expect(await listNotices(client)).toMatchObject([{ event: 'noteAdded' }]);
});
