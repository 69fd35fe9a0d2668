import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useUserSession } from '../../../context/UserSessionContext';
import type { Clock } from '../../../services/clock';
import type { FlashMode, ViewfinderHandle } from '../../../services/media';
import type { BatchKey } from '../../../sync/files/fileImporter';
import { useImportWatcher } from '../useImportWatcher';

const CAPTURE_TIMEOUT_MS = 30_000;

interface Shutter {
  viewfinderRef: RefObject<ViewfinderHandle | null>;
  pressCount: number;
  takePhoto(flashMode: FlashMode): Promise<void>;
}

/** A capture that never settled would block the screen's exit and every later import. */
function applyTimeout(capture: Promise<string>, clock: Clock): Promise<string> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(CAPTURE_TIMEOUT_MS, () =>
      reject(new Error(`Capture timed out after ${CAPTURE_TIMEOUT_MS} ms`)),
    );
    capture.then(resolve, reject).finally(cancelTimer);
  });
}

/** Unmounting the viewfinder aborts its captures, so leaving the screen waits for them. */
function useDeferredExit(isCapturing: boolean): void {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction>();

  usePreventRemove(isCapturing, ({ data }) => setExitAction(data.action));
  useEffect(() => {
    if (exitAction && !isCapturing) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, isCapturing, navigation]);
}

export function useShutter(batchKey: BatchKey): Shutter {
  const { importer, services } = useUserSession();
  const watchImport = useImportWatcher();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [pressCount, setPressCount] = useState(0);
  const [settledCount, setSettledCount] = useState(0);
  useDeferredExit(settledCount < pressCount);

  async function takePhoto(flashMode: FlashMode): Promise<void> {
    if (!viewfinderRef.current) {
      return;
    }
    const capture = applyTimeout(
      viewfinderRef.current.capturePhoto(flashMode),
      services.clock,
    );
    setPressCount(count => count + 1);
    watchImport(importer.importCapture(batchKey, capture));
    await Promise.allSettled([capture]);
    setSettledCount(count => count + 1);
  }

  return { viewfinderRef, pressCount, takePhoto };
}
