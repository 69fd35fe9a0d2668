import Type from 'typebox';
import { ERROR_RESPONSES } from '../http/errors.ts';
import { createNullableString } from '../http/schemas.ts';

export const getAppReleaseSchema = {
  operationId: 'getAppRelease',
  summary: 'Returns the minimum app version and the address of the update',
  security: [],
  response: {
    200: Type.Object({
      minimumVersion: Type.String(),
      updateUrl: createNullableString(),
    }),
    ...ERROR_RESPONSES,
  },
};
