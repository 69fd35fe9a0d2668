import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { scheduleCleanup } from '../background-tasks.ts';
import {
  countUnreadNotices,
  deleteExpiredNotices,
  listNotices,
  markNoticesRead,
} from './notice-store.ts';
import { getEventToggles, setEventToggles } from './preference-store.ts';
import {
  getNotificationPrefsSchema,
  listNoticesSchema,
  markNoticesReadSchema,
  putNotificationPrefsSchema,
} from './schemas.ts';

export const noticeRoutes: FastifyPluginAsyncTypebox = async app => {
  const { db } = app;

  scheduleCleanup(app, 'deleteExpiredNotices', () => deleteExpiredNotices(db));

  app.get(
    '/notices',
    { schema: listNoticesSchema },
    async ({ caller, query }) => ({
      ...(await listNotices(db, caller.profile.id, query.cursor)),
      unreadCount: await countUnreadNotices(db, caller.profile.id),
    }),
  );

  app.post(
    '/notices/read',
    { schema: markNoticesReadSchema },
    async ({ caller, body }) => {
      await markNoticesRead(db, caller.profile.id, body);
      return { unreadCount: await countUnreadNotices(db, caller.profile.id) };
    },
  );

  app.get(
    '/notification-prefs',
    { schema: getNotificationPrefsSchema },
    async ({ caller }) => ({
      userId: caller.profile.id,
      events: await getEventToggles(db, caller.profile.id),
    }),
  );

  app.put(
    '/notification-prefs',
    { schema: putNotificationPrefsSchema },
    async ({ caller, body }) => {
      await setEventToggles(db, caller.profile.id, body.events);
      return { userId: caller.profile.id, events: body.events };
    },
  );
};
