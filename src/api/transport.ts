import type { Services } from '../services';
import type { RawResponse } from '../services/transfers';
import { clockOffsetMeasured } from '../store/clockSlice';
import type { AppStore } from '../store/createStore';
import { updateRequired } from '../store/syncSlice';
import { ApiError } from './apiError';
import type { Exchange, Transport } from './exchanges';
import { createResponseError, readServerTime } from './responses';

const TIMEOUT_MS = 20_000;

/** A slower round trip cannot measure the clock offset, and a smaller change is not worth storing. */
const CLOCK_TOLERANCE_MS = 5_000;

export function createTransport(
  services: Services,
  store: AppStore,
): Transport {
  const { clock, device, serverUrl } = services;

  async function runWithTimeout(
    exchange: Exchange,
    signals: AbortSignal[],
  ): Promise<RawResponse> {
    const controller = new AbortController();
    const abortExchange = (): void => controller.abort();
    let cancelTimeout = clock.startTimer(TIMEOUT_MS, abortExchange);
    signals.forEach(signal => signal.addEventListener('abort', abortExchange));
    try {
      return await exchange({
        serverUrl,
        headers: { 'X-App-Version': device.appVersion },
        signal: controller.signal,
        restartTimeout() {
          cancelTimeout();
          cancelTimeout = clock.startTimer(TIMEOUT_MS, abortExchange);
        },
      });
    } catch {
      throwIfCancelled(signals);
      throw new ApiError(
        'no_response',
        controller.signal.aborted
          ? `Request timed out after ${TIMEOUT_MS} ms`
          : 'Request failed with a network error',
      );
    } finally {
      cancelTimeout();
      signals.forEach(signal =>
        signal.removeEventListener('abort', abortExchange),
      );
    }
  }

  function updateClockOffset(serverTime: number, sentAt: number): void {
    const receivedAt = clock.getTime();
    const offsetMs = serverTime - receivedAt;
    const changeMs = Math.abs(offsetMs - store.getState().clock.offsetMs);
    if (
      receivedAt - sentAt < CLOCK_TOLERANCE_MS &&
      changeMs > CLOCK_TOLERANCE_MS
    ) {
      store.dispatch(clockOffsetMeasured(offsetMs));
    }
  }

  return async (exchange, optionalSignals = []) => {
    const signals = optionalSignals.filter(signal => signal !== undefined);
    throwIfCancelled(signals);
    if (!store.getState().sync.isOnline) {
      throw new ApiError(
        'offline',
        'Request was not sent: the device is offline',
      );
    }

    const sentAt = clock.getTime();
    const response = await runWithTimeout(exchange, signals);
    throwIfCancelled(signals);
    updateClockOffset(readServerTime(response), sentAt);

    if (response.status === 426) {
      store.dispatch(updateRequired());
    }
    if (response.status >= 400) {
      throw createResponseError(response);
    }
    return response;
  };
}

function throwIfCancelled(signals: AbortSignal[]): void {
  if (signals.some(signal => signal.aborted)) {
    throw new ApiError('cancelled', 'Request was cancelled');
  }
}
