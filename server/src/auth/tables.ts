import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { UserProfile } from './models.ts';

const expiresAt = timestamp('expires_at', { withTimezone: true }).notNull();

const providerTokenColumns = {
  encryptedAccessToken: text('encrypted_access_token').notNull(),
  encryptedRefreshToken: text('encrypted_refresh_token').notNull(),
  providerTokenExpiresAt: timestamp('provider_token_expires_at', {
    withTimezone: true,
  }).notNull(),
};

/** A sign-in between `/auth/authorize` and `/auth/callback`. */
export const signInAttempts = pgTable('sign_in_attempts', {
  providerStateHash: text('provider_state_hash').primaryKey(),
  providerCodeVerifier: text('provider_code_verifier').notNull(),
  providerNonce: text('provider_nonce').notNull(),
  appRedirectUri: text('app_redirect_uri').notNull(),
  appState: text('app_state').notNull(),
  appCodeChallenge: text('app_code_challenge').notNull(),
  expiresAt,
});

/** A sign-in between `/auth/callback` and `POST /auth/session`. */
export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text('code_hash').primaryKey(),
  codeChallenge: text('code_challenge').notNull(),
  ...providerTokenColumns,
  expiresAt,
});

export const sessions = pgTable('sessions', {
  id: uuid('id').primaryKey().defaultRandom(),
  userId: text('user_id').notNull(),
  profile: jsonb('profile').$type<UserProfile>().notNull(),
  ...providerTokenColumns,
  /** In the future while one request renews the provider's tokens. */
  renewalLeaseExpiresAt: timestamp('renewal_lease_expires_at', {
    withTimezone: true,
  }),
  expiresAt,
});

/** One row per token pair issued to the app. */
export const sessionTokens = pgTable(
  'session_tokens',
  {
    accessTokenHash: text('access_token_hash').primaryKey(),
    refreshTokenHash: text('refresh_token_hash').notNull().unique(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** 0 at sign-in; otherwise the predecessor's generation plus 1. */
    generation: integer('generation').notNull(),
    accessTokenExpiresAt: timestamp('access_token_expires_at', {
      withTimezone: true,
    }).notNull(),
  },
  table => [index('session_tokens_session_id_index').on(table.sessionId)],
);
