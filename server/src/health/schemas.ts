import Type from 'typebox';
import { ERROR_RESPONSES } from '../http/errors.ts';
import { createStringEnum } from '../http/schemas.ts';

const HEALTH_RESPONSES = {
  200: Type.Object({ status: createStringEnum(['ok']) }),
  ...ERROR_RESPONSES,
};

export const getLivenessSchema = {
  operationId: 'getLiveness',
  summary: 'Succeeds while the process serves requests',
  security: [],
  response: HEALTH_RESPONSES,
};

export const getReadinessSchema = {
  operationId: 'getReadiness',
  summary: 'Succeeds while the database is reachable',
  security: [],
  response: HEALTH_RESPONSES,
};
