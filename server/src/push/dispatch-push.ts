import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { runTransaction } from '../db/database.ts';
import { IS_PUSH_ENABLED } from '../notices/preference-store.ts';
import { notices } from '../notices/tables.ts';
import { listUserDevices } from './device-store.ts';
import { enqueueJob, type JobPayloads } from './job-queue.ts';
import { appendPush } from './push-store.ts';
import { notifyStream } from './stream-channel.ts';

/** Records the notice's push once, and passes it to the transport of each of the recipient's devices. */
export function dispatchPush(
  { db, config }: FastifyInstance,
  { noticeId }: JobPayloads['dispatchPush'],
): Promise<void> {
  return runTransaction(db, async transaction => {
    const [notice] = await transaction
      .select({ userId: notices.userId })
      .from(notices)
      .where(and(eq(notices.id, noticeId), IS_PUSH_ENABLED));
    if (!notice) {
      return;
    }
    const devices = await listUserDevices(transaction, notice.userId);
    if (
      devices.length === 0 ||
      !(await appendPush(transaction, notice.userId, noticeId))
    ) {
      return;
    }
    for (const { id: deviceId, platform } of devices) {
      if (platform === 'android') {
        await notifyStream(transaction, deviceId);
      } else if (config.apns) {
        await enqueueJob(transaction, 'sendApnsPush', { deviceId, noticeId });
      }
    }
  });
}
