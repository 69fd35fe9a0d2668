import { describe, expect, it } from 'vitest';
import { USERS } from '../../dev/seed/users.ts';
import { createCaseFixtures, getRelativeDate } from '../cases/fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer({ caseCount: 400 });
const { createCases, createColleague } = createCaseFixtures(server);

describe('GET /dashboard', () => {
  it("counts the cases of the manager's team", async () => {
    const client = await server.signIn('manager');
    const officer = await createColleague(client);
    await createCases(client, [
      { stage: 'Intake', ownerId: null, dueAt: getRelativeDate(-1) },
      { stage: 'Review', ownerId: officer.id, dueAt: getRelativeDate(-1) },
      { stage: 'Review', ownerId: officer.id, dueAt: getRelativeDate(1) },
      {
        stage: 'Closed',
        closedAt: getRelativeDate(-29),
        dueAt: getRelativeDate(-40),
      },
      { stage: 'Closed', closedAt: getRelativeDate(-31) },
    ]);

    const response = await client.get('/dashboard');

    expect(response.json()).toMatchObject({
      stageCounts: [
        { stage: 'Intake', count: 1 },
        { stage: 'Review', count: 2 },
        { stage: 'Inspection', count: 0 },
        { stage: 'Decision', count: 0 },
      ],
      overdueCount: 2,
      closedCount: 1,
      workload: [
        { id: officer.id, openCount: 2, overdueCount: 1 },
        { id: client.user.id, openCount: 0, overdueCount: 0 },
      ],
    });
  });

  it('gives counts that equal the totalCount of the matching lists', async () => {
    const client = await server.signIn(USERS.grace);
    const countCases = async filters => {
      const query = { scope: 'team', ...filters };
      return (await client.get('/cases', { query })).json().totalCount;
    };

    const { stageCounts, overdueCount, closedCount, closedFrom, workload } = (
      await client.get('/dashboard')
    ).json();

    expect(await countCases({ overdue: true })).toBe(overdueCount);
    expect(await countCases({ stage: 'Closed', closedFrom })).toBe(closedCount);
    for (const { stage, count } of stageCounts) {
      expect(await countCases({ stage })).toBe(count);
    }
    for (const member of workload) {
      expect(member).toMatchObject({
        openCount: await countCases({ ownerId: member.id }),
        overdueCount: await countCases({ ownerId: member.id, overdue: true }),
      });
    }
  });

  it.each(['officer', 'coordinator'])('refuses the %s role', async role => {
    const client = await server.signIn(role);

    const response = await client.get('/dashboard');

    expect(response.json()).toMatchObject({
      statusCode: 403,
      code: 'role_not_allowed',
    });
  });
});
