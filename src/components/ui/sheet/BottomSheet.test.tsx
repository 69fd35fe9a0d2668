import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BottomSheet, Button, SheetProvider, Text, useRunAfterSheet } from '..';
import { createI18n } from '../../../i18n';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const TwoSheets = ({ onAfterSheet, ...firstSheetProps }) => {
  const [openName, setOpenName] = useState('first');
  const runAfterSheet = useRunAfterSheet();
  const closeSheet = () => setOpenName(null);

  return (
    <>
      <BottomSheet
        title="First"
        isVisible={openName === 'first'}
        onClose={closeSheet}
        {...firstSheetProps}
      >
        <Text>Content of {openName}</Text>
        <Button label="Next" onPress={() => setOpenName('second')} />
        <Button
          label="Leave"
          onPress={() => {
            closeSheet();
            runAfterSheet(onAfterSheet);
          }}
        />
      </BottomSheet>
      <BottomSheet
        title="Second"
        isVisible={openName === 'second'}
        onClose={closeSheet}
      />
    </>
  );
};

function renderSheets(props = {}) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <I18nextProvider i18n={createI18n()}>
        <SheetProvider>
          <TwoSheets {...props} />
        </SheetProvider>
      </I18nextProvider>
    </SafeAreaProvider>,
  );
}

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));
const pressAndroidBack = () =>
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;

describe('BottomSheet', () => {
  it('closes on Android back', async () => {
    renderSheets();

    pressAndroidBack();

    await waitFor(() => expect(countModals()).toBe(0));
  });

  it('keeps its content during the exit animation', () => {
    renderSheets();

    pressButton('Close');

    expect(screen.getByText('Content of first')).toBeOnTheScreen();
  });

  it('presents the next sheet only after the first has gone', async () => {
    renderSheets();

    pressButton('Next');

    expect(screen.queryByText('Second')).toBeNull();
    await screen.findByText('Second');
    expect(countModals()).toBe(1);
  });

  it('runs a deferred callback once, with no modal on screen', async () => {
    const modalCounts = [];
    renderSheets({ onAfterSheet: () => modalCounts.push(countModals()) });

    pressButton('Leave');

    await waitFor(() => expect(modalCounts).toEqual([0]));
  });

  it('ignores dismissal while busy', () => {
    const onClose = jest.fn();
    renderSheets({ isBusy: true, onClose });

    pressAndroidBack();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('announces the question about unsaved text', () => {
    renderSheets({ hasUnsavedText: true });

    pressAndroidBack();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Discard what you typed?',
    );
  });

  it('returns to unsaved text on Keep editing', () => {
    const onClose = jest.fn();
    renderSheets({ hasUnsavedText: true, onClose });

    pressAndroidBack();
    pressButton('Keep editing');

    expect(screen.getByText('Content of first')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes with unsaved text on Discard', async () => {
    renderSheets({ hasUnsavedText: true });

    pressButton('Close');
    pressButton('Discard');

    await waitFor(() => expect(countModals()).toBe(0));
  });
});
