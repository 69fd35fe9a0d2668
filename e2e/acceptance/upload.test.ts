import sharp from 'sharp';
import {
  createCase,
  createJpeg,
  createLargeJpeg,
  createPdf,
  createUser,
  crm,
  MEGABYTE,
  openNewCase,
  pressTwice,
  waitForTimeline,
  waitUntil,
} from '../support';
import { fetchDocumentContent, UPLOAD_REQUEST } from '../support/uploads';

const CASE_MISSING_CERTIFICATE = {
  stage: 'Review',
  documentCategories: ['Trade licence', 'Insurance certificate'],
};

async function openUploadForSlot() {
  const context = await openNewCase(CASE_MISSING_CERTIFICATE);
  await context.app.press(/^Documents/);
  await context.app.press('Add fire safety certificate');
  return context;
}

async function pickFiles({ app, phone }, ...fixtures) {
  phone.filePicker.selectFiles(...fixtures);
  await app.press('Files');
  await phone.runtime.session.getUserSession().importer.waitUntilIdle();
}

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

describe('file checks', () => {
  it('rejects a 40 MB PDF before sending', async () => {
    const { app, phone } = await openUploadForSlot();

    await pickFiles(
      { app, phone },
      createPdf({ name: 'Survey.pdf', sizeBytes: 40 * MEGABYTE }),
    );

    expect(await app.findByText('File exceeds 25 MB.')).toBeOnTheScreen();
    expect(app.getByText('Survey.pdf')).toBeOnTheScreen();
    expect(app.queryByText('Upload 1 file')).not.toBeOnTheScreen();
    expect(phone.network.getRequests(UPLOAD_REQUEST)).toEqual([]);
    expect(phone.files.listStoredPaths()).toEqual([]);
  });

  it.each([
    [
      'Notes.txt',
      'text/plain',
      'text',
      'File must be a PDF, JPEG, PNG or HEIC.',
    ],
    ['Blank.pdf', 'application/pdf', '', 'File is empty.'],
    [
      'Broken.jpg',
      'image/jpeg',
      'text',
      'File couldn’t be read. It may be damaged.',
    ],
  ])(
    'names %s as rejected and keeps the rest of the selection',
    async (name, mimeType, content, expectedMessage) => {
      const { app, phone } = await openUploadForSlot();

      await pickFiles(
        { app, phone },
        createPdf(),
        { name, mimeType, buffer: Buffer.from(content) },
        await createJpeg(),
      );

      expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
      expect(app.getByText(name)).toBeOnTheScreen();
      expect(await app.findControl('Upload 2 files')).toBeOnTheScreen();
    },
  );

  it('says so when the disk is full', async () => {
    const { app, phone } = await openUploadForSlot();
    jest
      .spyOn(phone.files, 'importFile')
      .mockRejectedValue(new Error('ENOSPC'));
    jest
      .spyOn(phone.runtime.services.device, 'getFreeDiskBytes')
      .mockResolvedValue(0);

    await pickFiles({ app, phone }, await createJpeg());

    expect(await app.findByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('sends a renamed file under its new name and its own extension', async () => {
    const { app, phone, testCase } = await openUploadForSlot();
    await pickFiles({ app, phone }, createPdf({ name: 'scan0042.pdf' }));

    await app.press('Edit scan0042.pdf');
    await app.enterText('File name', ' Certificate 2027 ');
    await app.press('Save name');
    await app.press('Upload 1 file');

    expect((await waitForTimeline(testCase.id)).timeline[0].text).toBe(
      'Certificate 2027.pdf',
    );
  });

  it('deletes a removed photo from the phone', async () => {
    const { app, phone } = await openUploadForSlot();
    await pickFiles({ app, phone }, await createJpeg());
    await app.findByTestId('thumbnail', { includeHiddenElements: true });

    await app.press('Edit Photo.jpg');
    await app.press('Remove file');

    expect(await app.findByText('Add photos or files')).toBeOnTheScreen();
    await waitUntil(() => phone.files.listStoredPaths().length === 0);
  });

  it('asks for a category before it sends a PDF', async () => {
    const { app, phone, testCase } = await openNewCase();
    await app.press(/^Documents/);
    await app.press('Upload');
    await pickFiles({ app, phone }, createPdf());

    await app.press('Choose a category');
    await app.press('Floor plan');
    await app.press('Upload 1 file');

    expect((await waitForTimeline(testCase.id)).documents).toMatchObject([
      { category: 'Floor plan' },
    ]);
  });

  it('keeps waiting site photos out of a required slot', async () => {
    const { app, phone } = await openNewCase(CASE_MISSING_CERTIFICATE);
    await app.press('Take photo');
    await app.press('Shutter');
    await app.press('Close camera');
    await app.press(/^Documents/);
    await app.press('Add fire safety certificate');

    await pickFiles({ app, phone }, createPdf());

    expect(await app.findControl('Upload 1 file')).toBeOnTheScreen();
    expect(app.getByText('Site photo · Check and send')).toBeOnTheScreen();
  });

  it('queues each file once when Upload is pressed twice', async () => {
    const { app, phone } = await openUploadForSlot();
    await pickFiles({ app, phone }, createPdf());

    pressTwice(await app.findControl('Upload 1 file'));

    await app.findByText('Sent · 2 KB');
    expect(phone.network.getRequests(UPLOAD_REQUEST)).toHaveLength(1);
  });

  it('keeps the files and says so when they cannot be queued', async () => {
    const { app, phone } = await openUploadForSlot();
    await pickFiles({ app, phone }, createPdf());
    phone.storage.failOperation('write');

    await app.press('Upload 1 file');

    expect(
      await app.findByText(/^Couldn’t save on this phone/),
    ).toBeOnTheScreen();
    expect(await app.findControl('Edit Document.pdf')).toBeOnTheScreen();
  });

  it('explains a stage that no longer allows uploads, and can share the files', async () => {
    const { app, phone, testCase, user } = await openUploadForSlot();
    await pickFiles({ app, phone }, createPdf());
    phone.setForeground(false);
    await crm.changeCase(testCase.id, { actorId: user.id, stage: 'Decision' });

    phone.setForeground(true);

    expect(
      await app.findByText(
        'This case is at Decision, where files can’t be added.',
      ),
    ).toBeOnTheScreen();
    expect(app.queryByText('Upload 1 file')).not.toBeOnTheScreen();
    await app.press('Edit Document.pdf');
    await app.press('Share');
    await waitUntil(() => phone.files.sharedFiles.length === 1);
  });
});

describe('a photo draft', () => {
  it('survives process death with its category', async () => {
    const { app, phone, testCase } = await openUploadForSlot();
    await pickFiles({ app, phone }, await createJpeg());
    phone.files.clearTemporaryFiles();

    await phone.restart();
    await app.openCase(testCase);
    await app.press(/^Documents/);
    await app.press(/^1 file not uploaded yet/);
    await app.press('Upload 1 file');

    expect((await waitForTimeline(testCase.id)).timeline).toMatchObject([
      { text: 'Photo.jpg', newValue: 'Fire safety certificate' },
    ]);
  });

  it('never appears on another case', async () => {
    const { app, phone, user } = await openUploadForSlot();
    await pickFiles({ app, phone }, await createJpeg());
    const otherCase = await createCase(user);

    await phone.restart();
    await app.openCase(otherCase);
    await app.press(/^Documents/);
    await app.press('Upload');

    expect(await app.findByText('Add photos or files')).toBeOnTheScreen();
    expect(app.queryByText(/not uploaded yet/)).not.toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('shows which file is sending and which is waiting', async () => {
    const { app, phone } = await openUploadForSlot();
    await pickFiles({ app, phone }, createPdf(), createPdf());
    phone.network.holdResponse(UPLOAD_REQUEST);

    await app.press('Upload 2 files');

    expect(await app.findByText('Sending · 2 of 2 KB')).toBeOnTheScreen();
    expect(app.getByText('Waiting · 2 KB')).toBeOnTheScreen();
  });

  it('continues after the user leaves the screen', async () => {
    const { app, phone, testCase } = await openUploadForSlot();
    await pickFiles({ app, phone }, createPdf(), createPdf());
    const hold = phone.network.holdRequest(UPLOAD_REQUEST);
    await app.press('Upload 2 files');
    await app.press('Done');

    hold.release();

    expect((await waitForTimeline(testCase.id, 2)).documents).toHaveLength(4);
  });

  it('omits a cancelled file', async () => {
    const { app, phone, testCase } = await openUploadForSlot();
    await pickFiles(
      { app, phone },
      createPdf({ name: 'Old.pdf' }),
      createPdf({ name: 'New.pdf' }),
    );
    phone.setAirplaneMode(true);
    await app.press('Upload 2 files');

    await app.press('Cancel upload of Old.pdf');
    await app.press('Cancel upload');
    phone.setAirplaneMode(false);

    await app.findByText('Sent · 2 KB');
    expect((await crm.getCase(testCase.id)).timeline).toMatchObject([
      { text: 'New.pdf' },
    ]);
  });

  it('sends a failed file on Retry', async () => {
    const { app, phone } = await openUploadForSlot();
    await pickFiles({ app, phone }, createPdf());
    phone.network.failRequest(UPLOAD_REQUEST, 502, 6);
    await app.press('Upload 1 file');
    await waitUntil(() => phone.network.getRequests(UPLOAD_REQUEST).length > 0);
    for (const delayMs of [2_000, 4_000, 8_000, 16_000, 32_000]) {
      await phone.runtime.session.getUserSession().outbox.waitUntilIdle();
      phone.clock.advance(delayMs);
    }
    await app.findByText('Couldn’t send · 2 KB');

    await app.press('Retry upload of Document.pdf');

    expect(await app.findByText('Sent · 2 KB')).toBeOnTheScreen();
  });
});
