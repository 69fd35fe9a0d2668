import { queryKeys } from '../../src/sync/cache/queryKeys';
import { createJpeg, createPdf, crm } from '../support';
import {
  openDocuments,
  SAVED_ROW,
  UNSAVED_ROW,
} from '../support/jest/documentScreens';
import { getSession } from '../support/phone/runtimeAccess';
import { queueUploads, UPLOAD_REQUEST } from '../support/uploads';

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
    expect(thumbnail.props.source.uri).toMatch(/\/thumbnail-[^/]+$/);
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

    await getSession(phone).queryClient.resetQueries({
      queryKey: queryKeys.case(testCase.id),
    });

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
