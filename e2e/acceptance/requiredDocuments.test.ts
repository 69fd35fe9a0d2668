import sharp from 'sharp';
import {
  createLargeJpeg,
  createPdf,
  createUser,
  crm,
  MEGABYTE,
  openNewCase,
  waitForTimeline,
} from '../support';
import {
  CASE_MISSING_CERTIFICATE,
  openUploadForSlot,
  pickFiles,
} from '../support/jest/documentScreens';
import { fetchDocumentContent } from '../support/uploads';

async function queueUploadStatusAndStage({ app, phone }) {
  phone.setAirplaneMode(true);
  await pickFiles({ app, phone }, createPdf());
  await app.press('Upload 1 file');
  await app.press('Done');
  await app.press('Back');
  await app.press('Change status');
  await app.press(/^On hold/);
  await app.press('Set to On hold');
  await app.press('Change stage');
  await app.press('Move to Inspection');
  await app.findByText('Review → Inspection');
}

describe('a required document', () => {
  it('is provided by a 12 MB photo, which unblocks the move to Inspection', async () => {
    const { app, phone, testCase } = await openUploadForSlot();
    phone.filePicker.selectFiles(await createLargeJpeg('Certificate.jpg'));

    await app.press('Photo library');
    await app.press('Upload 1 file');
    await app.press('Done');
    expect(
      await app.findByLabelText('Fire safety certificate, Provided'),
    ).toBeOnTheScreen();
    expect(app.getByText('Certificate.jpg')).toBeOnTheScreen();
    expect(app.queryByText('Other')).not.toBeOnTheScreen();
    await app.press('Back');
    await app.press('Change stage');
    await app.press('Move to Inspection');

    const { documents, stage, timeline } = await waitForTimeline(
      testCase.id,
      2,
    );
    const photo = documents.find(
      ({ fileName }) => fileName === 'Certificate.jpg',
    );
    expect(stage).toBe('Inspection');
    expect(timeline.map(entry => entry.kind).sort()).toEqual([
      'stage',
      'upload',
    ]);
    expect(photo.sizeBytes).toBeLessThan(25 * MEGABYTE);
    expect(
      await sharp(await fetchDocumentContent(phone, photo.id)).metadata(),
    ).toMatchObject({ format: 'jpeg', width: 2048 });
  });

  it('is preselected when Upload opens from the blocked stage change', async () => {
    const { app } = await openNewCase(CASE_MISSING_CERTIFICATE);

    await app.press('Change stage');
    await app.press('Upload now');

    expect(
      await app.findControl('Category, Fire safety certificate'),
    ).toBeOnTheScreen();
  });

  it('is sent before the status and stage changes that followed it offline', async () => {
    const { app, phone, testCase } = await openUploadForSlot();
    await queueUploadStatusAndStage({ app, phone });

    phone.setAirplaneMode(false);

    expect(await waitForTimeline(testCase.id, 3)).toMatchObject({
      stage: 'Inspection',
      status: 'OnHold',
    });
    expect(
      phone.network
        .getRequests('POST /cases/')
        .map(({ line }) => line.split('/').at(-1)),
    ).toEqual(['documents', 'status', 'stage']);
  });

  it('arrives although the changes after it conflict with a colleague’s status', async () => {
    const { app, phone, testCase, user } = await openUploadForSlot();
    await queueUploadStatusAndStage({ app, phone });
    const colleague = await createUser('coordinator', { teamId: user.teamId });
    await crm.changeCase(testCase.id, {
      actorId: colleague.id,
      status: 'AwaitingApplicant',
    });

    phone.setAirplaneMode(false);

    expect(
      await app.findByText('Case changed by someone else'),
    ).toBeOnTheScreen();
    const serverCase = await crm.getCase(testCase.id);
    expect(serverCase).toMatchObject({
      stage: 'Review',
      status: 'AwaitingApplicant',
    });
    expect(serverCase.documents).toHaveLength(3);
  });
});
