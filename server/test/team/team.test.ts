import { describe, expect, it } from 'vitest';
import { createCaseFixtures, getRelativeDate } from '../cases/fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { createCases, createColleague } = createCaseFixtures(server);

describe('GET /team', () => {
  it.each(['coordinator', 'manager'])(
    'gives a %s the members with their counts, least loaded first',
    async role => {
      const client = await server.signIn({ role, displayName: 'Zoe' });
      const [anna, ben] = await Promise.all(
        ['Anna', 'Ben', 'Cleo'].map(name =>
          createColleague(client, 'officer', name),
        ),
      );
      await createCases(client, [
        { ownerId: anna.id, dueAt: getRelativeDate(-1) },
        { ownerId: anna.id, dueAt: null },
        { ownerId: ben.id, dueAt: getRelativeDate(1) },
        { ownerId: ben.id, dueAt: getRelativeDate(-1), stage: 'Closed' },
      ]);

      const response = await client.get('/team');

      expect(response.json().items).toMatchObject([
        { displayName: 'Cleo', openCount: 0, overdueCount: 0 },
        { displayName: 'Zoe', openCount: 0, overdueCount: 0, role },
        { displayName: 'Ben', openCount: 1, overdueCount: 0 },
        { displayName: 'Anna', openCount: 2, overdueCount: 1 },
      ]);
    },
  );

  it('omits a member without a licensing role', async () => {
    const client = await server.signIn('coordinator');
    await createColleague(client, null);

    const response = await client.get('/team');

    expect(response.json().items).toMatchObject([{ id: client.user.id }]);
  });

  it('refuses an officer', async () => {
    const client = await server.signIn('officer');

    const response = await client.get('/team');

    expect(response.json()).toMatchObject({
      statusCode: 403,
      code: 'role_not_allowed',
    });
  });
});
