import { sql } from 'drizzle-orm';
import type { QueryRunner } from '../../src/db/database.ts';
import { buildNotices } from '../../src/notices/build-notices.ts';
import { convertEntryToEvent } from '../../src/notices/entry-event.ts';
import { notices, type NewNotice } from '../../src/notices/tables.ts';
import { DETAILED_CASE_COUNT } from './index.ts';
import type { SeedCase, SeedData, SeedUser } from './types.ts';

const NOTICE_COUNT_PER_EVENT = 2;
const UNREAD_COUNT = 2;

type SeedNotice = NewNotice & { createdAt: Date };

/** Returns the notices that the case's timeline would have produced. */
function buildCaseNotices(seedCase: SeedCase, users: SeedUser[]): SeedNotice[] {
  let ownerId: string | null = null;
  return seedCase.timeline.flatMap(entry => {
    const previousOwnerId = ownerId;
    if (entry.kind === 'assign') {
      ownerId =
        users.find(user => user.displayName === entry.newValue)?.id ?? null;
    }
    const actorName =
      users.find(user => user.id === entry.actorId)?.displayName ?? '';
    const event = convertEntryToEvent(
      { ...entry, caseId: seedCase.id, actorName, previousOwnerId, ownerId },
      seedCase,
    );
    const createdAt = new Date(entry.createdAt);
    return buildNotices([event]).map(notice => ({ ...notice, createdAt }));
  });
}

function selectRecentNotices(userNotices: SeedNotice[]): SeedNotice[] {
  const countsByEvent = new Map<string, number>();
  return userNotices
    .toSorted(
      (first, second) => Number(second.createdAt) - Number(first.createdAt),
    )
    .filter(({ event }) => {
      const count = (countsByEvent.get(event) ?? 0) + 1;
      countsByEvent.set(event, count);
      return count <= NOTICE_COUNT_PER_EVENT;
    })
    .map((notice, index) => ({
      ...notice,
      readAt: index < UNREAD_COUNT ? null : notice.createdAt,
    }));
}

/** Sends no push. Repeating it keeps the read state, and moves the times with the seed's relative dates. */
export async function insertSeedNotices(
  db: QueryRunner,
  { cases, users }: SeedData,
): Promise<void> {
  const allNotices = cases
    .slice(0, DETAILED_CASE_COUNT)
    .flatMap(seedCase => buildCaseNotices(seedCase, users));
  const recentNotices = users.flatMap(user =>
    selectRecentNotices(allNotices.filter(({ userId }) => userId === user.id)),
  );
  if (recentNotices.length > 0) {
    await db
      .insert(notices)
      .values(recentNotices)
      .onConflictDoUpdate({
        target: [notices.userId, notices.event, notices.sourceId],
        set: { createdAt: sql`excluded.created_at` },
      });
  }
}
