import type { NewCase } from '../../../server/dev/control/types';
import type { SeedUser } from '../../../server/dev/seed/types';
import type { CaseDetail, Role } from '../../../src/types/api';
import type { TestPhone } from '../phone/createTestPhone';
import { renderApp, type RenderedApp } from './renderApp';
import { createCase, createPhone, createUser } from './testData';

export interface SignedInPhone {
  phone: TestPhone;
  app: RenderedApp;
}

interface OpenedCase extends SignedInPhone {
  user: SeedUser;
  testCase: CaseDetail;
}

/** Signs `user` in on a new phone and renders the app. */
export async function signInAs(user: SeedUser): Promise<SignedInPhone> {
  const phone = await createPhone();
  await phone.signIn(user);
  return { phone, app: renderApp(phone) };
}

/** Signs in a new user who owns one new case, and opens its Case Detail. */
export async function openNewCase(
  fields: Partial<NewCase> = {},
  role: Role = 'officer',
): Promise<OpenedCase> {
  const user = await createUser(role);
  const testCase = await createCase(user, fields);
  const { phone, app } = await signInAs(user);
  await app.openCase(testCase);
  return { user, testCase, phone, app };
}
