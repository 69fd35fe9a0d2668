import { describe, expect, it } from 'vitest';
import { buildEntry } from './fake-crm-harness.ts';
import {
  buildBatchResponse,
  buildCaseRow,
  buildEntryRow,
  buildErrorResponse,
  buildRowsResponse,
  NO_CONTENT,
  startMockCrm,
} from './mock-crm.ts';

async function commitNote(response) {
  const { crm } = await startMockCrm(response);
  return crm.commitChange('token', { entry: buildEntry() });
}

async function listCases(response) {
  const { crm } = await startMockCrm(response);
  return crm.listCases('token', { stages: ['Intake'], sort: 'dueAt' });
}

describe('a committed change set followed by a failing read', () => {
  it.each([
    [403, '0x80048306'],
    [404, '0x80040217'],
  ])('is a commit without a case on %i %s', async (statusCode, code) => {
    const response = buildBatchResponse(
      [NO_CONTENT],
      buildErrorResponse(statusCode, code),
    );

    expect(await commitNote(response)).toEqual({
      outcome: 'committed',
      case: null,
    });
  });

  it.each([
    [403, '0x80040220'],
    [429, '0x80072322'],
    [500, '0x80040216'],
  ])('is a transient failure on %i %s', async (statusCode, code) => {
    const response = buildBatchResponse(
      [NO_CONTENT],
      buildErrorResponse(statusCode, code),
    );

    await expect(commitNote(response)).rejects.toMatchObject({
      code: 'upstream_failed',
    });
  });
});

describe('a failed change set', () => {
  const duplicateError = buildErrorResponse(412, '0x80040237');

  it.each([
    ['at the top level', duplicateError],
    ['nested', [duplicateError]],
  ])('is recognized with its failing part %s', async (_description, part) => {
    expect(await commitNote(buildBatchResponse(part))).toEqual({
      outcome: 'duplicate',
    });
  });
});

describe('a batch response', () => {
  const complete = buildBatchResponse(
    [NO_CONTENT],
    buildRowsResponse(buildCaseRow()),
  );

  it.each([
    ['has no parts', buildBatchResponse()],
    [
      'lacks the change set',
      buildBatchResponse(buildRowsResponse(buildCaseRow())),
    ],
    [
      'has an empty change set',
      buildBatchResponse([], buildRowsResponse(buildCaseRow())),
    ],
    [
      'has too many parts',
      buildBatchResponse([NO_CONTENT, NO_CONTENT], buildRowsResponse()),
    ],
    ['is truncated', { ...complete, body: complete.body.slice(0, -80) }],
    [
      'has a part without a status line',
      { ...complete, body: complete.body.replace('HTTP/1.1 204', '') },
    ],
    [
      'is an HTML page',
      {
        statusCode: 200,
        headers: { 'Content-Type': 'text/html' },
        body: '<h1>Sign in</h1>',
      },
    ],
  ])('acknowledges nothing if it %s', async (_description, response) => {
    await expect(commitNote(response)).rejects.toMatchObject({
      code: 'upstream_failed',
    });
  });

  it('may hold a part of several megabytes', async () => {
    const entryRows = Array(2000).fill(
      buildEntryRow({ plc_text: 'a'.repeat(2000) }),
    );
    const caseRow = buildCaseRow({ plc_case_timelineentries: entryRows });

    const result = await commitNote(
      buildBatchResponse([NO_CONTENT], buildRowsResponse(caseRow)),
    );

    expect(result.case.timeline).toHaveLength(2000);
  });

  it('fails a list whose undated cases could not be read', async () => {
    const response = buildBatchResponse(
      buildRowsResponse(buildCaseRow()),
      buildErrorResponse(500, '0x80040216'),
    );

    await expect(listCases(response)).rejects.toMatchObject({
      code: 'upstream_failed',
    });
  });

  it('passes on the Retry-After of a rate-limited part', async () => {
    const response = buildBatchResponse(
      buildErrorResponse(429, '0x80072322', { 'Retry-After': '42' }),
    );

    await expect(listCases(response)).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: 42 },
    });
  });
});
