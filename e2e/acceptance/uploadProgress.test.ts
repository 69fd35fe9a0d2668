import { createPdf, crm, waitForTimeline } from '../support';
import { openUploadForSlot, pickFiles } from '../support/jest/documentScreens';
import { exhaustRetries } from '../support/jest/unsentWork';
import { UPLOAD_REQUEST } from '../support/uploads';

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
    await exhaustRetries(phone);
    await app.findByText('Couldn’t send · 2 KB');

    await app.press('Retry upload of Document.pdf');

    expect(await app.findByText('Sent · 2 KB')).toBeOnTheScreen();
  });
});
