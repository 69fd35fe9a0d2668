import { and, eq, exists, gt, isNull, not, type SQL } from 'drizzle-orm';
import { sessions } from '../auth/tables.ts';
import {
  acquireTransactionLock,
  addSecondsToNow,
  type QueryRunner,
} from '../db/database.ts';
import { IS_PUSH_ENABLED } from '../notices/preference-store.ts';
import { notices } from '../notices/tables.ts';
import { HAS_ACTIVE_SESSION } from './device-store.ts';
import type { PushMessage } from './models.ts';
import { devices, pushes } from './tables.ts';

const MIN_ALERT_INTERVAL_SECONDS = 30;

interface DevicePush {
  sequence: number;
  apnsToken: string | null;
  message: PushMessage;
}

/**
 * Resolves false if the notice already has a push. The lock makes one user's
 * pushes commit in sequence order, so a reader that has seen a sequence has
 * seen all lower ones, and concurrent pushes cannot both alert.
 */
export async function appendPush(
  transaction: QueryRunner,
  userId: string,
  noticeId: string,
): Promise<boolean> {
  await acquireTransactionLock(transaction, `pushes.${userId}`);
  const recentAlerts = transaction
    .select()
    .from(pushes)
    .where(
      and(
        eq(pushes.userId, userId),
        gt(pushes.createdAt, addSecondsToNow(-MIN_ALERT_INTERVAL_SECONDS)),
        not(pushes.isSilent),
      ),
    );
  const { rowCount } = await transaction
    .insert(pushes)
    .values({ userId, noticeId, isSilent: exists(recentAlerts) })
    .onConflictDoNothing();
  return rowCount === 1;
}

export function listPushesAfter(
  db: QueryRunner,
  deviceId: string,
  sequence: number,
): Promise<DevicePush[]> {
  return listDevicePushes(db, deviceId, gt(pushes.sequence, sequence));
}

export async function findPush(
  db: QueryRunner,
  deviceId: string,
  noticeId: string,
): Promise<DevicePush | undefined> {
  const [push] = await listDevicePushes(db, deviceId, eq(notices.id, noticeId));
  return push;
}

/** Checks the session, the preferences and the read state, because delivery can be hours after `appendPush`. */
async function listDevicePushes(
  db: QueryRunner,
  deviceId: string,
  condition: SQL,
): Promise<DevicePush[]> {
  return db
    .select({
      sequence: pushes.sequence,
      apnsToken: devices.apnsToken,
      message: {
        noticeId: notices.id,
        userId: notices.userId,
        caseId: notices.caseId,
        reference: notices.caseReference,
        event: notices.event,
        isSilent: pushes.isSilent,
      },
    })
    .from(devices)
    .innerJoin(sessions, HAS_ACTIVE_SESSION)
    .innerJoin(pushes, eq(pushes.userId, devices.userId))
    .innerJoin(notices, eq(notices.id, pushes.noticeId))
    .where(
      and(
        eq(devices.id, deviceId),
        IS_PUSH_ENABLED,
        isNull(notices.readAt),
        condition,
      ),
    )
    .orderBy(pushes.sequence);
}
