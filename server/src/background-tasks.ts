import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const CLEANUP_INTERVAL_MS = 10 * 60_000;
const RESTART_DELAY_MS = 1000;

/** Calls `runTask` every `intervalMs` until the app closes. */
export function scheduleTask(
  app: FastifyInstance,
  taskName: string,
  intervalMs: number,
  runTask: () => Promise<void>,
): void {
  const timer = setInterval(() => {
    runTask().catch((error: unknown) => logFailure(app, taskName, error));
  }, intervalMs).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

/** Every instance calls `runTask`, so it must be idempotent. */
export function scheduleCleanup(
  app: FastifyInstance,
  taskName: string,
  runTask: () => Promise<void>,
): void {
  scheduleTask(app, taskName, CLEANUP_INTERVAL_MS, runTask);
}

/**
 * Starts `runTask` when the app listens, and restarts it whenever it settles.
 * Closing the app aborts `signal` and waits for the task.
 */
export function superviseTask(
  app: FastifyInstance,
  taskName: string,
  runTask: (signal: AbortSignal) => Promise<void>,
): void {
  const controller = new AbortController();
  const { signal } = controller;
  let completion: Promise<void> | undefined;

  function handleError(error: unknown): void {
    if (!signal.aborted) {
      logFailure(app, taskName, error);
    }
  }

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await runTask(signal).catch(handleError);
      await setTimeout(RESTART_DELAY_MS, null, { signal }).catch(handleError);
    }
  }

  app.addHook('onListen', async () => {
    completion = runUntilAborted();
  });
  app.addHook('onClose', async () => {
    controller.abort();
    await completion;
  });
}

function logFailure(
  app: FastifyInstance,
  taskName: string,
  error: unknown,
): void {
  app.log.warn({ err: error, taskName }, 'Background task failed');
}
