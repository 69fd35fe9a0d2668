import type { Runtime } from '../../../runtime/createRuntime';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface BackgroundPlatform {
  /** Keeps JavaScript running until the returned function is called. */
  extendExecution(): Promise<() => void>;
  /** Starts a reachability probe. Resolves false if the phone has no network. */
  refreshConnectivity(): Promise<boolean>;
  /** Asks the system to call `runJob` when there is a network. */
  scheduleJob(): Promise<void>;
  finishJob(jobId: string): void;
}

interface BackgroundSender {
  /** Continues sending after the app has left the foreground. */
  finishSending(): Promise<void>;
  runJob(jobId: string): Promise<void>;
  /** Ends a job whose time is up, and schedules another for the remaining items. */
  expireJob(jobId: string): Promise<void>;
}

export function createBackgroundSender(
  runtime: Runtime,
  platform: BackgroundPlatform,
): BackgroundSender {
  const { clock, connectivity } = runtime.services;

  /** Resolves when the server is reachable or after `CONNECTION_TIMEOUT_MS`. */
  async function waitUntilOnline(): Promise<void> {
    const cleanups: (() => void)[] = [];
    await new Promise<void>(resolve => {
      cleanups.push(
        clock.startTimer(CONNECTION_TIMEOUT_MS, resolve),
        connectivity.onChange(isOnline => {
          if (isOnline) {
            resolve();
          }
        }),
      );
    });
    cleanups.forEach(cleanup => cleanup());
  }

  async function sendItems(): Promise<void> {
    const endExecution = await platform.extendExecution();
    try {
      await runtime.start();
      // The connectivity state is stale after suspension and unknown after a cold start.
      if (runtime.hasSendableWork() && (await platform.refreshConnectivity())) {
        await waitUntilOnline();
      }
      // Also flushes the store, so it runs even with nothing to send.
      await runtime.drainOutbox();
    } catch (error) {
      runtime.reportError(error);
    } finally {
      endExecution();
    }
  }

  async function scheduleRemainingItems(): Promise<void> {
    await runtime.start();
    if (runtime.hasSendableWork()) {
      await platform.scheduleJob();
    }
  }

  return {
    async finishSending() {
      // The job is scheduled now, because the system can suspend the app at any time.
      await Promise.all([scheduleRemainingItems(), sendItems()]);
    },

    async runJob(jobId) {
      await sendItems();
      platform.finishJob(jobId);
    },

    async expireJob(jobId) {
      platform.finishJob(jobId);
      await scheduleRemainingItems();
    },
  };
}
