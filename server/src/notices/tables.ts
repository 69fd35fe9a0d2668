import {
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { EventToggles, NoticeEvent } from './models.ts';

export const notices = pgTable(
  'notices',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: text('user_id').notNull(),
    event: text('event').$type<NoticeEvent>().notNull(),
    /** Equal for a write, its replays and its webhooks. */
    sourceId: text('source_id').notNull(),
    caseId: text('case_id').notNull(),
    caseReference: text('case_reference').notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    newValue: text('new_value'),
    createdAt: timestamp('created_at', { withTimezone: true })
      .notNull()
      .defaultNow(),
    readAt: timestamp('read_at', { withTimezone: true }),
  },
  table => [
    unique().on(table.userId, table.event, table.sourceId),
    index('notices_user_id_created_at_index').on(
      table.userId,
      table.createdAt,
      table.id,
    ),
    index('notices_created_at_index').on(table.createdAt),
  ],
);

export type NewNotice = typeof notices.$inferInsert;

/** A user without a row has every event enabled. */
export const notificationPrefs = pgTable('notification_prefs', {
  userId: text('user_id').primaryKey(),
  events: jsonb('events').$type<EventToggles>().notNull(),
});
