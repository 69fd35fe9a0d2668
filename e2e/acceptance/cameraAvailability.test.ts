import { fireEvent, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { createCase, createScriptedNotice, openNewCase } from '../support';
import { isCameraActive, openCamera } from '../support/jest/documentScreens';

describe('the camera', () => {
  it('runs only in the foreground', async () => {
    const { app, phone } = await openCamera();

    phone.setForeground(false);
    await waitFor(() => expect(isCameraActive(app)).toBe(false));

    phone.setForeground(true);
    await waitFor(() => expect(isCameraActive(app)).toBe(true));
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

describe('when a notice opens another case above the camera', () => {
  async function openCaseFromNotice({ app, phone, user }) {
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
  }

  it('the camera stops', async () => {
    const context = await openCamera();

    await openCaseFromNotice(context);

    expect(isCameraActive(context.app)).toBe(false);
  });

  it('the status bar matches the light screen', async () => {
    const context = await openCamera();

    await openCaseFromNotice(context);

    expect(
      context.app.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle,
    ).toBe('dark-content');
  });

  it('an open photo does not cover the case', async () => {
    const context = await openCamera();
    await context.app.press('Shutter');
    await context.app.press('Edit Site photo 1.jpg');

    await openCaseFromNotice(context);

    expect(await context.app.findControl('Add note')).toBeOnTheScreen();
  });
});
