import {
  bigint,
  boolean,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { sessions } from '../auth/tables.ts';
import { notices } from '../notices/tables.ts';
import type { DeviceRegistration } from './models.ts';

/** A row pairs one token with one session. Changing either replaces the row, which ends deliveries to the old `id`. */
export const devices = pgTable(
  'devices',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sessionId: uuid('session_id')
      .notNull()
      .unique()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: text('user_id').notNull(),
    platform: text('platform')
      .$type<DeviceRegistration['platform']>()
      .notNull(),
    tokenHash: text('token_hash').notNull().unique(),
    /** Null on Android, whose token is a credential and is stored only as a hash. */
    apnsToken: text('apns_token'),
    /** The user's latest `pushes.sequence` at registration. The device gets only later pushes. */
    initialSequence: bigint('initial_sequence', { mode: 'number' }).notNull(),
    updatedAt: timestamp('updated_at', { withTimezone: true })
      .notNull()
      .defaultNow(),
  },
  table => [index('devices_user_id_index').on(table.userId)],
);

/** The log from which streams resume. One user's rows commit in `sequence` order. */
export const pushes = pgTable(
  'pushes',
  {
    sequence: bigint('sequence', { mode: 'number' })
      .primaryKey()
      .generatedAlwaysAsIdentity(),
    noticeId: uuid('notice_id')
      .notNull()
      .unique()
      .references(() => notices.id, { onDelete: 'cascade' }),
    userId: text('user_id').notNull(),
    isSilent: boolean('is_silent').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true })
      .notNull()
      .defaultNow(),
  },
  table => [
    index('pushes_user_id_sequence_index').on(table.userId, table.sequence),
    index('pushes_user_id_created_at_index').on(table.userId, table.createdAt),
  ],
);
