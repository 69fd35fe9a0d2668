import fastifyRateLimit, {
  type CreateRateLimitOptions,
} from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { HttpError } from '../http/errors.ts';

/** Counts the request, and rejects with `rate_limited` above the limit. */
type RateLimiter = (request: FastifyRequest) => Promise<void>;

declare module 'fastify' {
  interface FastifyInstance {
    enforceAddressLimit: RateLimiter;
    /** Requires `request.caller`. */
    enforceUserLimit: RateLimiter;
  }
}

export const rateLimitPlugin = fastifyPlugin(async app => {
  await app.register(fastifyRateLimit, { global: false, timeWindow: 60_000 });

  app.decorate(
    'enforceAddressLimit',
    createRateLimiter(app, { max: app.config.addressRequestsPerMinute }),
  );
  app.decorate(
    'enforceUserLimit',
    createRateLimiter(app, {
      max: app.config.userRequestsPerMinute,
      keyGenerator: request => request.caller.profile.id,
    }),
  );
});

function createRateLimiter(
  app: FastifyInstance,
  options: CreateRateLimitOptions,
): RateLimiter {
  const countRequest = app.createRateLimit(options);
  return async request => {
    const limit = await countRequest(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new HttpError(
        'rate_limited',
        `The limit of ${limit.max} requests per minute is exceeded`,
        { retryAfterSeconds: limit.ttlInSeconds },
      );
    }
  };
}
