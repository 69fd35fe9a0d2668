import type { Connectivity } from '../device';

interface OnlineState extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** Returns a `Connectivity` whose state is unknown until the first `setOnline`. */
export function createOnlineState(): OnlineState {
  const listeners = new Set<(isOnline: boolean) => void>();
  let currentValue: boolean | undefined;

  return {
    setOnline(isOnline) {
      if (isOnline !== currentValue) {
        currentValue = isOnline;
        listeners.forEach(listener => listener(isOnline));
      }
    },

    onChange(listener) {
      listeners.add(listener);
      if (currentValue !== undefined) {
        listener(currentValue);
      }
      return () => listeners.delete(listener);
    },
  };
}
