import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './test-server.ts';

/** Starts an instance whose periodic tasks run on `vi.advanceTimersByTime`. It closes when the test ends. */
export async function startInstanceWithFakeIntervals(server: TestServer) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const instance = await server.startInstance();
  onTestFinished(async () => {
    await instance.app.close();
    vi.useRealTimers();
  });
  return instance;
}

export async function triggerCleanup(server: TestServer) {
  await startInstanceWithFakeIntervals(server);
  vi.advanceTimersByTime(10 * 60_000);
}
