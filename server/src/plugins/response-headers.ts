import fastifyHelmet from '@fastify/helmet';
import type { FastifyReply } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

/**
 * Epoch milliseconds. The app derives its clock offset from this header, and
 * attributes a response without it to a captive portal or a proxy.
 */
export const SERVER_TIME_HEADER = 'x-server-time';

export function setStandardHeaders(reply: FastifyReply): void {
  reply
    .header(SERVER_TIME_HEADER, String(Date.now()))
    .header('x-request-id', reply.request.id)
    .header('cache-control', 'no-store');
}

export const responseHeadersPlugin = fastifyPlugin(async app => {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] },
    },
  });

  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    setStandardHeaders(reply);
    if (isClosing) {
      // A connection that becomes idle after shutdown began would delay it by the keep-alive timeout.
      reply.header('connection', 'close');
    }
    done();
  });
});
