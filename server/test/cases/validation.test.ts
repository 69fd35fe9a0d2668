import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createCaseFixtures } from './fixtures.ts';

const server = await startTestServer();
const { signInWithCase } = createCaseFixtures(server);

function createFieldError(field) {
  return {
    statusCode: 400,
    code: 'invalid_request',
    message: expect.stringContaining(field),
  };
}

describe('malformed input', () => {
  it.each([
    ['scope', '/cases?scope=everyone'],
    ['stage', '/cases?stage=Archive'],
    ['status', '/cases?status=open'],
    ['ownerId', '/cases?ownerId=1 or true'],
    ['overdue', '/cases?overdue=maybe'],
    ['dueFrom', '/cases?dueFrom=tomorrow'],
    ['dueTo', '/cases?dueTo=2016-12-31T23:59:60Z'],
    ['closedFrom', '/cases?closedFrom=0001-01-01T00:00:00Z'],
    ['sort', '/cases?sort=title'],
    ['search', '/cases?search=%00'],
    ['cursor', '/cases?cursor=unknown'],
    ['cursor', '/caseload?cursor=unknown'],
    ['params/id', '/cases/42'],
    ['params/id', '/cases/42/documents'],
    ['params/id', '/documents/42/content'],
  ])('names %s in GET %s', async (field, url) => {
    const client = await server.signIn('officer');

    const response = await client.get(url);

    expect(response.json()).toEqual(createFieldError(field));
  });

  it.each([
    ['text', 'missing', 'notes', {}],
    ['text', 'null', 'notes', { text: null }],
    ['text', 'empty', 'notes', { text: '' }],
    ['text', 'blank', 'notes', { text: ' \n\t\u00a0' }],
    ['text', 'too long', 'notes', { text: 'x'.repeat(2001) }],
    ['text', 'a lone surrogate', 'notes', { text: '\ud83c' }],
    ['capturedAt', 'not a date', 'notes', { text: 'x', capturedAt: '09:00' }],
    [
      'capturedAt',
      'a leap second',
      'notes',
      { text: 'x', capturedAt: '2016-12-31T23:59:60Z' },
    ],
    ['stage', 'unknown', 'stage', { stage: 'Archive' }],
    [
      'comment',
      'too long',
      'stage',
      { stage: 'Review', comment: 'x'.repeat(2001) },
    ],
    [
      'baseRowVersion',
      'missing',
      'stage',
      { stage: 'Review', baseRowVersion: undefined },
    ],
    [
      'baseRowVersion',
      'a wildcard',
      'stage',
      { stage: 'Review', baseRowVersion: '*' },
    ],
    [
      'baseRowVersion',
      'two lines',
      'status',
      { status: 'OnHold', baseRowVersion: 'W/"1"\r\nA: b' },
    ],
    ['status', 'unknown', 'status', { status: 'Paused' }],
    ['ownerId', 'null', 'assign', { ownerId: null }],
  ])(
    'names %s when it is %s, and changes nothing',
    async (field, _description, path, body) => {
      const { client, ownCase } = await signInWithCase('coordinator');

      const response = await client.post(`/cases/${ownCase.id}/${path}`, {
        baseRowVersion: ownCase.rowVersion,
        ...body,
      });

      expect(response.json()).toEqual(createFieldError(field));
      expect(await server.control.getCase(ownCase.id)).toEqual(ownCase);
    },
  );

  it.each([{}, { 'idempotency-key': 'first' }])(
    'names idempotency-key for the headers %j',
    async headers => {
      const { client, ownCase } = await signInWithCase('officer');

      const response = await server.app.inject({
        method: 'POST',
        url: `/cases/${ownCase.id}/notes`,
        headers: { authorization: `Bearer ${client.accessToken}`, ...headers },
        payload: { text: 'On site' },
      });

      expect(response.json()).toEqual(createFieldError('idempotency-key'));
    },
  );
});
