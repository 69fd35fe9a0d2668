import { ApiError } from '../../api/apiError';
import type { CancelTimer } from '../../services/clock';
import type { SyncContext } from '../syncContext';

const RETRY_DELAY_MS = 45_000;

/**
 * Registers the device and starts delivery: now, on reconnect, on foreground,
 * and `RETRY_DELAY_MS` after a failure. Returns a function that cancels it.
 */
export function startPushRegistration({
  api,
  services: { clock, connectivity, lifecycle, push },
  store,
  signal,
  reportError,
}: SyncContext): () => void {
  let isCancelled = false;
  let cancelRetry: CancelTimer | undefined;

  function canRegister(): boolean {
    return (
      !isCancelled &&
      !signal.aborted &&
      store.getState().sync.isOnline &&
      // Android refuses to start the delivery service from the background.
      lifecycle.isForeground()
    );
  }

  async function registerDevice(): Promise<void> {
    cancelRetry?.();
    if (!canRegister()) {
      return;
    }
    try {
      await api.registerDevice(await push.getToken());
      if (canRegister()) {
        await push.startDelivery();
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        reportError(error);
      }
      if (canRegister()) {
        cancelRetry = clock.startTimer(RETRY_DELAY_MS, registerDevice);
      }
    }
  }

  const unsubscribeFromLifecycle = lifecycle.onChange(registerDevice);
  // This subscription also reports the current state, which starts the first attempt.
  const unsubscribeFromConnectivity = connectivity.onChange(registerDevice);
  return () => {
    isCancelled = true;
    cancelRetry?.();
    unsubscribeFromLifecycle();
    unsubscribeFromConnectivity();
  };
}
