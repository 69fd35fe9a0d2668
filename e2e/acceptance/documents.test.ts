import { createJpeg, createPdf, crm, openNewCase, waitUntil } from '../support';
import {
  DOWNLOAD_REQUEST,
  fetchDocumentContent,
  queueUploads,
  UPLOAD_REQUEST,
} from '../support/uploads';
import { queryKeys } from '../../src/sync/cache/queryKeys';

const UNSAVED_ROW = /Not on this phone$/;
const SAVED_ROW = /, Saved for offline$/;
const THREE_CATEGORIES = ['Trade licence', 'Floor plan', 'Correspondence'];

async function openDocuments(
  fields = { documentCategories: ['Trade licence'] },
) {
  const context = await openNewCase(fields);
  await context.app.press(/^Documents/);
  return context;
}

describe('the list', () => {
  it('shows each required slot as Missing or Provided', async () => {
    const { app } = await openDocuments({
      stage: 'Review',
      documentCategories: ['Trade licence'],
    });

    expect(
      await app.findByLabelText('Trade licence, Provided'),
    ).toBeOnTheScreen();
    expect(
      app.getByLabelText('Insurance certificate, Missing'),
    ).toBeOnTheScreen();
    expect(app.getByText('1 of 3 required provided')).toBeOnTheScreen();
  });

  it('gives the name, type, size, uploader and date of a file', async () => {
    const { app, phone, testCase } = await openDocuments({});

    await queueUploads(
      phone,
      testCase,
      [createPdf({ name: 'Plan.pdf' })],
      'Floor plan',
    );

    expect(
      await app.findByText(/^PDF · 2 KB · You · \d+ \w{3}$/),
    ).toBeOnTheScreen();
    expect(app.getByText('Plan.pdf')).toBeOnTheScreen();
  });

  it('shows a slot as Pending until the server has the file', async () => {
    const { app, phone, testCase } = await openDocuments({});
    const hold = phone.network.holdRequest(UPLOAD_REQUEST);

    await queueUploads(phone, testCase, [createPdf()], 'Trade licence');
    await hold.waitUntilHeld();
    expect(
      await app.findByLabelText('Trade licence, Pending'),
    ).toBeOnTheScreen();

    hold.release();
    expect(
      await app.findByLabelText('Trade licence, Provided'),
    ).toBeOnTheScreen();
  });

  it('shows an upload whose file is missing as failed, and its slot as Missing', async () => {
    const { app, phone, testCase } = await openDocuments({});
    await app.findControl('Upload');
    phone.setAirplaneMode(true);
    await queueUploads(phone, testCase, [createPdf()], 'Trade licence');
    await phone.files.deletePath(phone.files.listStoredPaths()[0]);

    phone.setAirplaneMode(false);

    expect(await app.findByText('Couldn’t send · 2 KB')).toBeOnTheScreen();
    expect(app.getByLabelText('Trade licence, Missing')).toBeOnTheScreen();
  });

  it('opens the details of a queued upload', async () => {
    const { app, phone, testCase } = await openDocuments({});
    await app.findControl('Upload');
    phone.setAirplaneMode(true);
    await queueUploads(phone, testCase, [createPdf()]);

    await app.press(/^Document.pdf, Waiting for signal/);

    expect(await app.findControl('Share file')).toBeOnTheScreen();
  });

  it('shows a thumbnail of a photo that is on the phone', async () => {
    const { app, phone, testCase } = await openDocuments({});

    await queueUploads(phone, testCase, [await createJpeg()]);

    await app.findControl(SAVED_ROW);
    const thumbnail = await app.findByTestId('thumbnail', {
      includeHiddenElements: true,
    });
    expect(thumbnail.props.source.uri).toMatch(/\.thumbnail\.jpg$/);
  });

  it('explains a stage without uploads, and offers none', async () => {
    const { app } = await openDocuments({ stage: 'Decision' });

    expect(
      await app.findByText(
        'This case is at Decision, where files can’t be added.',
      ),
    ).toBeOnTheScreen();
    expect(app.queryByText('Upload')).not.toBeOnTheScreen();
  });

  it('shows an error, and not the empty state, when it cannot be loaded', async () => {
    const { app, phone, testCase, user } = await openDocuments({
      stage: 'Decision',
    });
    await app.findByText('No documents yet');
    await crm.addFault({ userId: user.id, kind: 'status', statusCode: 500 });

    await phone.runtime.session
      .getUserSession()
      .queryClient.resetQueries({ queryKey: queryKeys.case(testCase.id) });

    expect(
      await app.findByText('Couldn’t load the documents'),
    ).toBeOnTheScreen();
    expect(app.queryByText('No documents yet')).not.toBeOnTheScreen();
  });

  it('keeps its files when a refresh fails', async () => {
    const { app, user } = await openDocuments();
    await app.findControl(UNSAVED_ROW);
    await crm.addFault({ userId: user.id, kind: 'status', statusCode: 500 });

    await app.pullToRefresh();

    expect(
      await app.findByText("Couldn't reach the case system. Try again."),
    ).toBeOnTheScreen();
    expect(await app.findControl(UNSAVED_ROW)).toBeOnTheScreen();
  });
});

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

    const outcome = await phone.runtime.session
      .getUserSession()
      .downloader.saveDocument(testCase.documents[0]);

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
