import { describe, expect, it } from 'vitest';
import { getIds, startFakeCrm } from './fake-crm-harness.ts';

const { crm, control, createOwnedCase } = await startFakeCrm();

const PAST = '2026-04-15T09:00:00Z';
const FUTURE = '2026-05-15T09:00:00Z';

function buildTeamQuery({ teamId }) {
  return {
    teamId,
    now: new Date('2026-05-01T09:00:00Z'),
    closedFrom: new Date('2026-04-01T09:00:00Z'),
  };
}

describe('listTeamMembers', () => {
  it("counts a member's open and overdue cases", async () => {
    const manager = await control.createUser({ role: 'manager' });
    const officer = await control.createUser({
      role: 'officer',
      displayName: 'Amal',
      teamId: manager.teamId,
    });
    await createOwnedCase(officer, { dueAt: PAST });
    await createOwnedCase(officer, { dueAt: FUTURE });
    await createOwnedCase(officer, { dueAt: null });
    await createOwnedCase(officer, { dueAt: PAST, stage: 'Closed' });

    expect(
      await crm.listTeamMembers(manager.id, buildTeamQuery(manager)),
    ).toContainEqual({
      id: officer.id,
      displayName: 'Amal',
      email: officer.email,
      role: 'officer',
      openCount: 3,
      overdueCount: 1,
    });
  });

  it('gives zero counts to a member without cases', async () => {
    const manager = await control.createUser({ role: 'manager' });

    expect(
      await crm.listTeamMembers(manager.id, buildTeamQuery(manager)),
    ).toMatchObject([{ id: manager.id, openCount: 0, overdueCount: 0 }]);
  });

  it('omits members without a licensing role', async () => {
    const manager = await control.createUser({ role: 'manager' });
    await control.createUser({ role: null, teamId: manager.teamId });

    const members = await crm.listTeamMembers(
      manager.id,
      buildTeamQuery(manager),
    );

    expect(getIds(members)).toEqual([manager.id]);
  });

  it('includes members whose role comes from a team', async () => {
    const user = await control.createUser({ role: null });
    await control.setTeamRole(user.teamId, 'coordinator');

    expect(
      await crm.listTeamMembers(user.id, buildTeamQuery(user)),
    ).toMatchObject([{ id: user.id, role: 'coordinator' }]);
  });
});

describe('getDashboard', () => {
  it('counts every open stage, including empty ones', async () => {
    const manager = await control.createUser({ role: 'manager' });
    for (const stage of ['Decision', 'Review', 'Review', 'Closed']) {
      await createOwnedCase(manager, { stage });
    }

    const { stageCounts } = await crm.getDashboard(
      manager.id,
      buildTeamQuery(manager),
    );

    expect(stageCounts).toEqual([
      { stage: 'Intake', count: 0 },
      { stage: 'Review', count: 2 },
      { stage: 'Inspection', count: 0 },
      { stage: 'Decision', count: 1 },
    ]);
  });

  it('counts an unassigned overdue case for the team but for no member', async () => {
    const manager = await control.createUser({ role: 'manager' });
    await createOwnedCase(manager, { dueAt: PAST });
    await control.createCase({ teamId: manager.teamId, dueAt: PAST });

    expect(
      await crm.getDashboard(manager.id, buildTeamQuery(manager)),
    ).toMatchObject({
      overdueCount: 2,
      workload: [{ id: manager.id, overdueCount: 1 }],
    });
  });

  it('counts the cases closed since closedFrom', async () => {
    const manager = await control.createUser({ role: 'manager' });
    await createOwnedCase(manager, {
      stage: 'Closed',
      closedAt: '2026-04-01T09:00:00Z',
    });
    await createOwnedCase(manager, {
      stage: 'Closed',
      closedAt: '2026-04-01T08:59:59Z',
    });

    expect(
      await crm.getDashboard(manager.id, buildTeamQuery(manager)),
    ).toMatchObject({
      closedCount: 1,
      closedFrom: '2026-04-01T09:00:00.000Z',
    });
  });
});
