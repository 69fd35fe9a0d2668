import { addAbortListener, once } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type TaskList } from 'graphile-worker';
import type pg from 'pg';

export const WORKER_CONCURRENCY = 4;

interface WorkerOptions {
  pool: pg.Pool;
  taskList: TaskList;
  log: FastifyBaseLogger;
  signal: AbortSignal;
}

/** Runs jobs until `signal` aborts or a database error stops the runner. */
export async function runWorker({
  pool,
  taskList,
  log,
  signal,
}: WorkerOptions): Promise<void> {
  const runner = await run({
    pgPool: pool,
    taskList,
    parsedCronItems: [],
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(log),
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  // `stop` rejects if the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(() => undefined);
  // A runner whose first fetch fails caches that error and never fetches again.
  runner.events.once('worker:getJob:error', stopRunner);
  runner.events.once('worker:getJob:empty', () =>
    runner.events.off('worker:getJob:error', stopRunner),
  );
  const abortListener = addAbortListener(signal, stopRunner);
  try {
    // After two failures to record results, `runner.promise` may never settle.
    await Promise.race([
      runner.promise,
      once(runner.events, 'pool:fatalError'),
    ]);
  } finally {
    stopRunner();
    abortListener[Symbol.dispose]();
  }
}

/** The messages quote errors verbatim. That is safe, because the tasks' query parameters are only ids. */
function createWorkerLogger(log: FastifyBaseLogger): Logger {
  return new Logger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') {
      log.warn(message);
    }
  });
}
