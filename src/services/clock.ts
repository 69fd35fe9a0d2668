export type CancelTimer = () => void;

export interface Clock {
  /** Returns the device's time in epoch milliseconds. */
  getTime(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
