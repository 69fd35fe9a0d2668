import type { CrmEvent } from '../crm/crm-client.ts';
import { runTransaction, type Database } from '../db/database.ts';
import { enqueueJob } from '../push/job-queue.ts';
import { buildNotices } from './build-notices.ts';
import { notices } from './tables.ts';

/**
 * Stores the notices for the `events` of one change, each with its push job.
 * Idempotent, so a write, its replays and its webhooks all call it, in any order.
 */
export async function publishNotices(
  db: Database,
  events: CrmEvent[],
): Promise<void> {
  const newNotices = buildNotices(events);
  if (newNotices.length === 0) {
    return;
  }
  await runTransaction(db, async transaction => {
    const insertedRows = await transaction
      .insert(notices)
      .values(newNotices)
      .onConflictDoNothing()
      .returning({ noticeId: notices.id });
    for (const { noticeId } of insertedRows) {
      await enqueueJob(transaction, 'dispatchPush', { noticeId });
    }
  });
}
