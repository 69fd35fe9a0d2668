import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getAppReleaseSchema } from './schemas.ts';

export const appReleaseRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/app-release',
    { schema: getAppReleaseSchema, config: { allowsOutdatedApp: true } },
    () => ({
      minimumVersion: app.config.minimumAppVersion,
      updateUrl: app.config.appUpdateUrl,
    }),
  );
};
