import {
  createCase,
  createJpeg,
  createPdf,
  openNewCase,
  pressTwice,
  waitForTimeline,
  waitUntil,
} from '../support';
import {
  CASE_MISSING_CERTIFICATE,
  openDocuments,
  openUploadForSlot,
  pickFiles,
} from '../support/jest/documentScreens';
import { UPLOAD_REQUEST } from '../support/uploads';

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
    await app.press('Yes, remove');

    expect(await app.findByText('Add photos or files')).toBeOnTheScreen();
    await waitUntil(() => phone.files.listStoredPaths().length === 0);
  });

  it('keeps a photo unless its removal is confirmed', async () => {
    const { app, phone } = await openUploadForSlot();
    await pickFiles({ app, phone }, await createJpeg());
    await app.press('Edit Photo.jpg');
    await app.press('Remove file');

    await app.press('Keep file');
    await app.press('Close');

    expect(await app.findControl('Upload 1 file')).toBeOnTheScreen();
  });

  it('does not make a PDF a site photo when a photo joins it', async () => {
    const { app, phone } = await openDocuments({});
    await app.press('Upload');
    await pickFiles({ app, phone }, createPdf());

    await app.press('Camera');
    await app.press('Shutter');
    await app.press('Done');

    expect(await app.findControl('Choose a category')).toBeOnTheScreen();
    expect(app.getByText('2 files to upload')).toBeOnTheScreen();
  });

  it('asks for a category before it sends a PDF', async () => {
    const { app, phone, testCase } = await openDocuments({});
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
