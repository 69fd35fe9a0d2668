import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { NOW } from '../../src/db/database.ts';
import { notices } from '../../src/notices/tables.ts';
import { fetchPages, getRelativeDate } from '../cases/fixtures.ts';
import { triggerCleanup } from '../support/periodic-tasks.ts';
import { startTestServer } from '../support/test-server.ts';
import { createNoticeFixtures, listNotices } from './fixtures.ts';

const server = await startTestServer();
const { db } = server.app;
const { publishEvent } = createNoticeFixtures(server);

/** Each notice's `caseId` is its index in creation order. `ids` is newest first. */
async function signInWithNotices(noticeCount) {
  const client = await server.signIn('officer');
  for (let index = 0; index < noticeCount; index++) {
    await publishEvent(client, { caseId: String(index) });
  }
  return { client, ids: (await listNotices(client)).map(({ id }) => id) };
}

async function listReadFlags(client) {
  return (await listNotices(client)).map(({ readAt }) => readAt !== null);
}

describe('GET /notices', () => {
  it('lists newest first', async () => {
    const { client } = await signInWithNotices(3);

    expect((await client.get('/notices')).json()).toMatchObject({
      items: [{ caseId: '2' }, { caseId: '1' }, { caseId: '0' }],
      nextCursor: null,
      unreadCount: 3,
    });
  });

  it("omits other users' notices", async () => {
    await signInWithNotices(1);
    const client = await server.signIn('manager');

    expect((await client.get('/notices')).json()).toEqual({
      items: [],
      nextCursor: null,
      unreadCount: 0,
    });
  });

  it('counts the unread notices of all pages', async () => {
    const { client } = await signInWithNotices(51);

    const { items, unreadCount } = (await client.get('/notices')).json();

    expect(items).toHaveLength(50);
    expect(unreadCount).toBe(51);
  });

  it('pages through every notice once when their times are equal', async () => {
    const { client } = await signInWithNotices(100);
    await db
      .update(notices)
      .set({ createdAt: NOW })
      .where(eq(notices.userId, client.user.id));

    const pages = await fetchPages(client, '/notices');

    const ids = pages.flatMap(page => page.json().items.map(({ id }) => id));
    expect(pages).toHaveLength(2);
    expect(new Set(ids).size).toBe(100);
  });

  it('names a malformed cursor', async () => {
    const client = await server.signIn('officer');

    const response = await client.get('/notices?cursor=next');

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('cursor');
  });
});

describe('POST /notices/read', () => {
  it.each([
    ['an empty object', () => ({}), [true, true, true]],
    ['ids', ids => ({ ids: [ids[1]] }), [false, true, false]],
    ['empty ids', () => ({ ids: [] }), [false, false, false]],
    ['throughId', ids => ({ throughId: ids[1] }), [false, true, true]],
    [
      'ids and throughId',
      ids => ({ ids: [ids[0]], throughId: ids[2] }),
      [true, false, true],
    ],
  ])(
    'marks the notices selected by %s',
    async (_title, createBody, expectedFlags) => {
      const { client, ids } = await signInWithNotices(3);

      const response = await client.post('/notices/read', createBody(ids));

      expect(await listReadFlags(client)).toEqual(expectedFlags);
      expect(response.json().unreadCount).toBe(
        expectedFlags.filter(isRead => !isRead).length,
      );
    },
  );

  it("ignores another user's ids", async () => {
    const { client } = await signInWithNotices(1);
    const other = await signInWithNotices(1);

    await client.post('/notices/read', {
      ids: other.ids,
      throughId: other.ids[0],
    });

    expect(await listReadFlags(client)).toEqual([false]);
    expect(await listReadFlags(other.client)).toEqual([false]);
  });

  it('keeps the time of the first read', async () => {
    const { client } = await signInWithNotices(1);
    await client.post('/notices/read', {});
    const expectedNotices = await listNotices(client);

    await client.post('/notices/read', {});

    expect(await listNotices(client)).toEqual(expectedNotices);
  });

  it('keeps a notice read when its event is published again', async () => {
    const client = await server.signIn('officer');
    await publishEvent(client, { sourceId: 'source' });
    await client.post('/notices/read', {});

    await publishEvent(client, { sourceId: 'source' });

    expect(await listReadFlags(client)).toEqual([true]);
  });

  it.each([{ ids: null }, { ids: ['first'] }, { throughId: '' }])(
    'rejects %o and marks nothing',
    async body => {
      const { client } = await signInWithNotices(1);

      expect((await client.post('/notices/read', body)).statusCode).toBe(400);
      expect(await listReadFlags(client)).toEqual([false]);
    },
  );
});

it('deletes notices after 90 days', async () => {
  const { client, ids } = await signInWithNotices(2);
  for (const [index, dayOffset] of [-89, -91].entries()) {
    await db
      .update(notices)
      .set({ createdAt: new Date(getRelativeDate(dayOffset)) })
      .where(eq(notices.id, ids[index]));
  }

  await triggerCleanup(server);

  await expect.poll(() => listNotices(client)).toMatchObject([{ id: ids[0] }]);
});
