import Type from 'typebox';
import { ERROR_RESPONSES } from '../http/errors.ts';
import { createRef, createStringEnum, createText } from '../http/schemas.ts';
import { SessionGrant } from './models.ts';

const Secret = createText({ minLength: 1, maxLength: 512 });

export const authorizeSchema = {
  operationId: 'authorize',
  summary: 'Starts sign-in in the system browser',
  security: [],
  querystring: Type.Object({
    redirect_uri: createText({ maxLength: 512 }),
    state: Secret,
    code_challenge: Type.String({ pattern: '^[A-Za-z0-9_-]{43}$' }),
    code_challenge_method: Type.Optional(createStringEnum(['S256'])),
    response_type: Type.Optional(createStringEnum(['code'])),
    login_hint: Type.Optional(createText({ maxLength: 320 })),
  }),
  response: {
    302: Type.Null({
      description:
        'Redirects to the identity provider, or to `redirect_uri` with an OAuth `error`.',
    }),
    ...ERROR_RESPONSES,
  },
};

export const completeAuthorizationSchema = {
  operationId: 'completeAuthorization',
  summary: "Receives the identity provider's authorization response",
  description: 'An unknown or expired `state` yields an HTML page.',
  security: [],
  querystring: Type.Object({ state: Type.Optional(Type.String()) }),
  response: {
    302: Type.Null({
      description:
        "Redirects to the app's `redirect_uri` with its `state` and a one-time `code` or an OAuth `error`.",
    }),
    ...ERROR_RESPONSES,
  },
};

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
