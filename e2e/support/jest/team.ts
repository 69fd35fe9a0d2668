import type { NewCase } from '../../../server/dev/control/types';
import type { SeedUser } from '../../../server/dev/seed/types';
import type { CaseDetail } from '../../../src/types/api';
import type { RenderedApp } from './renderApp';
import { signInAs, type SignedInPhone } from './signIn';
import { createCase, createUser, crm } from './testData';

/** The controls that complete an open Assign sheet. */
export const ASSIGN_TO_PRIYA = [/^Priya Nair, Officer/, 'Assign to Priya Nair'];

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
): Promise<SignedInPhone> {
  const context = await signInAs(user);
  await context.app.press(title);
  return context;
}

/** Opens a queue with one unassigned case and one case for each officer. */
export async function openSmallQueue(): Promise<Team & SignedInPhone> {
  const team = await createTeam();
  await createCase(team.supervisor, { title: 'Lantern Hostel', ownerId: null });
  await createCase(team.daniel, {
    title: 'Harbourview Hotel',
    stage: 'Review',
  });
  await createCase(team.priya, { title: 'Red Dunes Camp' });
  const context = await openTab(team.supervisor, 'Team Queue');
  await context.app.findByText('Lantern Hostel');
  await context.app.findControl('Whole team · 3');
  return { ...team, ...context };
}

export async function openUnassignedQueue(
  caseCount: number,
): Promise<SignedInPhone> {
  const { supervisor } = await createTeam();
  await createCases(supervisor, caseCount, { ownerId: null });
  const context = await openTab(supervisor, 'Team Queue');
  await context.app.findControl(`Unassigned · ${caseCount}`);
  return context;
}

export async function pressEach(
  app: RenderedApp,
  names: (string | RegExp)[],
): Promise<void> {
  for (const name of names) {
    await app.press(name);
  }
}

export async function countOwnedCases({
  id,
  teamId,
}: SeedUser): Promise<number> {
  return (await crm.listCases(teamId)).filter(row => row.ownerId === id).length;
}

export function putOnHoldInOffice(
  { id }: CaseDetail,
  { supervisor }: Team,
): Promise<CaseDetail> {
  return crm.changeCase(id, { actorId: supervisor.id, status: 'OnHold' });
}
