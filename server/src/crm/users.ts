import { ROLES, type Role } from '../auth/models.ts';
import type { Assignee, CrmUser } from './crm-client.ts';
import { CrmError } from './errors.ts';
import {
  ROLE_TABLE,
  SECURITY_ROLE_NAMES,
  TEAM_TABLE,
  TEAM_TYPE_CHOICES,
  USER_TABLE,
} from './mapping.ts';
import {
  buildQuery,
  buildSelect,
  formatGuid,
  formatRowPath,
  formatString,
  joinWithAnd,
  joinWithOr,
} from './odata.ts';
import { parseObject, parseRows } from './responses.ts';
import { readRows, readString, readText, type Row } from './row-values.ts';
import type { WebApi } from './transport.ts';

const ENABLED_USER_OPTIONS = {
  select: buildSelect(USER_TABLE),
  expand: [
    `${USER_TABLE.collections.roles}($select=${buildSelect(ROLE_TABLE)})`,
    `${USER_TABLE.collections.teams}($select=${buildSelect(TEAM_TABLE)})`,
  ].join(','),
  filter: `${USER_TABLE.columns.isDisabled} eq false`,
};

/** The licensing roles with the teams that hold them, which a user query cannot expand. */
export const TEAM_ROLES_QUERY = buildQuery(ROLE_TABLE.entitySet, {
  select: buildSelect(ROLE_TABLE),
  filter: joinWithOr(
    Object.values(SECURITY_ROLE_NAMES).map(
      name => `${ROLE_TABLE.columns.name} eq ${formatString(name)}`,
    ),
  ),
  expand: `${ROLE_TABLE.collections.teams}($select=${TEAM_TABLE.columns.id})`,
});

export function buildUserQuery(userId: string): string {
  return buildQuery(USER_TABLE.entitySet, {
    ...ENABLED_USER_OPTIONS,
    filter: joinWithAnd([
      `${USER_TABLE.columns.id} eq ${formatGuid(userId)}`,
      ENABLED_USER_OPTIONS.filter,
    ]),
  });
}

export function buildMembersQuery(teamId: string): string {
  const teamPath = formatRowPath(TEAM_TABLE.entitySet, teamId);
  return buildQuery(
    `${teamPath}/${TEAM_TABLE.collections.members}`,
    ENABLED_USER_OPTIONS,
  );
}

/** `teamRoleRows` is the result of `TEAM_ROLES_QUERY`. */
export function readUser(
  row: Row,
  teamRoleRows: Row[],
): Assignee & { email: string } {
  const { columns, collections } = USER_TABLE;
  const teamIds = readTeamRows(row).map(readTeamId);
  const inheritedRoleRows = teamRoleRows.filter(roleRow =>
    readRows(roleRow, ROLE_TABLE.collections.teams).some(teamRow =>
      teamIds.includes(readTeamId(teamRow)),
    ),
  );
  return {
    id: readString(row, columns.id),
    displayName: readText(row, columns.displayName),
    email: readText(row, columns.email),
    role: findHighestRole([
      ...readRows(row, collections.roles),
      ...inheritedRoleRows,
    ]),
    teamIds,
  };
}

export async function getCurrentUser(api: WebApi): Promise<CrmUser | null> {
  try {
    const userId = readString(
      parseObject(await api.sendQuery('WhoAmI')),
      'UserId',
    );
    const responses = await api.sendBatch({
      queries: [buildUserQuery(userId), TEAM_ROLES_QUERY],
    });
    const [[userRow] = [], teamRoleRows = []] = responses.map(parseRows);
    return userRow ? readCurrentUser(userRow, teamRoleRows) : null;
  } catch (error) {
    // Every licensing role may read users, teams and roles, so a missing privilege implies that the user has none.
    const reason = error instanceof CrmError ? error.reason : undefined;
    if (reason === 'userWithoutAccess' || reason === 'privilegeMissing') {
      return null;
    }
    throw error;
  }
}

function readCurrentUser(row: Row, teamRoleRows: Row[]): CrmUser | null {
  const { id, displayName, email, role } = readUser(row, teamRoleRows);
  const [teamRow] = readTeamRows(row).sort(compareTeams);
  if (role === null || teamRow === undefined) {
    return null;
  }
  return {
    id,
    displayName,
    email,
    role,
    teamId: readTeamId(teamRow),
    teamName: readTeamName(teamRow),
  };
}

function findHighestRole(roleRows: Row[]): Role | null {
  const names = roleRows.map(row =>
    readText(row, ROLE_TABLE.columns.name).toLowerCase(),
  );
  return (
    ROLES.findLast(role =>
      names.includes(SECURITY_ROLE_NAMES[role].toLowerCase()),
    ) ?? null
  );
}

/** Omits access teams, which hold no roles and own no rows. */
function readTeamRows(userRow: Row): Row[] {
  return readRows(userRow, USER_TABLE.collections.teams).filter(
    row => row[TEAM_TABLE.columns.type] !== TEAM_TYPE_CHOICES.access,
  );
}

function compareTeams(left: Row, right: Row): number {
  return (
    getTeamRank(left) - getTeamRank(right) ||
    readTeamName(left).localeCompare(readTeamName(right), 'en')
  );
}

/** Prefers an owner team to a directory group team, and both to the default team, which everyone is in. */
function getTeamRank(row: Row): number {
  if (row[TEAM_TABLE.columns.isDefault] === true) {
    return 2;
  }
  return row[TEAM_TABLE.columns.type] === TEAM_TYPE_CHOICES.owner ? 0 : 1;
}

function readTeamId(row: Row): string {
  return readString(row, TEAM_TABLE.columns.id);
}

function readTeamName(row: Row): string {
  return readText(row, TEAM_TABLE.columns.name);
}
