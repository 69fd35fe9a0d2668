import type { NewCase } from '../../../server/dev/control/types';
import type { SeedUser } from '../../../server/dev/seed/types';
import type { CaseDetail } from '../../../src/types/api';
import { signInAs } from './signIn';
import { createCase, createUser } from './testData';

type Team = Record<'supervisor' | 'daniel' | 'priya', SeedUser>;

/** Creates a team of two officers and a supervisor with `role`. */
export async function createTeam(
  role: 'coordinator' | 'manager' = 'coordinator',
): Promise<Team> {
  const supervisor = await createUser(role, { displayName: 'Omar Haddad' });
  const { teamId } = supervisor;
  return {
    supervisor,
    daniel: await createUser('officer', { teamId, displayName: 'Daniel Reid' }),
    priya: await createUser('officer', { teamId, displayName: 'Priya Nair' }),
  };
}

export function createCases(
  owner: SeedUser,
  caseCount: number,
  fields?: Partial<NewCase>,
): Promise<CaseDetail[]> {
  return Promise.all(
    Array.from({ length: caseCount }, () => createCase(owner, fields)),
  );
}

export async function openTab(
  user: SeedUser,
  title: 'Team Queue' | 'Dashboard',
): ReturnType<typeof signInAs> {
  const context = await signInAs(user);
  await context.app.press(title);
  return context;
}
