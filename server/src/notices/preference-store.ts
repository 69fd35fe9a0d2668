import { eq, sql } from 'drizzle-orm';
import type { QueryRunner } from '../db/database.ts';
import type { EventToggles } from './models.ts';
import { notices, notificationPrefs } from './tables.ts';

const DEFAULT_TOGGLES: EventToggles = {
  assigned: true,
  stageChanged: true,
  statusChanged: true,
  documentAdded: true,
  noteAdded: true,
};

/** A condition on `notices`: the recipient has not disabled the push for its event. */
export const IS_PUSH_ENABLED = sql`not exists (
  select from ${notificationPrefs}
  where ${notificationPrefs.userId} = ${notices.userId}
    and ${notificationPrefs.events} ->> ${notices.event} = 'false'
)`;

export async function getEventToggles(
  db: QueryRunner,
  userId: string,
): Promise<EventToggles> {
  const [row] = await db
    .select()
    .from(notificationPrefs)
    .where(eq(notificationPrefs.userId, userId));
  return { ...DEFAULT_TOGGLES, ...row?.events };
}

export async function setEventToggles(
  db: QueryRunner,
  userId: string,
  events: EventToggles,
): Promise<void> {
  await db
    .insert(notificationPrefs)
    .values({ userId, events })
    .onConflictDoUpdate({ target: notificationPrefs.userId, set: { events } });
}
