import { expect, it } from 'vitest';
import { USERS } from '../../dev/seed/users.ts';
import { startDevStack } from '../../dev/stack.ts';
import { NOTICE_EVENTS } from '../../src/notices/models.ts';
import { startTestServer } from '../support/test-server.ts';
import { listNotices } from './fixtures.ts';

const caseCount = 10;
const server = await startTestServer({ caseCount });

it('gives the officer login notices of every event, two of them unread', async () => {
  const officer = await server.signIn(USERS.leila);

  const { items, unreadCount } = (await officer.get('/notices')).json();

  expect(new Set(items.map(({ event }) => event))).toEqual(
    new Set(NOTICE_EVENTS),
  );
  expect(unreadCount).toBe(2);
});

it('keeps the notices and their read state when the stack starts again', async () => {
  const officer = await server.signIn(USERS.daniel);
  await officer.post('/notices/read', {});
  const expectedNotices = (await listNotices(officer)).map(
    ({ id, readAt }) => ({ id, readAt }),
  );
  const { databaseUrl } = server.app.config;

  await (await startDevStack({ databaseUrl, caseCount })).close();

  expect(expectedNotices).not.toEqual([]);
  expect(await listNotices(officer)).toMatchObject(expectedNotices);
});
