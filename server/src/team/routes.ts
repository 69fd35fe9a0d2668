import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { DAY_MS } from '../cases/dates.ts';
import { assertRole, SUPERVISOR_ROLES } from './access.ts';
import type { TeamMember } from './models.ts';
import { getDashboardSchema, listTeamMembersSchema } from './schemas.ts';

const RECENTLY_CLOSED_WINDOW_MS = 30 * DAY_MS;

function compareByLoad(first: TeamMember, second: TeamMember): number {
  return (
    first.openCount - second.openCount ||
    first.overdueCount - second.overdueCount
  );
}

function compareByName(first: TeamMember, second: TeamMember): number {
  return first.displayName.localeCompare(second.displayName, 'en');
}

export const teamRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get('/team', { schema: listTeamMembersSchema }, async request => {
    const { profile, crmAccessToken } = request.caller;
    assertRole(profile.role, SUPERVISOR_ROLES, 'GET /team');
    const members = await app.crm.listTeamMembers(crmAccessToken, {
      teamId: profile.teamId,
      now: new Date(),
    });
    return {
      items: members.toSorted(
        (first, second) =>
          compareByLoad(first, second) || compareByName(first, second),
      ),
      nextCursor: null,
    };
  });

  app.get('/dashboard', { schema: getDashboardSchema }, async request => {
    const { profile, crmAccessToken } = request.caller;
    assertRole(profile.role, ['manager'], 'GET /dashboard');
    const now = new Date();
    const dashboard = await app.crm.getDashboard(crmAccessToken, {
      teamId: profile.teamId,
      now,
      closedFrom: new Date(now.getTime() - RECENTLY_CLOSED_WINDOW_MS),
    });
    return {
      ...dashboard,
      workload: dashboard.workload.toSorted(
        (first, second) =>
          compareByLoad(second, first) || compareByName(first, second),
      ),
    };
  });
};
