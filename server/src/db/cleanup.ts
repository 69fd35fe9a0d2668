import type { FastifyInstance } from 'fastify';
import { scheduleTask } from '../background-tasks.ts';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Calls `deleteExpiredRows` periodically until the app closes. Every instance does so, so it must be idempotent. */
export function scheduleCleanup(
  app: FastifyInstance,
  deleteExpiredRows: () => Promise<void>,
): void {
  scheduleTask(
    app,
    'deleteExpiredRows',
    CLEANUP_INTERVAL_MS,
    deleteExpiredRows,
  );
}
