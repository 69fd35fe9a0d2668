import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useUserSession } from '../../../context/UserSessionContext';
import type { FlashMode, ViewfinderHandle } from '../../../services/media';
import type { BatchKey } from '../../../sync/files/fileImporter';
import { useImportWatcher } from '../useImportWatcher';

const CAPTURE_TIMEOUT_MS = 10_000;

interface Shutter {
  viewfinderRef: RefObject<ViewfinderHandle | null>;
  pressCount: number;
  takePhoto(flashMode: FlashMode): Promise<void>;
}

/** Unmounting the viewfinder aborts its captures, so leaving the screen waits for them. */
function useDeferredExit(isCapturing: boolean): void {
  const navigation = useNavigation();
  const { clock } = useUserSession().services;
  const [exitAction, setExitAction] = useState<NavigationAction>();

  usePreventRemove(isCapturing, ({ data }) => setExitAction(data.action));
  useEffect(
    () =>
      exitAction &&
      clock.startTimer(isCapturing ? CAPTURE_TIMEOUT_MS : 0, () =>
        navigation.dispatch(exitAction),
      ),
    [clock, exitAction, isCapturing, navigation],
  );
}

export function useShutter(batchKey: BatchKey): Shutter {
  const { importer } = useUserSession();
  const watchImport = useImportWatcher();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [pressCount, setPressCount] = useState(0);
  const [settledCount, setSettledCount] = useState(0);
  useDeferredExit(settledCount < pressCount);

  async function takePhoto(flashMode: FlashMode): Promise<void> {
    if (!viewfinderRef.current) {
      return;
    }
    const capture = viewfinderRef.current.capturePhoto(flashMode);
    setPressCount(count => count + 1);
    watchImport(importer.importCapture(batchKey, capture));
    await Promise.allSettled([capture]);
    setSettledCount(count => count + 1);
  }

  return { viewfinderRef, pressCount, takePhoto };
}
