import { envSchema } from 'env-schema';
import Type, { type Static } from 'typebox';

const DevEnvironment = Type.Object({
  PORT: Type.Integer({ minimum: 1, maximum: 65_533, default: 4000 }),
  PREVIEW_PORT: Type.Integer({ minimum: 1, maximum: 65_535, default: 5173 }),
  DATABASE_URL: Type.String({
    pattern: '^postgres(ql)?://',
    default: 'postgres://postgres:postgres@localhost:5432/placard_dev',
  }),
  SEED_CASE_COUNT: Type.Integer({ minimum: 0, default: 150 }),
});
type DevEnvironment = Static<typeof DevEnvironment>;

export function readDevEnvironment(): DevEnvironment {
  return envSchema<DevEnvironment>({ schema: DevEnvironment });
}
