import { and, eq, gt, ne, or, sql, type Column, type SQL } from 'drizzle-orm';
import { sessions } from '../auth/tables.ts';
import { hashToken } from '../auth/tokens.ts';
import {
  acquireTransactionLock,
  NOW,
  runTransaction,
  type Database,
  type QueryRunner,
} from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import type { DeviceRegistration } from './models.ts';
import { devices, pushes } from './tables.ts';

/** A device whose session has neither ended nor expired. */
export interface ActiveDevice {
  id: string;
  platform: DeviceRegistration['platform'];
  initialSequence: number;
  /** The sequence of the user's latest push, or 0. */
  latestSequence: number;
}

/** Joins `devices` to `sessions`. An expired session keeps its row until the next clean-up. */
export const HAS_ACTIVE_SESSION = and(
  eq(sessions.id, devices.sessionId),
  gt(sessions.expiresAt, NOW),
);

/** Replaces the session's previous device, and the token's previous session. */
export function registerDevice(
  db: Database,
  sessionId: string,
  { pushToken, platform }: DeviceRegistration,
): Promise<void> {
  const tokenHash = hashPushToken(pushToken);
  const apnsToken = platform === 'ios' ? pushToken : null;
  return runTransaction(db, async transaction => {
    // ON CONFLICT covers only one of the table's two unique keys.
    await acquireTransactionLock(transaction, 'devices');
    const userId = await lockSession(transaction, sessionId);
    await transaction
      .delete(devices)
      .where(
        or(
          and(
            eq(devices.tokenHash, tokenHash),
            ne(devices.sessionId, sessionId),
          ),
          and(
            eq(devices.sessionId, sessionId),
            ne(devices.tokenHash, tokenHash),
          ),
        ),
      );
    await transaction
      .insert(devices)
      .values({
        sessionId,
        userId,
        platform,
        tokenHash,
        apnsToken,
        initialSequence: selectLatestSequence(userId),
      })
      .onConflictDoUpdate({
        target: devices.sessionId,
        set: { platform, apnsToken, updatedAt: NOW },
      });
  });
}

export async function deleteDevice(
  db: QueryRunner,
  deviceId: string,
): Promise<void> {
  await db.delete(devices).where(eq(devices.id, deviceId));
}

/** An APNs token is not a secret, so it matches no device. */
export async function findAndroidDevice(
  db: QueryRunner,
  pushToken: string,
): Promise<ActiveDevice | undefined> {
  const matches = await listActiveDevices(
    db,
    eq(devices.tokenHash, hashPushToken(pushToken)),
  );
  return matches.find(device => device.platform === 'android');
}

export function listUserDevices(
  db: QueryRunner,
  userId: string,
): Promise<ActiveDevice[]> {
  return listActiveDevices(db, eq(devices.userId, userId));
}

export function listDevicesById(
  db: QueryRunner,
  deviceIds: string[],
): Promise<ActiveDevice[]> {
  // `inArray` would bind one parameter per id.
  return listActiveDevices(
    db,
    sql`${devices.id} = any(${sql.param(deviceIds)})`,
  );
}

async function listActiveDevices(
  db: QueryRunner,
  condition: SQL,
): Promise<ActiveDevice[]> {
  return db
    .select({
      id: devices.id,
      platform: devices.platform,
      initialSequence: devices.initialSequence,
      latestSequence: selectLatestSequence(devices.userId),
    })
    .from(devices)
    .innerJoin(sessions, HAS_ACTIVE_SESSION)
    .where(condition);
}

/** Resolves the session's user id, and blocks a concurrent sign-out until the transaction ends. */
async function lockSession(
  transaction: QueryRunner,
  sessionId: string,
): Promise<string> {
  const [session] = await transaction
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  if (!session) {
    throw new HttpError('unauthorized', 'The session has ended');
  }
  return session.userId;
}

function selectLatestSequence(userId: string | Column): SQL<number> {
  return sql`(
    select coalesce(max(${pushes.sequence}), 0) from ${pushes}
    where ${pushes.userId} = ${userId}
  )`.mapWith(Number);
}

function hashPushToken(pushToken: string): string {
  return hashToken(pushToken.toLowerCase());
}
