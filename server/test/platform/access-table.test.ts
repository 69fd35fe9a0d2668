import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { PHONE_REDIRECT_URI } from '../../dev/headless-sign-in.ts';
import { createUploadForm } from '../documents/fixtures.ts';
import { ALL_ENABLED } from '../notices/fixtures.ts';
import { generatePushToken } from '../push/fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { listOperations } from './openapi-operations.ts';

/** The statuses for a case at Intake, in the order of `CALLERS`. */
// prettier-ignore
const EXPECTED_STATUSES = {
  //                              owner  officer  coord.  manager  other team  no token
  'GET /health/live':            [200,   200,     200,    200,     200,        200],
  'GET /health/ready':           [200,   200,     200,    200,     200,        200],
  'GET /app-release':            [200,   200,     200,    200,     200,        200],
  'GET /auth/authorize':         [302,   302,     302,    302,     302,        302],
  'POST /auth/refresh':          [200,   200,     200,    200,     200,        401],
  'DELETE /auth/session':        [204,   204,     204,    204,     204,        401],
  'GET /caseload':               [200,   200,     200,    200,     200,        401],
  'GET /cases':                  [200,   200,     200,    200,     200,        401],
  'GET /cases?scope=team':       [403,   403,     200,    200,     200,        401],
  'GET /cases?scope=unassigned': [403,   403,     200,    200,     200,        401],
  'GET /cases/{id}':             [200,   404,     200,    200,     404,        401],
  'GET /stage-rules':            [200,   200,     200,    200,     200,        401],
  'POST /cases/{id}/notes':      [200,   404,     200,    200,     404,        401],
  'POST /cases/{id}/stage':      [200,   404,     200,    403,     404,        401],
  'POST /cases/{id}/status':     [200,   404,     200,    403,     404,        401],
  'POST /cases/{id}/assign':     [403,   404,     200,    200,     404,        401],
  'GET /cases/{id}/documents':   [200,   404,     200,    200,     404,        401],
  'POST /cases/{id}/documents':  [200,   404,     200,    200,     404,        401],
  'GET /documents/{id}/content': [200,   404,     200,    200,     404,        401],
  'GET /team':                   [403,   403,     200,    200,     200,        401],
  'GET /dashboard':              [403,   403,     403,    200,     200,        401],
  'GET /notices':                [200,   200,     200,    200,     200,        401],
  'POST /notices/read':          [200,   200,     200,    200,     200,        401],
  'GET /notification-prefs':     [200,   200,     200,    200,     200,        401],
  'PUT /notification-prefs':     [200,   200,     200,    200,     200,        401],
  'PUT /devices':                [204,   204,     204,    204,     204,        401],
  // These routes have credentials of their own, which no access token replaces.
  'GET /auth/callback':          [400,   400,     400,    400,     400,        400],
  'POST /auth/session':          [401,   401,     401,    401,     401,        401],
  'GET /push/stream':            [401,   401,     401,    401,     401,        401],
  'POST /crm/events':            [401,   401,     401,    401,     401,        401],
};

const server = await startTestServer();
const { createUser, createCase } = server.control;
const owner = await createUser({ role: 'officer' });
const { teamId } = owner;
const colleague = await createUser({ role: 'officer', teamId });

const CALLERS = [
  ['the officer who owns the case', owner],
  ['another officer', colleague],
  ['a coordinator', await createUser({ role: 'coordinator', teamId })],
  ['a manager', await createUser({ role: 'manager', teamId })],
  ["another team's manager", await createUser({ role: 'manager' })],
  ['a caller without a token', null],
];

function getRequestOptions(route, baseRowVersion, refreshToken = 'unknown') {
  return {
    'GET /auth/authorize': {
      query: {
        redirect_uri: PHONE_REDIRECT_URI,
        state: 'state',
        code_challenge: 'c'.repeat(43),
      },
    },
    'POST /auth/session': { payload: { code: 'code', codeVerifier: 'code' } },
    'POST /auth/refresh': { payload: { refreshToken } },
    'POST /cases/{id}/notes': { payload: { text: 'On site' } },
    'POST /cases/{id}/stage': { payload: { stage: 'Review', baseRowVersion } },
    'POST /cases/{id}/status': {
      payload: { status: 'OnHold', baseRowVersion },
    },
    'POST /cases/{id}/assign': {
      payload: { ownerId: colleague.id, baseRowVersion },
    },
    'POST /cases/{id}/documents': { payload: createUploadForm() },
    'POST /notices/read': { payload: {} },
    'PUT /notification-prefs': { payload: { events: ALL_ENABLED } },
    'PUT /devices': {
      payload: { pushToken: generatePushToken(), platform: 'android' },
    },
  }[route];
}

async function sendRequest(route, user) {
  const client = user && (await server.signIn(user));
  const { id, rowVersion, documents } = await createCase({
    teamId,
    ownerId: owner.id,
    documentCategories: ['Trade licence'],
  });
  const [method, path] = route.split(' ');
  return server.app.inject({
    method,
    url: path
      .replace('/cases/{id}', `/cases/${id}`)
      .replace('/documents/{id}', `/documents/${documents[0].id}`),
    headers: {
      'idempotency-key': randomUUID(),
      ...(client && { authorization: `Bearer ${client.accessToken}` }),
    },
    ...getRequestOptions(route, rowVersion, client?.refreshToken),
  });
}

it('has a row for every route of the app', () => {
  const routes = listOperations(server.app.swagger()).map(({ route }) => route);

  expect(routes.filter(route => !(route in EXPECTED_STATUSES))).toEqual([]);
});

describe.each(Object.entries(EXPECTED_STATUSES))('%s', (route, statuses) => {
  it.each(
    CALLERS.map(([title, user], index) => [title, statuses[index], user]),
  )('answers %s with %i', async (_title, expectedStatus, user) => {
    expect((await sendRequest(route, user)).statusCode).toBe(expectedStatus);
  });
});
