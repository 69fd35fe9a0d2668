import type { Role } from '../../src/auth/models.ts';
import { createSeedId } from './ids.ts';
import type { SeedTeam, SeedUser } from './types.ts';

export const TEAMS = {
  coastal: { id: createSeedId('team', 1), name: 'Coastal District' },
  highland: { id: createSeedId('team', 2), name: 'Highland District' },
} satisfies Record<string, SeedTeam>;

function createUser(
  rowNumber: number,
  login: string,
  displayName: string,
  role: Role | null,
  team: SeedTeam = TEAMS.coastal,
): SeedUser {
  const localPart = displayName
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replaceAll(' ', '.')
    .toLowerCase();
  return {
    id: createSeedId('user', rowNumber),
    login,
    displayName,
    email: `${localPart}@example.org`,
    role,
    teamId: team.id,
  };
}

export const USERS = {
  leila: createUser(1, 'officer', 'Leila Mansour', 'officer'),
  daniel: createUser(2, 'officer2', 'Daniel Reid', 'officer'),
  hannah: createUser(3, 'officer-empty', 'Hannah Weiss', 'officer'),
  omar: createUser(4, 'coordinator', 'Omar Haddad', 'coordinator'),
  grace: createUser(5, 'manager', 'Grace Okafor', 'manager'),
  fiona: createUser(
    6,
    'other-team',
    'Fiona MacLeod',
    'coordinator',
    TEAMS.highland,
  ),
  sam: createUser(7, 'no-role', 'Sam Whitlock', null),
  priya: createUser(8, 'officer3', 'Priya Nair', 'officer'),
  tomas: createUser(9, 'officer4', 'Tomás Ferreira', 'officer'),
  alexandra: createUser(
    10,
    'officer5',
    'Alexandra Konstantinopoulou-Featherstonehaugh',
    'officer',
  ),
  yusuf: createUser(
    11,
    'other-team-officer',
    'Yusuf Demir',
    'officer',
    TEAMS.highland,
  ),
};
