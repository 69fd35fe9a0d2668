import { clearTimeout, setTimeout } from 'node:timers';
import type { Clock } from '../../../src/services/clock';
import { waitUntil } from '../waitUntil';

interface Timer {
  delayMs: number;
  dueAt: number;
  callback(): void;
  timeout?: NodeJS.Timeout;
}

/** Runs in real time, and can also jump ahead. */
export interface TestClock extends Clock {
  /** Moves time forward and fires the timers that become due, in order. */
  advance(durationMs: number): void;
  /** Waits for a timer started with `delayMs`, then fires only that timer. Time does not move. */
  fireTimer(delayMs: number): Promise<void>;
  /** Makes `getTime` wrong by `skewMs`. Timers are unaffected. */
  setSkew(skewMs: number): void;
}

export function createTestClock(): TestClock {
  const timers = new Set<Timer>();
  let advancedMs = 0;
  let currentSkewMs = 0;

  function getUnskewedTime(): number {
    return Date.now() + advancedMs;
  }

  function cancelTimer(timer: Timer): void {
    clearTimeout(timer.timeout);
    timers.delete(timer);
  }

  function runTimer(timer: Timer): void {
    if (timers.has(timer)) {
      cancelTimer(timer);
      timer.callback();
    }
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.timeout);
    timer.timeout = setTimeout(
      () => runTimer(timer),
      Math.max(0, timer.dueAt - getUnskewedTime()),
    );
  }

  return {
    getTime: () => getUnskewedTime() + currentSkewMs,
    startTimer(delayMs, callback) {
      const timer = { delayMs, dueAt: getUnskewedTime() + delayMs, callback };
      timers.add(timer);
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },
    advance(durationMs) {
      advancedMs += durationMs;
      [...timers]
        .filter(timer => timer.dueAt <= getUnskewedTime())
        .sort((first, second) => first.dueAt - second.dueAt)
        .forEach(runTimer);
      timers.forEach(scheduleTimer);
    },
    async fireTimer(delayMs) {
      runTimer(
        await waitUntil(() =>
          [...timers].find(timer => timer.delayMs === delayMs),
        ),
      );
    },
    setSkew(skewMs) {
      currentSkewMs = skewMs;
    },
  };
}
