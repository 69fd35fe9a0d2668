import { afterEach } from '@jest/globals';
import { createControlClient } from '../../../server/dev/control/client';
import type { NewCase, NewUser } from '../../../server/dev/control/types';
import type { SeedUser } from '../../../server/dev/seed/types';
import type { CaseDetail, Role } from '../../../src/types/api';
import { createTestPhone, type TestPhone } from '../phone/createTestPhone';
import { deviceViews } from './deviceViews';

const serverUrl = String(process.env.TEST_SERVER_URL);
export const crm = createControlClient(String(process.env.TEST_CRM_URL));

const phones: TestPhone[] = [];

afterEach(() => phones.splice(0).forEach(phone => phone.dispose()));

/** Creates a user in a new team, unless `fields` has a `teamId`. */
export function createUser(
  role: Role | null,
  fields: Omit<NewUser, 'role'> = {},
): Promise<SeedUser> {
  return crm.createUser({ role, ...fields });
}

/** Creates a case in the team of `owner`. Pass `ownerId: null` to leave it unassigned. */
export function createCase(
  owner: SeedUser,
  fields: Partial<NewCase> = {},
): Promise<CaseDetail> {
  return crm.createCase({ teamId: owner.teamId, ownerId: owner.id, ...fields });
}

/** Creates a phone that is disposed of after the current test. */
export async function createPhone(): Promise<TestPhone> {
  const phone = await createTestPhone(serverUrl, deviceViews);
  phones.push(phone);
  return phone;
}
