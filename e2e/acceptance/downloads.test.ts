import { waitUntil } from '../support';
import {
  openDocuments,
  SAVED_ROW,
  UNSAVED_ROW,
} from '../support/jest/documentScreens';
import { getSession } from '../support/phone/runtimeAccess';
import { DOWNLOAD_REQUEST, fetchDocumentContent } from '../support/uploads';

const THREE_CATEGORIES = ['Trade licence', 'Floor plan', 'Correspondence'];

describe('opening a file', () => {
  it('downloads it and opens the viewer under its name', async () => {
    const { app, phone, testCase } = await openDocuments();
    const [{ id, fileName }] = testCase.documents;

    await app.press(UNSAVED_ROW);

    const viewedFile = await waitUntil(() => phone.files.viewedFiles[0]);
    expect(viewedFile.fileName).toBe(fileName);
    expect(
      viewedFile.buffer.equals(await fetchDocumentContent(phone, id)),
    ).toBe(true);
  });

  it('works again offline after a restart', async () => {
    const { app, phone, testCase } = await openDocuments();
    await app.press(UNSAVED_ROW);
    await waitUntil(() => phone.files.viewedFiles[0]);
    phone.setAirplaneMode(true);
    await phone.restart();
    await app.openCase(testCase);
    await app.press(/^Documents/);

    await app.press(SAVED_ROW);

    expect(await waitUntil(() => phone.files.viewedFiles[1])).toEqual(
      phone.files.viewedFiles[0],
    );
  });

  it('explains that an unsaved file needs signal', async () => {
    const { app, phone } = await openDocuments();
    await app.findControl(UNSAVED_ROW);
    phone.setAirplaneMode(true);

    await app.press(UNSAVED_ROW);

    expect(
      await app.findByText(/^This file isn’t saved on your phone/),
    ).toBeOnTheScreen();
  });

  it('explains that no app can open it', async () => {
    const { app, phone } = await openDocuments();
    jest
      .spyOn(phone.files, 'openInViewer')
      .mockRejectedValue(new Error('ENOAPP'));

    await app.press(UNSAVED_ROW);

    expect(
      await app.findByText('No app on this phone can open this file.'),
    ).toBeOnTheScreen();
  });

  it('can be cancelled while it shows progress', async () => {
    const { app, phone } = await openDocuments();
    phone.network.holdResponse(DOWNLOAD_REQUEST);
    await app.press(UNSAVED_ROW);
    await app.findByRole('progressbar', { name: /^Downloading/ });

    await app.press(/^Cancel download/);

    expect(await app.findControl(UNSAVED_ROW)).toBeOnTheScreen();
    expect(phone.files.viewedFiles).toEqual([]);
  });

  it('does not open the viewer after the user has left', async () => {
    const { app, phone } = await openDocuments();
    const hold = phone.network.holdResponse(DOWNLOAD_REQUEST);
    await app.press(UNSAVED_ROW);
    await app.press('Back');

    hold.release();

    await app.press(/^Documents/);
    await app.findControl(SAVED_ROW);
    expect(phone.files.viewedFiles).toEqual([]);
  });

  it('does not store the page of a captive portal', async () => {
    const { app, phone, testCase } = await openDocuments();
    await app.findControl(UNSAVED_ROW);
    phone.network.setCaptivePortal(true);

    const outcome = await getSession(phone).downloader.saveDocument(
      testCase.documents[0],
    );

    expect(outcome).toBe('unreachable');
    expect(phone.files.listStoredPaths()).toEqual([]);
  });
});

describe('Save all for offline', () => {
  it('continues after the user leaves the screen', async () => {
    const { app, phone, testCase } = await openDocuments({
      documentCategories: THREE_CATEGORIES,
    });
    const hold = phone.network.holdRequest(DOWNLOAD_REQUEST);
    await app.press('Save all for offline');
    await app.press('Back');

    hold.release();

    expect(
      await app.findByText(`Files of ${testCase.reference} saved for offline`),
    ).toBeOnTheScreen();
    expect(phone.files.listStoredPaths()).toHaveLength(3);
  });

  it('confirms success when a queued file was opened ahead of its turn', async () => {
    const { app, phone } = await openDocuments({
      documentCategories: ['Trade licence', 'Floor plan'],
    });
    const hold = phone.network.holdRequest(DOWNLOAD_REQUEST);
    await app.press('Save all for offline');
    await hold.waitUntilHeld();
    await app.press(/Waiting to download/);
    await waitUntil(() => phone.files.viewedFiles[0]);

    hold.release();

    expect(
      await app.findByText(/^Files of .* saved for offline/),
    ).toBeOnTheScreen();
  });

  it('saves the other files when one fails, and says so', async () => {
    const { app, phone } = await openDocuments({
      documentCategories: THREE_CATEGORIES,
    });
    phone.network.failRequest(DOWNLOAD_REQUEST, 502);

    await app.press('Save all for offline');

    expect(
      await app.findByText(/^1 file of .* wasn’t saved for offline/),
    ).toBeOnTheScreen();
    await waitUntil(() => app.queryAllByLabelText(SAVED_ROW).length === 2);
  });

  it('requests no further file after Stop', async () => {
    const { app, phone } = await openDocuments({
      documentCategories: THREE_CATEGORIES,
    });
    const hold = phone.network.holdRequest(DOWNLOAD_REQUEST);
    await app.press('Save all for offline');
    await hold.waitUntilHeld();

    await app.press('Stop saving for offline');

    await app.findControl('Save all for offline');
    expect(phone.network.getRequests(DOWNLOAD_REQUEST)).toHaveLength(1);
  });
});
