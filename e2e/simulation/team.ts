import { randomUUID } from 'node:crypto';
import type { ControlClient } from '../../server/dev/control/client';
import type { SeedUser } from '../../server/dev/seed/types';
import type { UserSession } from '../../src/runtime/userSession';
import { reloadCase } from '../../src/sync/cache/caseCache';
import type { CaseDetail } from '../../src/types/api';
import {
  createTestPhone,
  type TestPhone,
} from '../support/phone/createTestPhone';
import { waitUntilSynced } from '../support/phone/runtimeAccess';
import { waitUntil } from '../support/waitUntil';
import type { Counts } from './counts';
import type { SavedWrite } from './history';
import type { CasePlan, Scenario } from './scenario';

export interface Environment {
  serverUrl: string;
  crm: ControlClient;
  counts: Counts;
}

export interface SimulatedUser extends SeedUser {
  phone: TestPhone;
}

export interface SimulatedCase extends CasePlan {
  initialCase: CaseDetail;
  /** Each user owns one case that is never closed or reassigned, so a write is always possible. */
  isPermanent: boolean;
}

/** The users, cases and writes of one scenario. */
export interface Team extends Environment {
  users: SimulatedUser[];
  cases: SimulatedCase[];
  /** In the order of saving. */
  writesById: Map<string, SavedWrite>;
}

export async function createTeam(
  environment: Environment,
  scenario: Scenario,
): Promise<Team> {
  const { crm, serverUrl } = environment;
  const teamId = randomUUID();
  const users = await Promise.all(
    scenario.roles.map(async role => ({
      ...(await crm.createUser({ role, teamId })),
      phone: await createTestPhone(serverUrl),
    })),
  );
  const cases = await Promise.all(
    scenario.cases.map(async (plan, index) => {
      const initialCase = await crm.createCase({
        teamId,
        stage: plan.stage,
        ownerId: users[index % (users.length + 1)]?.id ?? null,
        // Leaving Review takes one more category, so some stage changes depend on an upload.
        documentCategories: ['Trade licence', 'Insurance certificate'],
      });
      await crm.setWebhookDelivery(initialCase.id, plan.webhookDelivery);
      return { ...plan, initialCase, isPermanent: index < users.length };
    }),
  );
  return { ...environment, users, cases, writesById: new Map() };
}

/** Returns the user's session, after signing in if there is none. */
export async function ensureSession(user: SimulatedUser): Promise<UserSession> {
  const { phone } = user;
  return waitUntil(async () => {
    if (!phone.runtime.session.getUserSession()) {
      phone.setAirplaneMode(false);
      // An injected fault can fail the attempt.
      await Promise.allSettled([phone.signIn(user)]);
    }
    return phone.runtime.session.getUserSession();
  });
}

export async function openAllCases(
  user: SimulatedUser,
  { cases }: Team,
): Promise<void> {
  const session = await ensureSession(user);
  await waitUntilSynced(user.phone);
  await Promise.all(
    cases.map(({ initialCase }) => reloadCase(session, initialCase.id)),
  );
}
