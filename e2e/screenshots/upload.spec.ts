import { test } from '../support/browser/test';
import { createPdf, MEGABYTE, writeFixture } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { refreshCases } from './caseScenes';
import { limitBandwidth, openSiteVisit, pressInOrder } from './siteVisit';

const TAKE_THREE_PHOTOS = [
  'Take photo',
  'Shutter',
  'Shutter',
  'Shutter',
  'Done',
];

test('Upload of a PDF', async ({ crm, openPhone }) => {
  const { phone } = await openSiteVisit({ crm, openPhone });
  await pressInOrder(phone, /^Documents/, 'Upload');
  await captureScreen(phone, 'upload/sources');

  await phone.pickFiles('Files', [createPdf({ name: 'Visit report.pdf' })]);
  await captureScreen(phone, 'upload/no-category');

  await phone.press('Choose a category');
  await captureScreen(phone, 'upload/category-sheet');

  await pressInOrder(phone, 'Floor plan', 'Edit Visit report.pdf');
  await phone.page.getByRole('textbox', { name: 'File name' }).clear();
  await captureScreen(phone, 'upload/rename-error');
});

test('Upload of rejected files', async ({ crm, openPhone }, { outputDir }) => {
  const { phone } = await openSiteVisit({ crm, openPhone });
  await pressInOrder(phone, /^Documents/, 'Add inspection report');
  await phone.pickFiles('Files', [
    await writeFixture(
      createPdf({ name: 'Site survey.pdf', sizeBytes: 40 * MEGABYTE }),
      outputDir,
    ),
  ]);
  await phone.page.getByText('File exceeds 25 MB.').waitFor();
  await captureScreen(phone, 'upload/too-large');

  await phone.pickFiles('Files', [
    createPdf({ name: 'Visit report.pdf' }),
    {
      name: 'Guest register.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Name'),
    },
  ]);
  await captureScreen(phone, 'upload/wrong-type');
});

test('Upload preview of photos', async ({ crm, openPhone }) => {
  const { phone, user, caseId } = await openSiteVisit({ crm, openPhone });
  await pressInOrder(phone, ...TAKE_THREE_PHOTOS, 'Edit Site photo 3.jpg');
  await captureScreen(phone, 'upload/rename');

  await phone.press('Remove file');
  await phone.page.getByText('Remove this file?').waitFor();
  await captureScreen(phone, 'upload/remove');

  await pressInOrder(phone, 'Keep file', 'Save name');
  await captureScreen(phone, 'upload/preview');

  await phone.press('Remove all');
  await captureScreen(phone, 'upload/remove-all');

  await phone.press('Keep files');
  await crm.changeCase(caseId, { actorId: user.id, stage: 'Decision' });
  await refreshCases(phone);
  await phone.page.getByText(/^This case is at Decision/).waitFor();
  await captureScreen(phone, 'upload/blocked');
});

test('Upload in progress', async ({ crm, openPhone }) => {
  const { phone } = await openSiteVisit({ crm, openPhone });
  await pressInOrder(phone, ...TAKE_THREE_PHOTOS);
  await limitBandwidth(phone, 8_000);
  await phone.press('Upload 3 files');
  await phone.page.getByText(/^Sent/).waitFor();
  await captureScreen(phone, 'upload/sending');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'upload/offline');

  await phone.press('Cancel upload of Site photo 3.jpg');
  await captureScreen(phone, 'upload/cancel');
});

test('Upload that failed', async ({ crm, openPhone }) => {
  const { phone, user } = await openSiteVisit({ crm, openPhone });
  await pressInOrder(phone, 'Take photo', 'Shutter', 'Done');
  await crm.addFault({
    userId: user.id,
    kind: 'status',
    statusCode: 403,
    target: 'commit',
  });
  await phone.press('Upload 1 file');
  await phone.page
    .getByLabel('Retry upload of Site photo 1.jpg')
    .scrollIntoViewIfNeeded();
  await phone.page.getByText(/wasn’t accepted/).waitFor({ state: 'hidden' });

  await captureScreen(phone, 'upload/failed');
});
