import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { authorizeAs } from '../../dev/headless-sign-in.ts';
import { getCases, postRefresh, postSession } from '../auth/requests.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { app, logLines } = server;
const CONTENT = 'ConfidentialContent';

const getLogText = () => logLines.join('');
const getLogRecords = () => logLines.map(line => JSON.parse(line));

beforeEach(() => {
  logLines.length = 0;
});

it('logs one line per request, with its id, route pattern and user', async () => {
  const officer = await server.signIn('officer');
  const { id: ownerId, teamId } = officer.user;
  const { id } = await server.control.createCase({ teamId, ownerId });

  const response = await officer.get(`/cases/${id}`);

  const requestId = response.headers['x-request-id'];
  expect(
    getLogRecords().filter(record => record.reqId === requestId),
  ).toMatchObject([
    {
      req: { method: 'GET', route: '/cases/:id' },
      statusCode: 200,
      userId: ownerId,
    },
  ]);
});

it('logs no code or token during sign-in and refresh', async () => {
  const authorization = await authorizeAs(server.serverUrl, 'officer');
  const grant = (await postSession(app, authorization)).json();
  await getCases(app, grant);
  await postRefresh(app, grant);

  // Codes, states and tokens all contain at least 43 base64url characters.
  expect(getLogText()).toContain('/auth/callback');
  expect(getLogText()).not.toMatch(/[\w-]{43}/);
});

it('logs no search text or case content', async () => {
  const officer = await server.signIn('officer');
  const { id } = await server.control.createCase({
    teamId: officer.user.teamId,
    ownerId: officer.user.id,
    title: CONTENT,
  });

  await officer.get(`/cases?search=${CONTENT}`);
  await officer.post(`/cases/${id}/notes`, { text: CONTENT });

  expect(getLogText()).toContain('/cases/:id/notes');
  expect(getLogText()).not.toContain(CONTENT);
});

it('logs no content of a malformed request', async () => {
  await app.inject(`/${CONTENT}`);
  await app.inject(`/cases/%zz${CONTENT}`);
  await app.inject({
    method: 'POST',
    url: '/auth/refresh',
    headers: { 'content-type': 'application/json' },
    payload: CONTENT,
  });

  expect(getLogText()).toContain('invalid_request');
  expect(getLogText()).not.toContain(CONTENT);
});

it('logs no search text when the CRM fails', async () => {
  const officer = await server.signIn('officer');
  const userId = officer.user.id;
  await server.control.addFault({ kind: 'dropResponse', userId });

  await officer.get(`/cases?search=${CONTENT}`);

  expect(getLogText()).toContain('upstream_failed');
  expect(getLogText()).not.toContain(CONTENT);
});

it('logs the SQLSTATE of a database error without its parameters', async () => {
  const officer = await server.signIn('officer');
  const parameter = `${CONTENT}\n    at ${CONTENT}`;
  vi.spyOn(app.crm, 'listStageRules').mockImplementationOnce(() =>
    app.db.execute(sql`select ${parameter}::uuid`),
  );

  await officer.get('/stage-rules');

  expect(getLogText()).toContain('22P02');
  expect(getLogText()).not.toContain(CONTENT);
});

it('logs the type and stack frames of an unexpected error without its message', () => {
  app.log.error(new SyntaxError(CONTENT));

  expect(getLogRecords()[0].err).toMatchObject({
    type: 'SyntaxError',
    stack: expect.stringContaining('logging.test.ts'),
  });
  expect(getLogText()).not.toContain(CONTENT);
});

it('does not log a successful health check', async () => {
  await app.inject('/health/ready');

  expect(logLines).toEqual([]);
});
