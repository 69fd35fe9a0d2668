import { AppState } from 'react-native';
import type { AppLifecycle } from '../device';

/** iOS reports `inactive` behind a system dialog, where the app is still on screen. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const lifecycle: AppLifecycle = {
  isForeground,

  onChange(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
