import { createJpeg, openNewCase, waitForTimeline } from '../support';
import { openCamera } from '../support/jest/documentScreens';
import { getSession } from '../support/phone/runtimeAccess';
import { queueUploads } from '../support/uploads';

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
    await getSession(phone).outbox.waitUntilIdle();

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
