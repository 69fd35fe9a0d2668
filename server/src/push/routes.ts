import { fastifySSE } from '@fastify/sse';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { HttpError } from '../http/errors.ts';
import { setStandardHeaders } from '../plugins/response-headers.ts';
import { findAndroidDevice, registerDevice } from './device-store.ts';
import { openPushStreamSchema, registerDeviceSchema } from './schemas.ts';
import { HEARTBEAT_INTERVAL_MS } from './stream-registry.ts';

export const deviceRoutes: FastifyPluginAsyncTypebox = async app => {
  app.put(
    '/devices',
    { schema: registerDeviceSchema },
    async ({ caller, body }, reply) => {
      await registerDevice(app.db, caller.sessionId, body);
      return reply.code(204).send(null);
    },
  );
};

/** Authenticates by push token, because Android's service runs without the app's access token. */
export const streamRoutes: FastifyPluginAsyncTypebox = async app => {
  await app.register(fastifySSE, { heartbeatInterval: HEARTBEAT_INTERVAL_MS });

  app.get(
    '/push/stream',
    {
      schema: openPushStreamSchema,
      sse: 'manual',
      compress: false,
      exposeHeadRoute: false,
    },
    async (request, reply) => {
      const pushToken = request.headers['x-push-token'];
      const device =
        typeof pushToken === 'string' &&
        (await findAndroidDevice(app.db, pushToken));
      if (!device) {
        await app.enforceAddressLimit(request);
        throw new HttpError(
          'unauthorized',
          'headers/x-push-token is missing, or its session has ended',
        );
      }
      setStandardHeaders(reply);
      // A socket that outlived its stream would delay shutdown.
      reply.header('connection', 'close');
      await app.pushStreams.openStream(device, reply);
    },
  );
};
