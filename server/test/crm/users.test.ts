import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startFakeCrm } from './fake-crm-harness.ts';
import {
  buildBatchResponse,
  buildErrorResponse,
  buildJsonResponse,
  buildRowsResponse,
  startMockCrm,
} from './mock-crm.ts';

const { crm, control } = await startFakeCrm();

const DEFAULT_TEAM = {
  teamid: randomUUID(),
  name: 'Authority',
  isdefault: true,
  teamtype: 0,
};
const ACCESS_TEAM = {
  teamid: randomUUID(),
  name: 'Audit',
  isdefault: false,
  teamtype: 1,
};
const GROUP_TEAM = {
  teamid: randomUUID(),
  name: 'Badge holders',
  isdefault: false,
  teamtype: 2,
};
const OWNER_TEAM = {
  teamid: randomUUID(),
  name: 'Coast',
  isdefault: false,
  teamtype: 0,
};

describe('getCurrentUser', () => {
  it('returns the profile', async () => {
    const { id, displayName, email, teamId } = await control.createUser({
      role: 'officer',
    });

    expect(await crm.getCurrentUser(id)).toEqual({
      id,
      displayName,
      email,
      role: 'officer',
      teamId,
      teamName: expect.stringMatching(/\S/),
    });
  });

  it.each([
    [null, 'officer', 'officer'],
    ['officer', 'manager', 'manager'],
    ['coordinator', 'officer', 'coordinator'],
  ])(
    'resolves own role %s and team role %s to %s',
    async (ownRole, teamRole, expectedRole) => {
      const user = await control.createUser({ role: ownRole });
      await control.setTeamRole(user.teamId, teamRole);

      expect(await crm.getCurrentUser(user.id)).toMatchObject({
        role: expectedRole,
      });
    },
  );

  it('returns null for a user without a licensing role', async () => {
    const user = await control.createUser({ role: null });

    expect(await crm.getCurrentUser(user.id)).toBeNull();
  });

  it('rejects an expired token as unauthorized', async () => {
    const user = await control.createUser({ role: 'officer' });
    await crm.getCurrentUser(user.id);
    await control.expireAccessTokens(user.id);

    await expect(crm.getCurrentUser(user.id)).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it.each([
    ['is not in the environment', '0x80072560'],
    ['has no roles', '0x80042F09'],
    ['is disabled', '0x80040225'],
    ['may not read users', '0x80040220'],
  ])('returns null for a user who %s', async (_description, code) => {
    const mock = await startMockCrm(buildErrorResponse(403, code));

    expect(await mock.crm.getCurrentUser('token')).toBeNull();
  });

  it("does not take a gateway's 403 for a missing role", async () => {
    const mock = await startMockCrm({
      statusCode: 403,
      headers: {},
      body: '<h1>Forbidden</h1>',
    });

    await expect(mock.crm.getCurrentUser('token')).rejects.toMatchObject({
      code: 'upstream_failed',
    });
  });

  it('ignores security roles other than the licensing ones', async () => {
    expect(await getMockUser('System Administrator', [OWNER_TEAM])).toBeNull();
  });

  it.each([
    [
      OWNER_TEAM.name,
      [
        DEFAULT_TEAM,
        ACCESS_TEAM,
        GROUP_TEAM,
        { ...OWNER_TEAM, name: 'Desert' },
        OWNER_TEAM,
      ],
    ],
    [GROUP_TEAM.name, [DEFAULT_TEAM, ACCESS_TEAM, GROUP_TEAM]],
    [DEFAULT_TEAM.name, [ACCESS_TEAM, DEFAULT_TEAM]],
  ])('selects the most specific team, %s', async (teamName, teams) => {
    expect(await getMockUser('Licensing Officer', teams)).toMatchObject({
      teamName,
    });
  });
});

async function getMockUser(roleName: string, teams: object[]) {
  const userId = randomUUID();
  const userRow = {
    systemuserid: userId,
    systemuserroles_association: [{ name: roleName }],
    teammembership_association: teams,
  };
  const mock = await startMockCrm(
    buildJsonResponse({ UserId: userId }),
    buildBatchResponse(buildRowsResponse(userRow), buildRowsResponse()),
  );
  return mock.crm.getCurrentUser('token');
}
