import { waitFor } from '@testing-library/react-native';
import { selectDrafts } from '../../src/store/selectors';
import { crm, waitForTimeline, waitUntil } from '../support';
import { isCameraActive, openCamera } from '../support/jest/documentScreens';
import { createDeferred } from '../support/phone/deferred';
import { getSession } from '../support/phone/runtimeAccess';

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

describe('photos that are not yet resized', () => {
  async function takeTwoUnfinishedPhotos() {
    const context = await openCamera();
    const { app, phone } = context;
    const releaseImports = holdCalls(phone.files, 'importFile');
    await app.press('Shutter');
    await app.press('Shutter');
    // Both captures, and the resized copy of the first.
    await waitUntil(() => phone.files.listTemporaryPaths().length === 3);
    await phone.runtime.store.flushState();
    return { ...context, releaseImports };
  }

  it('become drafts after process death', async () => {
    const { app, phone, testCase } = await takeTwoUnfinishedPhotos();
    phone.files.importFile.mockRestore();

    await phone.restart();

    await app.openCase(testCase);
    expect(await app.findByText('2 files not uploaded yet')).toBeOnTheScreen();
  });

  it('are reported after process death if their files are gone', async () => {
    const { app, phone } = await takeTwoUnfinishedPhotos();
    phone.files.clearTemporaryFiles();

    await phone.restart();

    expect(await app.findByText(/^A file couldn’t be added/)).toBeOnTheScreen();
  });

  it('become drafts once after a forced sign-in', async () => {
    const { phone, user, releaseImports } = await takeTwoUnfinishedPhotos();
    const { api, importer } = getSession(phone);
    await crm.revokeGrants(user.id);
    await Promise.allSettled([api.listStageRules()]);
    await waitUntil(() => !phone.runtime.session.getUserSession());
    releaseImports();
    await importer.waitUntilIdle();

    await phone.signIn(user);
    await getSession(phone).importer.waitUntilIdle();

    expect(selectDrafts(phone.runtime.store.getState())).toMatchObject([
      { fileName: 'Site photo 1.jpg' },
      { fileName: 'Site photo 2.jpg' },
    ]);
  });

  it('leave no file after sign-out', async () => {
    const { phone, releaseImports } = await takeTwoUnfinishedPhotos();
    const { importer } = getSession(phone);

    await phone.runtime.session.signOut();
    releaseImports();
    await importer.waitUntilIdle();

    expect(phone.files.listStoredPaths()).toEqual([]);
    expect(phone.files.listTemporaryPaths()).toEqual([]);
  });
});
