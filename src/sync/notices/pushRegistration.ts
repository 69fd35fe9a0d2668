import { ApiError } from '../../api/apiError';
import type { CancelTimer } from '../../services/clock';
import type { SyncContext } from '../syncContext';

const RETRY_DELAY_MS = 45_000;

/** Registers the device and starts delivery, retrying until it succeeds. Returns a function that cancels it. */
export function startPushRegistration({
  api,
  services: { clock, push },
  signal,
  reportError,
}: SyncContext): () => void {
  let isCancelled = false;
  let cancelRetry: CancelTimer | undefined;

  const isActive = (): boolean => !isCancelled && !signal.aborted;

  async function registerDevice(): Promise<void> {
    try {
      await api.registerDevice(await push.getToken());
      if (!signal.aborted) {
        await push.startDelivery();
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        reportError(error);
      }
      if (isActive()) {
        cancelRetry = clock.startTimer(RETRY_DELAY_MS, registerDevice);
      }
    }
  }

  if (isActive()) {
    registerDevice();
  }
  return () => {
    isCancelled = true;
    cancelRetry?.();
  };
}
