import type { NewCase } from '../../server/dev/control/types';
import type { SeedUser } from '../../server/dev/seed/types';
import type { BrowserPhone } from '../support/browser/browserPhone';
import type { PreviewTools } from '../support/browser/test';
import { openCase, openSyncedPhone } from './caseScenes';

export const VISIT_NOTE =
  'Twelve tents checked. Extinguisher missing at the kitchen tent.';

/** Signs in a new coordinator, who may make every kind of write, and opens their one case, at Inspection. */
export async function openSiteVisit(
  { crm, openPhone }: PreviewTools,
  caseFields: Partial<NewCase> = {},
): Promise<{ phone: BrowserPhone; user: SeedUser; caseId: string }> {
  const user = await crm.createUser({
    role: 'coordinator',
    displayName: 'Leila Mansour',
  });
  const { id: caseId, reference } = await crm.createCase({
    teamId: user.teamId,
    ownerId: user.id,
    reference: 'TL-2026-04902',
    title: 'Red Dunes Camp new licence',
    stage: 'Inspection',
    ...caseFields,
  });
  const phone = await openSyncedPhone(openPhone, user.login);
  await openCase(phone, reference);
  return { phone, user, caseId };
}

export async function pressInOrder(
  phone: BrowserPhone,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await phone.press(name);
  }
}

/** Starts and ends on Case Detail. */
export function submitPhoto(phone: BrowserPhone): Promise<void> {
  return pressInOrder(
    phone,
    'Take photo',
    'Shutter',
    'Done',
    'Upload 1 file',
    'Done',
  );
}

export async function limitBandwidth(
  { page }: BrowserPhone,
  bytesPerSecond: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: bytesPerSecond,
    uploadThroughput: bytesPerSecond,
  });
}
