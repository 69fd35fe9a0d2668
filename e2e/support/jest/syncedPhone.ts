import type { NewCase } from '../../../server/dev/control/types';
import type { SeedUser } from '../../../server/dev/seed/types';
import type { CaseDetail } from '../../../src/types/api';
import type { TestPhone } from '../phone/createTestPhone';
import { waitUntilSynced } from '../phone/runtimeAccess';
import { createCase, createPhone, createUser } from './testData';

interface SyncedPhone {
  phone: TestPhone;
  user: SeedUser;
  testCase: CaseDetail;
  caseId: string;
}

/** Returns an officer's phone, without screens, that has one case on disk. */
export async function createSyncedPhone(
  fields?: Partial<NewCase>,
): Promise<SyncedPhone> {
  const user = await createUser('officer');
  const testCase = await createCase(user, fields);
  const phone = await createPhone();
  await phone.signIn(user);
  await waitUntilSynced(phone);
  return { phone, user, testCase, caseId: testCase.id };
}
