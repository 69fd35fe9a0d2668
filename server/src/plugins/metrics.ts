import Fastify, { type FastifyInstance } from 'fastify';
import fastifyMetrics from 'fastify-metrics';
import fastifyPlugin from 'fastify-plugin';

export const metricsPlugin = fastifyPlugin(async app => {
  await app.register(fastifyMetrics.default, {
    endpoint: null,
    // The registry is global, and a process may build several apps.
    clearRegisterOnInit: true,
    // Summaries cannot be aggregated across instances.
    routeMetrics: { enabled: { histogram: true, summary: false } },
  });
});

/** Returns a separate app for `GET /metrics`, which keeps the metrics off the public port. */
export function buildMetricsApp(app: FastifyInstance): FastifyInstance {
  const registry = app.metrics.client.register;
  return Fastify().get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
