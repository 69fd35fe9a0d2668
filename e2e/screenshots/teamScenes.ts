import moment from 'moment';
import type { ControlClient } from '../../server/dev/control/client';
import type { SeedUser } from '../../server/dev/seed/types';
import type { CaseDetail } from '../../src/types/api';
import type { BrowserPhone } from '../support/browser/browserPhone';
import type { PreviewTools } from '../support/browser/test';

const LONG_PRESS_DURATION_MS = 1000;

const CASES = [
  ['Lantern Yard Hostel new licence', 'Hostel', '3 Lantern Yard, Old Town'],
  ['Old Town Walks guide permit', 'Tour guide', '18 Market Square, Old Town'],
  ['Cliff Path Lodge renewal', 'Holiday home', 'Cliff Path, North Head'],
] as const;

interface SmallTeam {
  manager: SeedUser;
  officer: SeedUser;
  cases: CaseDetail[];
}

/** Creates a team with three unassigned cases in due order, which a scene can change. */
export async function createSmallTeam(crm: ControlClient): Promise<SmallTeam> {
  const manager = await crm.createUser({
    role: 'manager',
    displayName: 'Grace Okafor',
  });
  const { teamId } = manager;
  const officer = await crm.createUser({
    role: 'officer',
    teamId,
    displayName: 'Priya Nair',
  });
  const cases = await Promise.all(
    CASES.map(([title, licenceType, premisesAddress], index) =>
      crm.createCase({
        teamId,
        reference: `TL-2027-0031${index}`,
        title,
        licenceType,
        premisesAddress,
        dueAt: moment()
          .add(index + 1, 'weeks')
          .toISOString(),
      }),
    ),
  );
  return { manager, officer, cases };
}

export async function openTab(
  openPhone: PreviewTools['openPhone'],
  login: string,
  title: string | RegExp,
): Promise<BrowserPhone> {
  const phone = await openPhone({ login });
  await phone.press(title);
  return phone;
}

export async function longPressFirstCase({
  page,
}: BrowserPhone): Promise<void> {
  await page.getByRole('button', { name: 'Select' }).waitFor();
  await page
    .getByRole('button', { name: /TL-/ })
    .first()
    .click({ delay: LONG_PRESS_DURATION_MS });
  await page.getByRole('heading', { name: 'Assign case' }).waitFor();
}
