import { sql } from 'drizzle-orm';
import { addSecondsToNow, type QueryRunner } from '../db/database.ts';

export interface JobPayloads {
  dispatchPush: { noticeId: string };
  sendApnsPush: { deviceId: string; noticeId: string };
}

/** Lower values run first, so a backlog for APNs does not queue ahead of Android's pushes. */
const PRIORITIES: Record<keyof JobPayloads, number> = {
  dispatchPush: 0,
  sendApnsPush: 1,
};

/** Attempt n is followed by a delay of e^n seconds, so 10 attempts span 3.5 hours. */
const MAX_ATTEMPTS = 10;

const LOCK_TIMEOUT_SECONDS = 30;

/** A job may run more than once, so its task must be idempotent. */
export async function enqueueJob<TaskName extends keyof JobPayloads>(
  transaction: QueryRunner,
  taskName: TaskName,
  payload: JobPayloads[TaskName],
): Promise<void> {
  await transaction.execute(sql`select from graphile_worker.add_job(
    ${taskName},
    ${JSON.stringify(payload)},
    max_attempts => ${MAX_ATTEMPTS},
    priority => ${PRIORITIES[taskName]}
  )`);
}

/** Releases the jobs of a killed worker, which graphile-worker keeps locked for 4 hours. */
export async function unlockStaleJobs(db: QueryRunner): Promise<void> {
  await db.execute(sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs
    where locked_at < ${addSecondsToNow(-LOCK_TIMEOUT_SECONDS)}
  ))`);
}

export async function deleteExhaustedJobs(db: QueryRunner): Promise<void> {
  await db.execute(sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts
  ))`);
}
