import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { HttpError } from '../../src/http/errors.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const officer = await server.signIn('officer');
const NOTES_URL = `/cases/${randomUUID()}/notes`;

function postRawBody(contentType, body) {
  return officer.post(NOTES_URL, body, {
    headers: { 'content-type': contentType },
  });
}

function getWithError(error) {
  vi.spyOn(server.app.crm, 'listStageRules').mockRejectedValueOnce(error);
  return officer.get('/stage-rules');
}

describe('errors of the framework', () => {
  it.each([
    ['an unknown path', 404, 'not_found', () => officer.get('/unknown')],
    ['an unknown method', 404, 'not_found', () => officer.delete('/cases')],
    [
      'a malformed URL',
      400,
      'invalid_request',
      () => officer.get('/cases/%zz'),
    ],
    [
      'a long path parameter',
      400,
      'invalid_request',
      () => officer.get(`/cases/${'a'.repeat(500)}`),
    ],
    [
      'malformed JSON',
      400,
      'invalid_request',
      () => postRawBody('application/json', '{"text":'),
    ],
    [
      'an empty body',
      400,
      'invalid_request',
      () => postRawBody('application/json', ''),
    ],
    [
      'a body over 64 kB',
      413,
      'payload_too_large',
      () => officer.post(NOTES_URL, { text: 'a'.repeat(70_000) }),
    ],
    [
      'a text body',
      415,
      'unsupported_media_type',
      () => postRawBody('text/plain', 'text'),
    ],
  ])('answers %s with %i %s', async (_title, statusCode, code, sendRequest) => {
    const response = await sendRequest();

    expect(response.statusCode).toBe(statusCode);
    expect(response.headers).toHaveProperty('x-server-time');
    expect(response.json()).toEqual({
      statusCode,
      code,
      message: expect.any(String),
    });
  });

  it('answers a request that the HTTP parser rejects in the same format', async () => {
    const response = await fetch(
      `${server.serverUrl}/cases?search=${'a'.repeat(20_000)}`,
    );

    expect(response.headers.has('x-server-time')).toBe(true);
    expect(await response.json()).toMatchObject({
      statusCode: 400,
      code: 'invalid_request',
    });
  });
});

describe('validation', () => {
  it.each([[undefined], [null], [42], [true], [['text']]])(
    'rejects text=%j in a JSON body and names the field',
    async text => {
      const response = await officer.post(NOTES_URL, { text });

      expect(response.statusCode).toBe(400);
      expect(response.json().message).toContain('text');
    },
  );

  it('names an invalid query parameter', async () => {
    const response = await officer.get('/cases?stage=Unknown');

    expect(response.json().message).toContain('querystring/stage');
  });

  it('coerces query parameters to their declared types', async () => {
    const response = await officer.get('/cases?overdue=true&stage=Intake');

    expect(response.statusCode).toBe(200);
  });
});

describe('errors of a route', () => {
  it('includes missingCategories in the body', async () => {
    const response = await getWithError(
      new HttpError('required_documents_missing', 'Documents are missing', {
        missingCategories: ['Trade licence'],
      }),
    );

    expect(response.json().missingCategories).toEqual(['Trade licence']);
  });

  it('sends retryAfterSeconds as Retry-After', async () => {
    const response = await getWithError(
      new HttpError('rate_limited', 'Throttled', { retryAfterSeconds: 7 }),
    );

    expect(response.headers['retry-after']).toBe('7');
  });

  it('hides the message of an unexpected error', async () => {
    const response = await getWithError(new Error('internal detail'));

    expect(response.json()).toEqual({
      statusCode: 500,
      code: 'internal_error',
      message: 'Internal server error',
    });
  });
});
