import { fireEvent, waitFor } from '@testing-library/react-native';
import {
  createCase,
  createJpeg,
  createScriptedNotice,
  openNewCase,
  waitForTimeline,
  waitUntil,
} from '../support';
import { createDeferred } from '../support/phone/deferred';
import { queueUploads } from '../support/uploads';

async function openCamera() {
  const context = await openNewCase({ stage: 'Inspection' });
  await context.app.press('Take photo');
  await context.app.findByTestId('viewfinder');
  return context;
}

/** Delays every call of `service[methodName]` until the returned function is called. */
function holdCalls(service, methodName) {
  const method = service[methodName];
  const release = createDeferred();
  jest
    .spyOn(service, methodName)
    .mockImplementation((...parameters) =>
      release.promise.then(() => method(...parameters)),
    );
  return release.resolve;
}

function isCameraActive(app) {
  return (
    app.queryByTestId('viewfinder', { includeHiddenElements: true })?.props
      .isActive ?? false
  );
}

describe('taking photos', () => {
  it('sends five photos and returns to Case Detail in nine taps', async () => {
    const { app, testCase } = await openNewCase({ stage: 'Inspection' });
    const controlNames = [
      'Take photo',
      ...Array(5).fill('Shutter'),
      'Done',
      'Upload 5 files',
      'Done',
    ];

    for (const name of controlNames) {
      await app.press(name);
    }

    const { documents } = await waitForTimeline(testCase.id, 5);
    expect(controlNames.length).toBeLessThanOrEqual(9);
    expect(
      documents.map(({ category, fileName }) => [category, fileName]).sort(),
    ).toEqual(
      [1, 2, 3, 4, 5].map(number => ['Site photo', `Site photo ${number}.jpg`]),
    );
    expect(await app.findControl('Take photo')).toBeOnTheScreen();
  });

  it('names the case', async () => {
    const { app, testCase } = await openCamera();

    expect(
      app.getByText(`${testCase.reference} · ${testCase.title}`),
    ).toBeOnTheScreen();
  });

  it.each([
    ['sent', false],
    ['queued', true],
  ])('continues the numbering of a %s photo', async (_state, isOffline) => {
    const { app, phone, testCase } = await openCamera();
    phone.setAirplaneMode(isOffline);
    await queueUploads(phone, testCase, [
      await createJpeg({ name: 'Site photo 7.jpg' }),
    ]);
    await phone.runtime.session.getUserSession().outbox.waitUntilIdle();

    await app.press('Shutter');

    expect(await app.findControl('Edit Site photo 8.jpg')).toBeOnTheScreen();
  });

  it('renames a photo when its category changes', async () => {
    const { app } = await openCamera();
    await app.press('Shutter');
    await app.findControl('Edit Site photo 1.jpg');
    await app.press('Done');

    await app.press('Category, Site photo');
    await app.press('Floor plan');

    expect(await app.findByText('Floor plan 1.jpg')).toBeOnTheScreen();
  });

  it('returns to the Upload screen that opened it', async () => {
    const { app } = await openNewCase({ stage: 'Inspection' });
    await app.press(/^Documents/);
    await app.press('Add inspection report');
    await app.press('Camera');
    await app.press('Shutter');

    await app.press('Done');

    expect(await app.findByText('Inspection report 1.jpg')).toBeOnTheScreen();
    await app.press('Back');
    expect(await app.findControl('Add inspection report')).toBeOnTheScreen();
  });

  it('uses the selected flash mode', async () => {
    const { app, phone } = await openCamera();

    for (const name of [
      'Shutter',
      'Flash off',
      'Shutter',
      'Flash automatic',
      'Shutter',
    ]) {
      await app.press(name);
    }

    expect(phone.camera.flashModes).toEqual(['off', 'auto', 'on']);
  });

  it('reports a failed capture and takes the next photo', async () => {
    const { app, phone } = await openCamera();
    jest
      .spyOn(phone.camera, 'capturePhoto')
      .mockRejectedValueOnce(new Error('Capture failed'));

    await app.press('Shutter');
    await app.press('Shutter');

    expect(
      await app.findByText('The camera couldn’t take the photo. Try again.'),
    ).toBeOnTheScreen();
    expect(await app.findControl('Edit Site photo 1.jpg')).toBeOnTheScreen();
  });
});

describe('while photos are being processed', () => {
  it('accepts more photos, Done and Upload, and sends every photo', async () => {
    const { app, phone, testCase } = await openCamera();
    const releaseImports = holdCalls(phone.files, 'importFile');
    for (const name of [
      'Shutter',
      'Shutter',
      'Shutter',
      'Done',
      'Upload 3 files',
      'Back',
    ]) {
      await app.press(name);
    }

    releaseImports();

    expect((await waitForTimeline(testCase.id, 3)).documents).toHaveLength(3);
  });

  it('resizes one photo at a time', async () => {
    const { app, phone } = await openCamera();
    holdCalls(phone.files, 'importFile');

    await app.press('Shutter');
    await app.press('Shutter');
    await app.press('Done');

    expect(await app.findAllByText('Preparing…')).toHaveLength(2);
    await waitFor(() =>
      expect(phone.files.importFile).toHaveBeenCalledTimes(1),
    );
  });

  it('keeps the camera running after Close until the capture finishes', async () => {
    const { app, phone } = await openCamera();
    const releaseCapture = holdCalls(phone.camera, 'capturePhoto');
    await app.press('Shutter');

    await app.press('Close camera');

    expect(isCameraActive(app)).toBe(true);
    releaseCapture();
    expect(await app.findByText('1 file not uploaded yet')).toBeOnTheScreen();
  });

  it('closes after a timeout if the capture never finishes', async () => {
    const { app, phone } = await openCamera();
    holdCalls(phone.camera, 'capturePhoto');
    await app.press('Shutter');
    await app.press('Close camera');

    phone.clock.advance(30_000);

    expect(await app.findControl('Take photo')).toBeOnTheScreen();
  });

  it('tells a user who has left that a photo could not be stored', async () => {
    const { app, phone } = await openCamera();
    const releaseImports = holdCalls(phone.files, 'importFile');
    await app.press('Shutter');
    await waitUntil(() => phone.files.importFile.mock.calls.length > 0);
    await app.press('Close camera');
    await app.findControl('Take photo');

    phone.files.clearTemporaryFiles();
    releaseImports();

    expect(await app.findByText(/^A file couldn’t be added/)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('runs only in the foreground', async () => {
    const { app, phone } = await openCamera();

    phone.setForeground(false);
    await waitFor(() => expect(isCameraActive(app)).toBe(false));

    phone.setForeground(true);
    await waitFor(() => expect(isCameraActive(app)).toBe(true));
  });

  it('stops while another screen covers it', async () => {
    const { app, phone, user } = await openCamera();
    const { id: caseId, reference } = await createCase(user);
    phone.setForeground(false);
    phone.push.deliver(
      createScriptedNotice({
        userId: user.id,
        caseId,
        reference,
        event: 'assigned',
      }),
    );

    await phone.tapNotice();

    await app.findByRole('heading', { name: reference });
    expect(isCameraActive(app)).toBe(false);
  });

  it('asks for permission on first use', async () => {
    const { app, phone } = await openNewCase();
    phone.camera.permission.setValue('undetermined');

    await app.press('Take photo');

    await waitFor(() => expect(isCameraActive(app)).toBe(true));
  });

  it('stays off and offers the settings while permission is denied', async () => {
    const { app, phone } = await openNewCase();
    phone.camera.permission.setValue('denied');
    await app.press('Take photo');

    await app.press('Open settings');

    expect(isCameraActive(app)).toBe(false);
    expect(phone.systemActions).toMatchObject([{ name: 'openAppSettings' }]);
  });

  it('starts when the user returns with permission granted', async () => {
    const { app, phone } = await openNewCase();
    phone.camera.permission.setValue('denied');
    await app.press('Take photo');
    await app.findByText('Camera access is off');

    phone.setForeground(false);
    phone.camera.permission.setValue('granted');
    phone.setForeground(true);

    await waitFor(() => expect(isCameraActive(app)).toBe(true));
  });

  it('offers the other sources when it cannot start', async () => {
    const { app } = await openCamera();

    fireEvent(app.getByTestId('viewfinder'), 'error', new Error('No device'));

    expect(await app.findByText('Camera not available')).toBeOnTheScreen();
    await app.press('Choose a photo or file instead');
    expect(await app.findControl('Photo library')).toBeOnTheScreen();
  });
});
