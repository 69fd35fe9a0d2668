import { createJpeg, createPdf, crm, MEGABYTE, waitUntil } from '../support';
import { openUploadForSlot, pickFiles } from '../support/jest/documentScreens';
import { UPLOAD_REQUEST } from '../support/uploads';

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

  it('keeps the rest of the selection if a file can be neither moved nor deleted', async () => {
    const { app, phone } = await openUploadForSlot();
    const error = new Error('ENOENT');
    jest.spyOn(phone.files, 'importFile').mockRejectedValueOnce(error);
    jest.spyOn(phone.files, 'deleteTemporaryFile').mockRejectedValueOnce(error);

    await pickFiles({ app, phone }, createPdf(), createPdf());

    expect(await app.findByText(/^File couldn’t be read/)).toBeOnTheScreen();
    expect(await app.findControl('Upload 1 file')).toBeOnTheScreen();
  });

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

describe('at a stage that no longer allows uploads', () => {
  async function openBlockedUpload() {
    const { app, phone, testCase, user } = await openUploadForSlot();
    await pickFiles({ app, phone }, createPdf());
    phone.setForeground(false);
    await crm.changeCase(testCase.id, { actorId: user.id, stage: 'Decision' });
    phone.setForeground(true);
    return { app, phone };
  }

  it('an explanation replaces the Upload button', async () => {
    const { app } = await openBlockedUpload();

    expect(
      await app.findByText(
        'This case is at Decision, where files can’t be added.',
      ),
    ).toBeOnTheScreen();
    expect(app.queryByText('Upload 1 file')).not.toBeOnTheScreen();
  });

  it('a waiting file can be shared', async () => {
    const { app, phone } = await openBlockedUpload();

    await app.press('Edit Document.pdf');
    await app.press('Share file');

    expect(await waitUntil(() => phone.files.sharedFiles[0])).toMatchObject({
      fileName: 'Document.pdf',
    });
  });
});
