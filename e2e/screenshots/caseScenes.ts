import type { NewCase } from '../../server/dev/control/types';
import type { BrowserPhone } from '../support/browser/browserPhone';
import type { PreviewTools } from '../support/browser/test';
import type { CaseTeam } from './longNames';

export async function openSyncedPhone(
  openPhone: PreviewTools['openPhone'],
  login: string,
): Promise<BrowserPhone> {
  const phone = await openPhone({ login });
  await phone.page.getByText(/cases? saved for offline|Up to date/).waitFor();
  return phone;
}

export async function openCase(
  phone: BrowserPhone,
  reference: string,
): Promise<void> {
  await phone.press(new RegExp(reference));
  await phone.page.getByRole('heading', { name: reference }).waitFor();
}

/** Opens the only case of a new officer, so that a scene can change it. */
export async function openNewCase(
  { crm, openPhone }: PreviewTools,
  caseFields: Partial<NewCase> = {},
): Promise<CaseTeam & { phone: BrowserPhone }> {
  const user = await crm.createUser({
    role: 'officer',
    displayName: 'Leila Mansour',
  });
  const colleague = await crm.createUser({
    role: 'coordinator',
    teamId: user.teamId,
    displayName: 'Omar Haddad',
  });
  const caseDetail = await crm.createCase({
    teamId: user.teamId,
    ownerId: user.id,
    reference: 'TL-2026-05120',
    title: 'Lantern Quay Hostel renewal',
    applicantName: 'Lantern Quay Lodging Ltd',
    licenceType: 'Hostel',
    premisesAddress: '9 Lantern Quay, Port Alder',
    documentCategories: ['Trade licence'],
    ...caseFields,
  });
  const phone = await openSyncedPhone(openPhone, user.login);
  await openCase(phone, caseDetail.reference);
  return { phone, user, colleague, caseDetail };
}

/** Returning to the foreground refreshes the saved cases. */
export async function refreshCases(phone: BrowserPhone): Promise<void> {
  await phone.setForeground(false);
  await phone.setForeground(true);
}

export async function addNote(
  phone: BrowserPhone,
  text: string,
): Promise<void> {
  await phone.press('Add note');
  await phone.page.getByRole('textbox', { name: 'Note' }).fill(text);
  await phone.press('Save note');
  await phone.page.getByText('Note saved').waitFor();
}

export async function scrollToTimeline({ page }: BrowserPhone): Promise<void> {
  await page
    .getByRole('heading', { name: 'Timeline' })
    .evaluate(heading => heading.scrollIntoView());
}

/** Leaves the requests that match `urlPattern` unanswered, and returns a function that aborts them. */
export async function holdRequests(
  { page }: BrowserPhone,
  urlPattern: string | RegExp,
): Promise<() => void> {
  let abortRequests = (): void => {};
  const aborted = new Promise<void>(resolve => (abortRequests = resolve));
  await page.route(urlPattern, route => aborted.then(() => route.abort()));
  return abortRequests;
}
