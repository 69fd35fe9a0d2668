import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { authorizeAs, PHONE_REDIRECT_URI } from '../../dev/headless-sign-in.ts';
import {
  authorizationCodes,
  sessions,
  signInAttempts,
} from '../../src/auth/tables.ts';
import { triggerCleanup } from '../support/periodic-tasks.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { db } = server.app;

it('deletes expired sessions and keeps the others', async () => {
  const expired = await server.signIn('officer');
  const active = await server.signIn('officer');
  await db
    .update(sessions)
    .set({ expiresAt: new Date(0) })
    .where(eq(sessions.userId, expired.user.id));

  await triggerCleanup(server);

  await expect
    .poll(() => db.select({ userId: sessions.userId }).from(sessions).execute())
    .toEqual([{ userId: active.user.id }]);
});

it('deletes expired authorization codes', async () => {
  await authorizeAs(server.serverUrl, 'officer');
  await db.update(authorizationCodes).set({ expiresAt: new Date(0) });
  expect(await db.$count(authorizationCodes)).toBe(1);

  await triggerCleanup(server);

  await expect.poll(async () => db.$count(authorizationCodes)).toBe(0);
});

it('deletes expired sign-in attempts', async () => {
  await server.app.inject({
    url: '/auth/authorize',
    query: {
      redirect_uri: PHONE_REDIRECT_URI,
      state: 'state',
      code_challenge: 'a'.repeat(43),
    },
  });
  await db.update(signInAttempts).set({ expiresAt: new Date(0) });
  expect(await db.$count(signInAttempts)).toBe(1);

  await triggerCleanup(server);

  await expect.poll(async () => db.$count(signInAttempts)).toBe(0);
});
