import { describe, expect, it } from 'vitest';
import { getIds, startFakeCrm } from './fake-crm-harness.ts';

const { crm, control, createOwnedCase } = await startFakeCrm();

function listTeamCases(user, query = {}) {
  return crm.listCases(user.id, {
    teamId: user.teamId,
    stages: ['Intake'],
    sort: 'dueAt',
    ...query,
  });
}

describe('listCases', () => {
  it('returns every field of a case', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const created = await createOwnedCase(officer, {
      dueAt: '2026-05-01T09:00:00Z',
    });

    expect(await listTeamCases(officer)).toEqual({
      items: [{ ...created, timeline: undefined, documents: undefined }],
      nextCursor: null,
      totalCount: 1,
    });
  });

  it('sorts by due date with undated cases last', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const undated = await createOwnedCase(officer, { dueAt: null });
    const later = await createOwnedCase(officer, {
      dueAt: '2026-05-02T09:00:00Z',
    });
    const earlier = await createOwnedCase(officer, {
      dueAt: '2026-05-01T09:00:00Z',
    });

    const { items } = await listTeamCases(officer);

    expect(getIds(items)).toEqual(getIds([earlier, later, undated]));
  });

  it('sorts the last modified case first', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const older = await createOwnedCase(officer, {
      modifiedOn: '2026-05-01T09:00:00Z',
    });
    const newer = await createOwnedCase(officer, {
      modifiedOn: '2026-05-02T09:00:00Z',
    });

    const { items } = await listTeamCases(officer, { sort: 'modifiedOn' });

    expect(getIds(items)).toEqual(getIds([newer, older]));
  });

  it('lists a case that its team owns as unassigned', async () => {
    const coordinator = await control.createUser({ role: 'coordinator' });
    await createOwnedCase(coordinator);
    const { id } = await control.createCase({ teamId: coordinator.teamId });

    const { items } = await listTeamCases(coordinator, { ownerId: null });

    expect(items).toMatchObject([{ id, ownerId: null, ownerName: null }]);
  });

  it('filters by owner', async () => {
    const coordinator = await control.createUser({ role: 'coordinator' });
    const owned = await createOwnedCase(coordinator);
    await control.createCase({ teamId: coordinator.teamId });

    const { items } = await listTeamCases(coordinator, {
      ownerId: coordinator.id,
    });

    expect(getIds(items)).toEqual([owned.id]);
  });

  it('combines the stage and status filters', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const match = await createOwnedCase(officer, {
      stage: 'Review',
      status: 'OnHold',
    });
    await createOwnedCase(officer, { stage: 'Review', status: 'Open' });
    await createOwnedCase(officer, { stage: 'Intake', status: 'OnHold' });

    const { items } = await listTeamCases(officer, {
      stages: ['Review', 'Decision'],
      statuses: ['OnHold', 'Withdrawn'],
    });

    expect(getIds(items)).toEqual([match.id]);
  });

  it.each([
    ['dueBefore', ['before']],
    ['dueTo', ['before', 'equal']],
    ['dueFrom', ['equal', 'after']],
    ['closedFrom', ['equal', 'after']],
  ])('applies the bound %s to select %j', async (bound, expectedTitles) => {
    const officer = await control.createUser({ role: 'officer' });
    const times = {
      before: '2026-05-01T08:59:59Z',
      equal: '2026-05-01T09:00:00Z',
      after: '2026-05-01T09:00:01Z',
      undated: null,
    };
    for (const [title, time] of Object.entries(times)) {
      await createOwnedCase(officer, {
        title,
        stage: 'Closed',
        dueAt: time,
        closedAt: time,
      });
    }

    const { items } = await listTeamCases(officer, {
      stages: ['Closed'],
      [bound]: new Date(times.equal),
    });

    expect(items.map(item => item.title)).toEqual(expectedTitles);
  });

  it('returns an empty page when no stage is selected', async () => {
    const officer = await control.createUser({ role: 'officer' });
    await createOwnedCase(officer);

    expect(await listTeamCases(officer, { stages: [] })).toEqual({
      items: [],
      nextCursor: null,
      totalCount: 0,
    });
  });

  it.each([
    [
      'a URL as cursor',
      { cursor: 'http://127.0.0.1/api/data/v9.2/systemusers' },
    ],
    ['a filter inside a cursor', { cursor: btoa('dueAt:1:1 or 1 eq 1') }],
    [
      'a cursor of another sort order',
      { cursor: btoa(`modifiedOn:1:${crypto.randomUUID()}`) },
    ],
    [
      'a cursor without its timestamp',
      {
        sort: 'modifiedOn',
        cursor: btoa(`modifiedOn::${crypto.randomUUID()}`),
      },
    ],
    ['an owner id that is not a UUID', { ownerId: '1 or 1 eq 1' }],
    ['an invalid date', { dueFrom: new Date(NaN) }],
  ])('rejects %s without calling the CRM', async (_description, query) => {
    const officer = await control.createUser({ role: 'officer' });

    await expect(listTeamCases(officer, query)).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(await control.getRequestCount(officer.id)).toBe(0);
  });
});
