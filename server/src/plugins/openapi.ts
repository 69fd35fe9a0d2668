import fastifySwagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';

export const openApiPlugin = fastifyPlugin(async app => {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.0.3',
      info: {
        title: 'Placard API',
        version: '1.0.0',
        description:
          'Every response carries `X-Server-Time` (epoch milliseconds) and `X-Request-Id`. A request whose `X-App-Version` is below the minimum gets 426.',
      },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          pushToken: { type: 'apiKey', in: 'header', name: 'X-Push-Token' },
          webhookSecret: {
            type: 'apiKey',
            in: 'header',
            name: 'X-Webhook-Secret',
          },
        },
      },
      security: [{ accessToken: [] }],
    },
    refResolver: { buildLocalReference: schema => schema.$id as string },
  });
});
