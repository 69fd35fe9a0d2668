import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import type { NewCase } from '../../../server/dev/control/types';
import type { SeedUser } from '../../../server/dev/seed/types';
import type { CaseDetail } from '../../../src/types/api';
import type { TestPhone } from '../phone/createTestPhone';
import type { RenderedApp } from './renderApp';
import { signInAs } from './signIn';
import { createCase, createUser } from './testData';

const DAY_MS = 24 * 60 * 60 * 1000;

interface OpenedList {
  app: RenderedApp;
  phone: TestPhone;
  user: SeedUser;
  cases: CaseDetail[];
}

export function getTimestamp(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString();
}

/** Signs in as a new officer who owns one case for each of `caseFields`. */
export async function openMyCases(
  ...caseFields: Partial<NewCase>[]
): Promise<OpenedList> {
  const user = await createUser('officer');
  const cases = await Promise.all(
    caseFields.map(fields => createCase(user, fields)),
  );
  const { app, phone } = await signInAs(user);
  await app.findByText(/saved for offline ·|Up to date/);
  return { app, phone, user, cases };
}

export function expectTitles(
  app: RenderedApp,
  expected: string[],
): Promise<void> {
  const listTitles = (): string[] =>
    app
      .queryAllByLabelText(/, stage /)
      .map(card => card.props.accessibilityLabel.split(',')[0]);
  return waitFor(() => expect(listTitles()).toEqual(expected));
}
