import type { NewCase, OfficeChange } from '../../../server/dev/control/types';
import type { TestPhone } from '../phone/createTestPhone';
import { renderApp, type RenderedApp } from './renderApp';
import { createSyncedPhone } from './syncedPhone';
import { crm } from './testData';

type SyncedPhone = Awaited<ReturnType<typeof createSyncedPhone>>;

/** Opens Settings for an officer whose one case is Red Dunes Camp. */
export async function openSettings(
  fields?: Partial<NewCase>,
): Promise<SyncedPhone & { app: RenderedApp }> {
  const context = await createSyncedPhone({
    title: 'Red Dunes Camp',
    ...fields,
  });
  const app = renderApp(context.phone);
  await app.press('Settings');
  await app.findControl('A note is added');
  return { ...context, app };
}

/** Runs `enqueueWrites` offline, then reconnects after `officeChange`. */
export async function sendAfterOfficeChange(
  { phone, user, caseId }: SyncedPhone,
  officeChange: Omit<OfficeChange, 'actorId'>,
  enqueueWrites: () => Promise<unknown>,
): Promise<void> {
  phone.setAirplaneMode(true);
  await enqueueWrites();
  await crm.changeCase(caseId, { actorId: user.id, ...officeChange });
  phone.setAirplaneMode(false);
}

export async function exhaustRetries(phone: TestPhone): Promise<void> {
  for (const delayMs of [2_000, 4_000, 8_000, 16_000, 32_000]) {
    await phone.clock.fireTimer(delayMs);
  }
}
