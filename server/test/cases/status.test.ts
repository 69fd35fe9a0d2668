import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createCaseFixtures, postChange } from './fixtures.ts';

const server = await startTestServer();
const { signInWithCase } = createCaseFixtures(server);

async function postStatus(role, stage, body) {
  const { client, ownCase } = await signInWithCase(role, {
    stage,
    status: 'Open',
  });
  return postChange(client, ownCase, 'status', body);
}

describe('POST /cases/:id/status', () => {
  it.each(['OnHold', 'AwaitingApplicant', 'Withdrawn'])(
    'sets %s and keeps the stage',
    async status => {
      const response = await postStatus('officer', 'Review', {
        status,
        comment: 'By phone',
      });

      expect(response.json().case).toMatchObject({
        status,
        stage: 'Review',
        closedAt: null,
        timeline: [
          {
            kind: 'status',
            oldValue: 'Open',
            newValue: status,
            text: 'By phone',
          },
        ],
      });
    },
  );

  it.each(['Approved', 'Rejected'])(
    'closes the case with one entry for %s at Decision',
    async status => {
      const response = await postStatus('manager', 'Decision', { status });

      expect(response.json().case).toMatchObject({
        status,
        stage: 'Closed',
        closedAt: expect.any(String),
        timeline: [{ kind: 'status', newValue: status, text: '' }],
      });
    },
  );

  it.each([
    ['Approved', 'Intake'],
    ['Approved', 'Review'],
    ['Rejected', 'Inspection'],
  ])('refuses %s at %s', async (status, stage) => {
    const response = await postStatus('officer', stage, { status });

    expect(response.json()).toMatchObject({
      statusCode: 422,
      code: 'status_not_allowed',
    });
  });

  it('refuses the current status', async () => {
    const response = await postStatus('officer', 'Intake', { status: 'Open' });

    expect(response.json()).toEqual({
      statusCode: 422,
      code: 'status_not_allowed',
      message: 'status is already Open',
    });
  });

  it.each([
    ['manager', 'Review', 'OnHold'],
    ['coordinator', 'Decision', 'Approved'],
  ])('refuses a %s at %s', async (role, stage, status) => {
    const response = await postStatus(role, stage, { status });

    expect(response.json()).toMatchObject({
      statusCode: 403,
      code: 'role_not_allowed',
    });
  });
});
