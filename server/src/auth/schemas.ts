import Type from 'typebox';
import { ERROR_RESPONSES } from '../http/errors.ts';
import { createRef, createText } from '../http/schemas.ts';
import { SessionGrant } from './models.ts';

const Secret = createText({ minLength: 1, maxLength: 512 });

export const createSessionSchema = {
  operationId: 'createSession',
  summary: 'Exchanges a one-time code for a session',
  security: [],
  body: Type.Object({ code: Secret, codeVerifier: Secret }),
  response: { 200: createRef(SessionGrant), ...ERROR_RESPONSES },
};

export const refreshSessionSchema = {
  operationId: 'refreshSession',
  summary: 'Rotates the tokens and reads the role again',
  security: [],
  body: Type.Object({ refreshToken: Secret }),
  response: { 200: createRef(SessionGrant), ...ERROR_RESPONSES },
};

export const deleteSessionSchema = {
  operationId: 'deleteSession',
  summary: 'Revokes the session and its device registration',
  description: 'Accepts an expired access token.',
  response: { 204: Type.Null(), ...ERROR_RESPONSES },
};
