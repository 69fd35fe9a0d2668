import type { NewCase } from '../../../server/dev/control/types';
import type { Fixture } from '../fixtures';
import { getSession } from '../phone/runtimeAccess';
import type { RenderedApp } from './renderApp';
import { openNewCase } from './signIn';

type OpenedCase = Awaited<ReturnType<typeof openNewCase>>;

export const CASE_MISSING_CERTIFICATE: Partial<NewCase> = {
  stage: 'Review',
  documentCategories: ['Trade licence', 'Insurance certificate'],
};

export const SAVED_ROW = /, Saved for offline$/;
export const UNSAVED_ROW = /, Not on this phone$/;

export async function openDocuments(
  fields: Partial<NewCase> = { documentCategories: ['Trade licence'] },
): Promise<OpenedCase> {
  const context = await openNewCase(fields);
  await context.app.press(/^Documents/);
  return context;
}

export async function openUploadForSlot(): Promise<OpenedCase> {
  const context = await openDocuments(CASE_MISSING_CERTIFICATE);
  await context.app.press('Add fire safety certificate');
  return context;
}

/** Adds `fixtures` on the Upload screen and waits for their imports. */
export async function pickFiles(
  { app, phone }: Pick<OpenedCase, 'app' | 'phone'>,
  ...fixtures: Fixture[]
): Promise<void> {
  phone.filePicker.selectFiles(...fixtures);
  await app.press('Files');
  await getSession(phone).importer.waitUntilIdle();
}

export async function openCamera(): Promise<OpenedCase> {
  const context = await openNewCase({ stage: 'Inspection' });
  await context.app.press('Take photo');
  await context.app.findByTestId('viewfinder');
  return context;
}

export function isCameraActive(app: RenderedApp): boolean {
  return (
    app.queryByTestId('viewfinder', { includeHiddenElements: true })?.props
      .isActive ?? false
  );
}
