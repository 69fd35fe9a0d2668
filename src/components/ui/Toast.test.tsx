import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PHONE_SIZE } from '../../../dev/fakes/display';
import { Toast } from './Toast';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

function renderToast() {
  render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <Toast message="Note saved" />
    </SafeAreaInsetsContext>,
  );
}

async function showKeyboard(height) {
  fireEvent(screen.root, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, ...PHONE_SIZE } },
  });
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { height, screenY: PHONE_SIZE.height - height },
    }),
  );
}

describe('Toast', () => {
  it('announces its message to screen readers', () => {
    renderToast();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Note saved',
    );
  });

  it('moves above the keyboard', async () => {
    renderToast();

    await showKeyboard(300);

    expect(screen.root).toHaveStyle({ paddingBottom: 300 });
  });
});
