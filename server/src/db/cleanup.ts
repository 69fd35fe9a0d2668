import type { FastifyInstance } from 'fastify';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Calls `deleteExpiredRows` periodically until the app closes. Every instance does so, so it must be idempotent. */
export function scheduleCleanup(
  app: FastifyInstance,
  deleteExpiredRows: () => Promise<void>,
): void {
  const timer = setInterval(() => {
    deleteExpiredRows().catch((error: unknown) => {
      app.log.warn({ err: error }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
