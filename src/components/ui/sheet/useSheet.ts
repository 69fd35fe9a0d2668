import { useCallback, useState } from 'react';

interface SheetState<Value> {
  isVisible: boolean;
  /** The argument of the last `open`. It outlives `close`, for the exit animation. */
  value: Value | undefined;
  /** Changes on every `open`. As the sheet's React key, it resets the sheet's form. */
  key: number;
}

interface SheetControls<Value> extends SheetState<Value> {
  open(value: Value): void;
  close(): void;
}

export function useSheet<Value = void>(): SheetControls<Value> {
  const [state, setState] = useState<SheetState<Value>>({
    isVisible: false,
    value: undefined,
    key: 0,
  });
  const open = useCallback(
    (value: Value) =>
      setState(({ key }) => ({ isVisible: true, value, key: key + 1 })),
    [],
  );
  const close = useCallback(
    () => setState(current => ({ ...current, isVisible: false })),
    [],
  );

  return { ...state, open, close };
}
