import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PHONE_REDIRECT_URI } from '../../dev/headless-sign-in.ts';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { registerDevice } from '../push/fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createParametersArbitrary,
  createValueArbitrary,
} from './openapi-arbitraries.ts';
import { listOperations } from './openapi-operations.ts';

/** These need a one-time secret, or a body that the document does not describe. */
const ALWAYS_REJECTED_ROUTES = [
  'GET /auth/callback',
  'POST /auth/session',
  'POST /crm/events',
];

const server = await startTestServer();

async function createKnownValues({ user, refreshToken }) {
  const { id, rowVersion, documents } = await server.control.createCase({
    teamId: user.teamId,
    documentCategories: ['Trade licence'],
  });
  return {
    id: [id, documents[0].id],
    ownerId: [user.id],
    baseRowVersion: [rowVersion],
    category: ['Trade licence'],
    redirect_uri: [PHONE_REDIRECT_URI],
    refreshToken: [refreshToken],
  };
}

function convertToText(value) {
  return typeof value === 'string'
    ? value.toWellFormed()
    : (JSON.stringify(value) ?? '');
}

/** Repeats the name of an array, as query strings and forms do. */
function listFields(values) {
  return Object.entries(values ?? {}).flatMap(([name, value]) =>
    [value]
      .flat()
      .map(item => [name, item instanceof Blob ? item : convertToText(item)]),
  );
}

function encodeBody(contentType, value) {
  if (contentType === 'application/json') {
    return new Blob([JSON.stringify(value) ?? ''], { type: contentType });
  }
  const form = new FormData();
  listFields(value).forEach(([name, item]) => form.append(name, item));
  return form;
}

function generateRequest(generate, operation, knownValues) {
  const [path, query, header] = ['path', 'query', 'header'].map(location =>
    generate(createParametersArbitrary, operation, location, knownValues),
  );
  const [[contentType, content] = []] = Object.entries(
    operation.requestBody?.content ?? {},
  );
  const url = new URL(server.serverUrl);
  url.pathname = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(convertToText(path[name])),
  );
  url.search = new URLSearchParams(listFields(query));
  return new Request(url, {
    method: operation.method,
    headers: listFields(header).map(([name, text]) => [name, encodeURI(text)]),
    body:
      content &&
      encodeBody(
        contentType,
        generate(createValueArbitrary, content.schema, knownValues),
      ),
    redirect: 'manual',
  });
}

async function fetchStatus(request, { accessToken, pushToken }) {
  request.headers.set('authorization', `Bearer ${accessToken}`);
  request.headers.set('x-push-token', pushToken);
  request.headers.set('x-webhook-secret', server.app.config.crmWebhookSecret);
  const response = await fetch(request);
  await response.body?.cancel();
  return response.status;
}

it.each(listOperations(openApiDocument))(
  '$route answers no generated input with 5xx',
  { timeout: 120_000 },
  async operation => {
    // A manager may not change a case at Intake, and only a manager reads the dashboard.
    const role = operation.method === 'GET' ? 'manager' : 'coordinator';
    const client = await registerDevice(await server.signIn(role));
    const hasInput = operation.parameters || operation.requestBody;
    const statuses = [];
    let knownValues = await createKnownValues(client);

    await fc.assert(
      fc.asyncProperty(fc.gen(), async generate => {
        const request = generateRequest(generate, operation, knownValues);
        const status = await fetchStatus(request, client);
        statuses.push(status);
        expect(status).toBeLessThan(500);
        if (status === 200 && operation.route.startsWith('POST /cases')) {
          knownValues = await createKnownValues(client);
        }
      }),
      { seed: 500, numRuns: hasInput ? 100 : 1, endOnFailure: true },
    );

    // Guards against generators whose requests all fail validation.
    expect(statuses.every(status => status >= 400)).toBe(
      ALWAYS_REJECTED_ROUTES.includes(operation.route),
    );
  },
);
