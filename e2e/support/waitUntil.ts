import { setTimeout as delay } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs: number = WAIT_TIMEOUT_MS,
): Promise<NonNullable<Value>> {
  // Created before the first await, so that its stack names the caller.
  const timeoutError = new Error(`Condition not met within ${timeoutMs} ms`);
  const deadline = Date.now() + timeoutMs;
  let value = await getValue();
  while (!value) {
    if (Date.now() > deadline) {
      throw timeoutError;
    }
    await delay(POLL_INTERVAL_MS);
    value = await getValue();
  }
  return value;
}
