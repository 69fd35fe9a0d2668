import {
  and,
  desc,
  eq,
  inArray,
  isNull,
  lt,
  lte,
  or,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { addSecondsToNow, NOW, type QueryRunner } from '../db/database.ts';
import type { Notice } from './models.ts';
import { notices } from './tables.ts';

const PAGE_SIZE = 50;
const RETENTION_SECONDS = 90 * 24 * 60 * 60;

const SORT_KEY = sql`(${notices.createdAt}, ${notices.id})`;

/** `cursor` is the id of the previous page's last notice. */
export async function listNotices(
  db: QueryRunner,
  userId: string,
  cursor?: string,
): Promise<{ items: Notice[]; nextCursor: string | null }> {
  const rows = await db
    .select()
    .from(notices)
    .where(
      and(
        eq(notices.userId, userId),
        cursor ? lt(SORT_KEY, selectSortKey(db, userId, cursor)) : undefined,
      ),
    )
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE).map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  }));
  const lastId = items.at(-1)?.id ?? null;
  return { items, nextCursor: rows.length > PAGE_SIZE ? lastId : null };
}

export async function countUnreadNotices(
  db: QueryRunner,
  userId: string,
): Promise<number> {
  return db.$count(
    notices,
    and(eq(notices.userId, userId), isNull(notices.readAt)),
  );
}

/** Without `ids` and `throughId`, marks all the user's notices. */
export async function markNoticesRead(
  db: QueryRunner,
  userId: string,
  { ids, throughId }: { ids?: string[]; throughId?: string },
): Promise<void> {
  const isSelected = or(
    ids && inArray(notices.id, ids),
    throughId ? lte(SORT_KEY, selectSortKey(db, userId, throughId)) : undefined,
  );
  await db
    .update(notices)
    .set({ readAt: NOW })
    .where(and(eq(notices.userId, userId), isNull(notices.readAt), isSelected));
}

export async function deleteExpiredNotices(db: QueryRunner): Promise<void> {
  await db
    .delete(notices)
    .where(lt(notices.createdAt, addSecondsToNow(-RETENTION_SECONDS)));
}

/** A subquery, because a JavaScript `Date` would truncate the microseconds of `createdAt`. */
function selectSortKey(
  db: QueryRunner,
  userId: string,
  noticeId: string,
): SQLWrapper {
  return db
    .select({ createdAt: notices.createdAt, id: notices.id })
    .from(notices)
    .where(and(eq(notices.userId, userId), eq(notices.id, noticeId)));
}
