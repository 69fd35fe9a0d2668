import { expect } from '@jest/globals';
import type { OfficeChange } from '../../../server/dev/control/types';
import type { SeedUser } from '../../../server/dev/seed/types';
import type { PermissionStatus } from '../../../src/services/permissions';
import type { CaseDetail } from '../../../src/types/api';
import type { TestPhone } from '../phone/createTestPhone';
import { renderApp, type RenderedApp } from './renderApp';
import { createTeam } from './team';
import { createCase, createPhone, crm } from './testData';

export const NOTIFICATIONS_TAB = /^Notifications(, \d+ unread)?$/;

interface Recipient {
  phone: TestPhone;
  app: RenderedApp;
  user: SeedUser;
  coordinator: SeedUser;
  testCase: CaseDetail;
  /** Changes `testCase` as the coordinator in the CRM, and resolves once the notice exists. */
  changeInOffice(change: Omit<OfficeChange, 'actorId'>): Promise<void>;
}

/** Signs in Priya Nair, an officer with one case. With `granted`, it waits until pushes can arrive. */
export async function signInRecipient(
  permission: PermissionStatus,
): Promise<Recipient> {
  const { supervisor: coordinator, priya: user } = await createTeam();
  const testCase = await createCase(user);
  const phone = await createPhone();
  phone.push.permission.setValue(permission);
  await phone.signIn(user);
  const app = renderApp(phone);
  await app.findByText(/saved for offline/, { includeHiddenElements: true });
  if (permission === 'granted') {
    await phone.waitForPushConnection();
  }

  return {
    phone,
    app,
    user,
    coordinator,
    testCase,
    async changeInOffice(change) {
      await crm.changeCase(testCase.id, { actorId: coordinator.id, ...change });
      await crm.waitForWebhooks(testCase.id);
    },
  };
}

/** Assigns the case to the recipient in the CRM, and resolves once the notice exists. */
export async function assignInOffice(
  { id }: CaseDetail,
  { coordinator, user }: Recipient,
): Promise<void> {
  await crm.changeCase(id, { actorId: coordinator.id, ownerId: user.id });
  await crm.waitForWebhooks(id);
}

/** Asserts that the case is open, and that one Back returns to the tabs. */
export async function expectCaseOpenedOnce(
  app: RenderedApp,
  { reference }: CaseDetail,
): Promise<void> {
  await app.findByRole('heading', { name: reference });
  await app.press('Back');
  await app.findControl('My Cases');
  expect(app.queryByRole('heading', { name: reference })).toBeNull();
}
