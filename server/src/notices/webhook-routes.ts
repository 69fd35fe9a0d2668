import { timingSafeEqual } from 'node:crypto';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { hashToken } from '../auth/tokens.ts';
import { HttpError } from '../http/errors.ts';
import { publishNotices } from './publish-notices.ts';
import { receiveCrmEventSchema } from './schemas.ts';

/** The CRM truncates payloads above 256 KB. */
const MAX_WEBHOOK_BODY_BYTES = 512 * 1024;

/** Compares digests, because `timingSafeEqual` requires equal lengths. */
function isSameSecret(first: string, second: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashToken(first)),
    Buffer.from(hashToken(second)),
  );
}

export const webhookRoutes: FastifyPluginAsyncTypebox = async app => {
  app.addHook('onRequest', async request => {
    const secret = request.headers['x-webhook-secret'];
    if (
      typeof secret !== 'string' ||
      !isSameSecret(secret, app.config.crmWebhookSecret)
    ) {
      await app.enforceAddressLimit(request);
      throw new HttpError(
        'unauthorized',
        'headers/x-webhook-secret is missing or incorrect',
      );
    }
  });

  app.post(
    '/crm/events',
    { schema: receiveCrmEventSchema, bodyLimit: MAX_WEBHOOK_BODY_BYTES },
    async (request, reply) => {
      await publishNotices(app.db, app.crm.parseEvent(request.body));
      return reply.code(204).send(null);
    },
  );
};
