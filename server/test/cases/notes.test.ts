import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createCaseFixtures, getRelativeDate } from './fixtures.ts';

const server = await startTestServer();
const { signInWithCase } = createCaseFixtures(server);

async function postNote(body, caseOverrides = {}) {
  const { client, ownCase } = await signInWithCase('officer', caseOverrides);
  return client.post(`/cases/${ownCase.id}/notes`, body);
}

describe('POST /cases/:id/notes', () => {
  it.each(['officer', 'coordinator', 'manager'])(
    'records the note of the %s role in the CRM, with its actor',
    async role => {
      const { client, ownCase } = await signInWithCase(role);

      const response = await client.post(`/cases/${ownCase.id}/notes`, {
        text: 'Visit booked',
      });

      const { timeline } = await server.control.getCase(ownCase.id);
      expect(timeline).toMatchObject([
        {
          id: response.json().entryId,
          kind: 'note',
          text: 'Visit booked',
          actorId: client.user.id,
          actorName: client.user.displayName,
          capturedAt: null,
        },
      ]);
    },
  );

  it.each([
    ['Arabic', 'تمت زيارة الموقع'],
    ['line breaks and indentation', '  First\r\n\r\n\tSecond\n'],
    ['a multipart boundary', '\r\n--batchresponse_1--\r\n'],
    ['2,000 astral characters', '🏨'.repeat(2000)],
  ])('keeps %s unchanged', async (_description, text) => {
    const response = await postNote({ text });

    expect(response.json().case.timeline[0].text).toBe(text);
  });

  it('records when the note was written', async () => {
    const capturedAt = '2024-03-01T09:00:00+04:00';

    const response = await postNote({ text: 'On site', capturedAt });

    const [entry] = response.json().case.timeline;
    expect(new Date(entry.capturedAt)).toEqual(new Date(capturedAt));
  });

  it('records no capture time in the future', async () => {
    const response = await postNote({
      text: 'On site',
      capturedAt: getRelativeDate(1),
    });

    const [entry] = response.json().case.timeline;
    expect(Date.parse(entry.capturedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('never conflicts', async () => {
    const response = await postNote({
      text: 'On site',
      baseRowVersion: 'W/"0"',
    });

    expect(response.statusCode).toBe(200);
  });

  it('accepts a note written before the case was closed six days ago', async () => {
    const response = await postNote(
      { text: 'Written offline', capturedAt: getRelativeDate(-10) },
      { stage: 'Closed', closedAt: getRelativeDate(-6) },
    );

    expect(response.json().case).toMatchObject({
      stage: 'Closed',
      timeline: [{ text: 'Written offline' }],
    });
  });

  it.each([
    ['without a capture time', undefined, -1],
    ['written after the closure', getRelativeDate(-1), -2],
    ['sent over seven days after the closure', getRelativeDate(-10), -7.1],
  ])(
    'refuses a note on a closed case %s',
    async (_description, capturedAt, closedDayOffset) => {
      const response = await postNote(
        { text: 'Too late', capturedAt },
        { stage: 'Closed', closedAt: getRelativeDate(closedDayOffset) },
      );

      expect(response.json()).toMatchObject({
        statusCode: 422,
        code: 'case_closed',
      });
    },
  );
});
