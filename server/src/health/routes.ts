import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { sql } from 'drizzle-orm';
import { getLivenessSchema, getReadinessSchema } from './schemas.ts';

const HEALTHY = { status: 'ok' } as const;

/** Load balancers and phones poll these routes, so only their failures are logged. */
export const healthRoutes: FastifyPluginAsyncTypebox = async app => {
  const logLevel = app.config.logLevel === 'silent' ? 'silent' : 'error';

  app.get(
    '/health/live',
    { schema: getLivenessSchema, logLevel },
    () => HEALTHY,
  );

  app.get(
    '/health/ready',
    { schema: getReadinessSchema, logLevel },
    async () => {
      await app.db.execute(sql`select 1`);
      return HEALTHY;
    },
  );
};
