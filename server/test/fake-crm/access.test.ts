import { randomBytes } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { CASES_URL, createNoteOperation, startFakeCrm } from './support.ts';

const { crm, control, createClient, createUser } = await startFakeCrm();

describe('fake CRM authentication', () => {
  it('returns 401 for a token signed with another key', async () => {
    const officer = await createUser('officer');
    const client = await createClient(officer.id, randomBytes(32));

    expect(await client.getStatus()).toBe(401);
  });

  it('expires the current tokens but not one issued immediately afterwards', async () => {
    const officer = await createUser('officer');

    await control.expireAccessTokens(officer.id);
    const refreshedClient = await createClient(officer.id);

    expect(await officer.getStatus()).toBe(401);
    expect(await refreshedClient.getStatus()).toBe(200);
  });

  it('notifies the listener when grants are revoked', async () => {
    const officer = await createUser('officer');
    const listener = vi.fn();
    crm.onGrantsRevoked(listener);

    await control.revokeGrants(officer.id);

    expect(listener).toHaveBeenCalledExactlyOnceWith(officer.id);
  });

  it('returns 403 once the role is removed', async () => {
    const officer = await createUser('officer');
    await control.setRole(officer.id, null);

    const response = await officer.sendRequest(CASES_URL);

    expect(response.status).toBe(403);
    expect((await response.json()).error.code).toBe('0x80042f09');
  });

  it('accepts a role held through the team', async () => {
    const user = await createUser(null);

    await control.setTeamRole(user.teamId, 'officer');

    expect(await user.getStatus()).toBe(200);
  });
});

describe('fake CRM row visibility', () => {
  it.each([
    ['officer', ['Own']],
    ['coordinator', ['Colleague', 'Own', 'Unassigned']],
    ['manager', ['Colleague', 'Own', 'Unassigned']],
  ])('shows the role %s the cases %j', async (role, expectedTitles) => {
    const user = await createUser(role);
    const colleague = await createUser('officer', user.teamId);
    const otherTeamUser = await createUser('officer');
    await user.createCase({ title: 'Own' });
    await user.createCase({ title: 'Unassigned', ownerId: null });
    await colleague.createCase({ title: 'Colleague' });
    await otherTeamUser.createCase({ title: 'Other team' });

    const rows = await user.listRows(`${CASES_URL}&$orderby=plc_title asc`);

    expect(rows.map(row => row.plc_title)).toEqual(expectedTitles);
  });

  it.each(['plc_timelineentries', 'plc_documents'])(
    'moves access to %s with the case',
    async entitySet => {
      const officer = await createUser('officer');
      const colleague = await createUser('officer', officer.teamId);
      const { id } = await officer.createCase({
        notes: ['Visited'],
        documentCategories: ['Floor plan'],
      });

      await control.changeCase(id, {
        actorId: officer.id,
        ownerId: colleague.id,
      });

      const url = `${entitySet}?$select=createdon`;
      expect(await officer.listRows(url)).toHaveLength(0);
      expect(await colleague.listRows(url)).toHaveLength(1);
    },
  );

  it('refuses an entry on an unreadable case', async () => {
    const officer = await createUser('officer');
    const { id } = await officer.createCase({ ownerId: null });

    const response = await officer.sendBatch([[createNoteOperation(id)]]);

    expect(response.status).toBe(403);
    expect(await response.text()).toContain('0x80048306');
  });
});
