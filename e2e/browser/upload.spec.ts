import { expect } from '@playwright/test';
import { test } from '../support/browser/test';
import { createLargeJpeg, MEGABYTE, writeFixture } from '../support/fixtures';

test('a 12 MB photo uploaded in the preview is compressed and fills its slot', async ({
  crm,
  openPhone,
}, { outputDir }) => {
  const {
    id: ownerId,
    teamId,
    login,
  } = await crm.createUser({ role: 'officer' });
  const { id: caseId, reference } = await crm.createCase({ teamId, ownerId });
  const photo = await createLargeJpeg('Licence.jpg');
  const phone = await openPhone({ login });

  await phone.press(new RegExp(reference));
  await phone.press(/^Documents/);
  await phone.press('Add trade licence');
  await phone.pickFiles('Photo library', [
    await writeFixture(photo, outputDir),
  ]);
  await phone.press('Upload 1 file');
  await phone.press('Done');

  await expect(phone.page.getByLabel('Trade licence, Provided')).toBeVisible();
  const { documents } = await crm.getCase(caseId);
  expect(documents).toMatchObject([
    {
      fileName: 'Licence.jpg',
      mimeType: 'image/jpeg',
      category: 'Trade licence',
    },
  ]);
  expect(photo.buffer.length).toBeGreaterThan(12 * MEGABYTE);
  expect(documents[0]?.sizeBytes).toBeLessThan(3 * MEGABYTE);
  expect(phone.consoleErrors).toEqual([]);
});
