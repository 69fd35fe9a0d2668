import type { FastifyInstance } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { TaskList } from 'graphile-worker';
import {
  scheduleCleanup,
  scheduleTask,
  superviseTask,
} from '../background-tasks.ts';
import { createPool } from '../plugins/database.ts';
import { ApnsSender } from './apns-sender.ts';
import { dispatchPush } from './dispatch-push.ts';
import {
  deleteExhaustedJobs,
  unlockStaleJobs,
  type JobPayloads,
} from './job-queue.ts';
import { listenForPushes } from './stream-channel.ts';
import { HEARTBEAT_INTERVAL_MS, StreamRegistry } from './stream-registry.ts';
import { runWorker, WORKER_CONCURRENCY } from './worker.ts';

declare module 'fastify' {
  interface FastifyInstance {
    pushStreams: StreamRegistry;
  }
}

const UNLOCK_INTERVAL_MS = 15_000;

export const pushDeliveryPlugin = fastifyPlugin(async app => {
  const { db, log } = app;
  // The worker and the stream listener each hold a connection for LISTEN, so they do not share the requests' pool.
  const pool = createPool(app, WORKER_CONCURRENCY);

  const streams = new StreamRegistry(db);
  app.decorate('pushStreams', streams);
  app.addHook('preClose', async () => streams.close());
  superviseTask(app, 'listenForPushes', signal =>
    listenForPushes(pool, streams, signal),
  );
  scheduleTask(app, 'reconcileStreams', HEARTBEAT_INTERVAL_MS, () =>
    streams.reconcileStreams(),
  );

  const taskList = createTaskList(app);
  superviseTask(app, 'runWorker', signal =>
    runWorker({ pool, taskList, log, signal }),
  );
  scheduleTask(app, 'unlockStaleJobs', UNLOCK_INTERVAL_MS, () =>
    unlockStaleJobs(db),
  );
  scheduleCleanup(app, 'deleteExhaustedJobs', () => deleteExhaustedJobs(db));
});

function createTaskList(app: FastifyInstance): TaskList {
  const taskList: TaskList = {
    dispatchPush: payload =>
      dispatchPush(app, payload as JobPayloads['dispatchPush']),
  };
  if (app.config.apns) {
    const sender = new ApnsSender(app, app.config.apns);
    app.addHook('onClose', () => sender.close());
    taskList.sendApnsPush = payload =>
      sender.sendPush(payload as JobPayloads['sendApnsPush']);
  }
  return taskList;
}
