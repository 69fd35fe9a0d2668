import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { HttpError } from '../http/errors.ts';
import {
  createSessionSchema,
  deleteSessionSchema,
  refreshSessionSchema,
} from './schemas.ts';
import { refreshSession, startSession } from './session-service.ts';
import { getBearerToken } from './tokens.ts';

export const sessionRoutes: FastifyPluginAsyncTypebox = async app => {
  app.post('/auth/session', { schema: createSessionSchema }, ({ body }) =>
    startSession(app, body.code, body.codeVerifier),
  );

  app.post('/auth/refresh', { schema: refreshSessionSchema }, ({ body }) =>
    refreshSession(app, body.refreshToken),
  );

  app.delete(
    '/auth/session',
    { schema: deleteSessionSchema, config: { allowsOutdatedApp: true } },
    async (request, reply) => {
      const accessToken = getBearerToken(request);
      if (!accessToken) {
        throw new HttpError('unauthorized', 'The access token is missing');
      }
      await app.sessionStore.deleteSessionByAccessToken(accessToken);
      return reply.code(204).send(null);
    },
  );
};
