import { randomUUID } from 'node:crypto';
import { HttpError } from '../../src/http/errors.ts';
import { addTeam, addUser } from '../fake-crm/store/directory.ts';
import type { Store } from '../fake-crm/store/store.ts';
import type { SeedUser } from '../seed/types.ts';
import type { NewUser } from './types.ts';

export function getUser(store: Store, userId: string): SeedUser {
  const user = store.usersById.get(userId);
  if (!user) {
    throw new HttpError('not_found', `User ${userId} does not exist`);
  }
  return user;
}

export function createUser(
  store: Store,
  { role, teamId = randomUUID(), displayName }: NewUser,
): SeedUser {
  const userNumber = store.usersById.size + 1;
  if (!store.tables.teams.findRow(teamId)) {
    addTeam(store, { id: teamId, name: `Team ${userNumber}` });
  }
  const login = `user-${userNumber}`;
  const user = {
    id: randomUUID(),
    login,
    displayName: displayName ?? `User ${userNumber}`,
    email: `${login}@licensing.example`,
    role,
    teamId,
  };
  addUser(store, user);
  return user;
}
