import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

/** The time that UIKit gets to finish dismissing an unmounted modal. */
const DISMISSAL_DELAY_MS = 60;

interface SheetQueue {
  activeId: string | undefined;
  /** Returns a function that removes `sheetId` from the queue. */
  enqueueSheet(sheetId: string): () => void;
  runAfterSheet(callback: () => void): void;
}

const SheetQueueContext = createContext<SheetQueue | null>(null);

interface SheetProviderProps {
  children: ReactNode;
}

/** Presents sheets one at a time, in request order: iOS drops a modal presented while another is on screen. */
export const SheetProvider = ({
  children,
}: SheetProviderProps): ReactElement => {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const [activeId, setActiveId] = useState<string>();
  const [deferredCall, setDeferredCall] = useState<{ callback(): void }>();
  const nextId = sheetIds[0];

  if (activeId === undefined && nextId !== undefined) {
    setActiveId(nextId);
  }

  useEffect(() => {
    if (activeId === nextId) {
      return;
    }
    const timerId = setTimeout(() => setActiveId(nextId), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [activeId, nextId]);

  useEffect(() => {
    if (deferredCall && activeId === undefined) {
      setDeferredCall(undefined);
      deferredCall.callback();
    }
  }, [activeId, deferredCall]);

  const enqueueSheet = useCallback((sheetId: string) => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, []);
  const runAfterSheet = useCallback(
    (callback: () => void) => setDeferredCall({ callback }),
    [],
  );
  const queue = useMemo(
    () => ({ activeId, enqueueSheet, runAfterSheet }),
    [activeId, enqueueSheet, runAfterSheet],
  );

  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
};

function useSheetQueue(): SheetQueue {
  const queue = use(SheetQueueContext);
  if (!queue) {
    throw new Error('useSheetQueue requires a SheetProvider ancestor');
  }
  return queue;
}

/** Holds a position in the queue while `isRequested`, and returns whether this sheet may present. */
export function useSheetLock(isRequested: boolean): boolean {
  const { activeId, enqueueSheet } = useSheetQueue();
  const sheetId = useId();

  useEffect(
    () => (isRequested ? enqueueSheet(sheetId) : undefined),
    [enqueueSheet, isRequested, sheetId],
  );

  return activeId === sheetId;
}

/** Returns a function that defers navigation, a picker or sharing until no sheet is on screen. */
export function useRunAfterSheet(): SheetQueue['runAfterSheet'] {
  return useSheetQueue().runAfterSheet;
}
