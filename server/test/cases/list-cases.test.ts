import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createCaseFixtures, fetchPages, getRelativeDate } from './fixtures.ts';

const server = await startTestServer();
const { createCases, createColleague, signInWithCase } =
  createCaseFixtures(server);

async function listTitles(client, query = {}) {
  const response = await client.get('/cases', { query });
  return response.json().items.map(item => item.title);
}

async function signInWithCases(overridesList) {
  const client = await server.signIn('officer');
  await createCases(client, overridesList);
  return client;
}

async function signInWithTeamCases(role) {
  const client = await server.signIn(role);
  const colleague = await createColleague(client);
  await signInWithCase('officer', { title: 'other team' });
  await createCases(client, [
    { title: 'own', dueAt: getRelativeDate(1) },
    { title: 'colleague', dueAt: getRelativeDate(2), ownerId: colleague.id },
    { title: 'unassigned', dueAt: getRelativeDate(3), ownerId: null },
  ]);
  return { client, colleague };
}

describe('GET /cases scope', () => {
  it.each(['officer', 'coordinator', 'manager'])(
    'defaults to the cases that the %s owns',
    async role => {
      const { client } = await signInWithTeamCases(role);

      expect(await listTitles(client)).toEqual(['own']);
    },
  );

  it.each(['coordinator', 'manager'])(
    'lists the whole team for a %s',
    async role => {
      const { client } = await signInWithTeamCases(role);

      expect(await listTitles(client, { scope: 'team' })).toEqual([
        'own',
        'colleague',
        'unassigned',
      ]);
    },
  );

  it('lists unassigned cases without an owner', async () => {
    const { client } = await signInWithTeamCases('coordinator');

    const response = await client.get('/cases?scope=unassigned');

    expect(response.json().items).toMatchObject([
      { title: 'unassigned', ownerId: null, ownerName: null },
    ]);
  });

  it('narrows the team to ownerId, in any letter case', async () => {
    const { client, colleague } = await signInWithTeamCases('coordinator');

    const titles = await listTitles(client, {
      scope: 'team',
      ownerId: colleague.id.toUpperCase(),
    });

    expect(titles).toEqual(['colleague']);
  });

  it.each(['mine', 'unassigned'])(
    'finds nothing when ownerId contradicts scope=%s',
    async scope => {
      const { client, colleague } = await signInWithTeamCases('coordinator');

      expect(
        await listTitles(client, { scope, ownerId: colleague.id }),
      ).toEqual([]);
    },
  );

  it.each(['team', 'unassigned'])(
    'refuses scope=%s for an officer',
    async scope => {
      const client = await server.signIn('officer');

      const response = await client.get('/cases', { query: { scope } });

      expect(response.json()).toMatchObject({
        statusCode: 403,
        code: 'role_not_allowed',
      });
    },
  );
});

describe('GET /cases filters', () => {
  it.each([
    [{}, ['late', 'review', 'decision', 'undated']],
    [{ stage: 'Review' }, ['review']],
    [{ stage: ['Review', 'Decision'] }, ['review', 'decision']],
    [{ stage: 'Closed' }, ['closed in March', 'closed in May']],
    [{ status: 'OnHold' }, ['review']],
    [{ status: ['OnHold', 'Withdrawn'] }, ['review', 'undated']],
    [{ stage: 'Decision', status: 'OnHold' }, []],
    [{ overdue: 'true' }, ['late']],
    [{ overdue: 'false' }, ['late', 'review', 'decision', 'undated']],
    [{ overdue: 'true', stage: 'Closed' }, []],
    [{ dueFrom: '2090-02-01T00:00:00Z' }, ['decision']],
    [{ dueTo: '2090-01-01T04:00:00+04:00' }, ['late', 'review']],
    [
      { stage: 'Closed', closedFrom: '2020-05-01T00:00:00Z' },
      ['closed in May'],
    ],
  ])('answers %j with %j', async (query, expectedTitles) => {
    const client = await signInWithCases([
      { title: 'late', dueAt: '2021-01-01T00:00:00Z' },
      {
        title: 'review',
        stage: 'Review',
        status: 'OnHold',
        dueAt: '2090-01-01T00:00:00Z',
      },
      { title: 'decision', stage: 'Decision', dueAt: '2090-02-01T00:00:00Z' },
      { title: 'undated', status: 'Withdrawn', dueAt: null },
      {
        title: 'closed in March',
        stage: 'Closed',
        dueAt: '2020-01-01T00:00:00Z',
        closedAt: '2020-03-01T00:00:00Z',
      },
      {
        title: 'closed in May',
        stage: 'Closed',
        dueAt: '2020-02-01T00:00:00Z',
        closedAt: '2020-05-01T00:00:00Z',
      },
    ]);

    expect(await listTitles(client, query)).toEqual(expectedTitles);
  });

  it.each([
    ['reference', 'zx–٧٧٤'],
    ['title', '  SAILOR’S   rest '],
    ['applicant', '100% & co'],
    ['address', 'unit [b]'],
  ])('searches the %s for text as it is typed', async (_field, search) => {
    const client = await signInWithCases([
      {
        reference: 'ZX-774',
        title: "Sailor's Rest",
        applicantName: '100% & Co.',
        premisesAddress: 'Unit [B], Ropewalk',
      },
      { title: 'Unrelated' },
    ]);

    expect(await listTitles(client, { search })).toEqual(["Sailor's Rest"]);
  });

  it('treats a blank search as no filter', async () => {
    const client = await signInWithCases([{ title: 'any' }]);

    expect(await listTitles(client, { search: '  ' })).toEqual(['any']);
  });
});

describe('GET /cases order and paging', () => {
  it('sorts by due date, with undated cases last', async () => {
    const client = await signInWithCases([
      { title: 'undated', dueAt: null },
      { title: 'later', dueAt: getRelativeDate(9) },
      { title: 'sooner', dueAt: getRelativeDate(-1) },
    ]);

    expect(await listTitles(client)).toEqual(['sooner', 'later', 'undated']);
  });

  it('sorts the most recently modified case first', async () => {
    const client = await signInWithCases([
      { title: 'older', modifiedOn: getRelativeDate(-5) },
      { title: 'newest', modifiedOn: getRelativeDate(-1) },
      { title: 'oldest', modifiedOn: getRelativeDate(-9) },
    ]);

    expect(await listTitles(client, { sort: 'modifiedOn' })).toEqual([
      'newest',
      'older',
      'oldest',
    ]);
  });

  it.each(['dueAt', 'modifiedOn'])(
    'yields every case once when values of %s tie',
    async sort => {
      const client = await server.signIn('officer');
      const date = getRelativeDate(-1);
      const cases = await createCases(client, [
        ...Array(60).fill({ dueAt: date, modifiedOn: date }),
        ...Array(60).fill({ dueAt: null, modifiedOn: date }),
      ]);

      const pages = await fetchPages(client, '/cases', { sort });

      const items = pages.flatMap(page => page.json().items);
      expect(items.map(({ id }) => id).sort()).toEqual(
        cases.map(({ id }) => id).sort(),
      );
    },
  );

  it('gives totalCount on the first page only', async () => {
    const client = await signInWithCases(Array(60).fill({}));

    const pages = await fetchPages(client, '/cases');

    expect(pages.map(page => page.json().totalCount)).toEqual([60, undefined]);
  });
});
