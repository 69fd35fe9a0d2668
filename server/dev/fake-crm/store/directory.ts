import { ROLES, type Role } from '../../../src/auth/models.ts';
import {
  ROLE_TABLE,
  SECURITY_ROLE_NAMES,
  TEAM_TABLE,
  TEAM_TYPE_CHOICES,
  USER_TABLE,
} from '../../../src/crm/mapping.ts';
import type { SeedTeam, SeedUser } from '../../seed/types.ts';
import type { Store } from './store.ts';

/** The actor of rows that no user created. */
export const SYSTEM_USER_ID = '00000000-0000-0000-0000-000000000001';

// Every user has these teams and this role. Their ids sort first, so a client
// that takes a user's first team or role gets the wrong one.
const DEFAULT_TEAM_ID = '00000000-0000-0000-0000-000000000002';
const ACCESS_TEAM_ID = '00000000-0000-0000-0000-000000000003';
const BASIC_ROLE_ID = '00000000-0000-0000-0000-000000000004';

const ROLE_IDS: Record<Role, string> = {
  officer: '00000000-0000-0000-0000-000000000005',
  coordinator: '00000000-0000-0000-0000-000000000006',
  manager: '00000000-0000-0000-0000-000000000007',
};

export function addTeam(store: Store, { id, name }: SeedTeam): void {
  const { columns } = TEAM_TABLE;
  store.putRow('teams', {
    [columns.id]: id,
    [columns.name]: name,
    [columns.isDefault]: id === DEFAULT_TEAM_ID,
    [columns.type]:
      TEAM_TYPE_CHOICES[id === ACCESS_TEAM_ID ? 'access' : 'owner'],
  });
}

export function addUser(store: Store, user: SeedUser): void {
  const { columns } = USER_TABLE;
  store.usersById.set(user.id, { ...user });
  store.putRow('users', {
    [columns.id]: user.id,
    [columns.displayName]: user.displayName,
    [columns.email]: user.email,
    [columns.isDisabled]: false,
  });
}

function addRole(store: Store, id: string, name: string): void {
  const { columns } = ROLE_TABLE;
  store.putRow('roles', { [columns.id]: id, [columns.name]: name });
}

export function addBuiltInRows(store: Store): void {
  store.putRow('users', {
    [USER_TABLE.columns.id]: SYSTEM_USER_ID,
    [USER_TABLE.columns.displayName]: 'SYSTEM',
    [USER_TABLE.columns.isDisabled]: true,
  });
  addTeam(store, { id: DEFAULT_TEAM_ID, name: 'Authority' });
  addTeam(store, { id: ACCESS_TEAM_ID, name: 'Archive readers' });
  addRole(store, BASIC_ROLE_ID, 'Basic User');
  for (const role of ROLES) {
    addRole(store, ROLE_IDS[role], SECURITY_ROLE_NAMES[role]);
  }
}

export function listUserTeamIds(store: Store, userId: string): string[] {
  const user = store.usersById.get(userId);
  return user ? [DEFAULT_TEAM_ID, ACCESS_TEAM_ID, user.teamId] : [];
}

export function listUserRoleIds(store: Store, userId: string): string[] {
  const role = store.usersById.get(userId)?.role;
  return role ? [BASIC_ROLE_ID, ROLE_IDS[role]] : [];
}

export function listTeamMemberIds(store: Store, teamId: string): string[] {
  return [...store.usersById.keys()].filter(userId =>
    listUserTeamIds(store, userId).includes(teamId),
  );
}

export function listRoleTeamIds(store: Store, roleId: string): string[] {
  return [...store.rolesByTeamId]
    .filter(([, role]) => role && ROLE_IDS[role] === roleId)
    .map(([teamId]) => teamId);
}

/** Returns the highest role that `user` holds directly or through their team. */
export function getEffectiveRole(
  store: Store,
  user: SeedUser,
): Role | undefined {
  const teamRole = store.rolesByTeamId.get(user.teamId);
  return ROLES.findLast(role => role === user.role || role === teamRole);
}
