import underPressure from '@fastify/under-pressure';
import fastifyPlugin from 'fastify-plugin';
import { HttpError } from '../http/errors.ts';

export const loadSheddingPlugin = fastifyPlugin(async app => {
  await app.register(underPressure, {
    maxEventLoopDelay: app.config.maxEventLoopDelayMs,
    pressureHandler: () => {
      throw new HttpError('unavailable', 'The server is overloaded', {
        retryAfterSeconds: 5,
      });
    },
  });
});
