import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { postUpload } from '../documents/fixtures.ts';
import { createCaseFixtures, postChange } from './fixtures.ts';

const server = await startTestServer();
const { signInWithCase } = createCaseFixtures(server);

async function postStage(role, caseOverrides, body) {
  const { client, ownCase } = await signInWithCase(role, caseOverrides);
  return postChange(client, ownCase, 'stage', body);
}

describe('POST /cases/:id/stage', () => {
  it('moves the case and records both stages with the comment', async () => {
    const response = await postStage(
      'officer',
      { stage: 'Intake' },
      { stage: 'Review', comment: 'Fee paid' },
    );

    expect(response.json().case).toMatchObject({
      stage: 'Review',
      closedAt: null,
      timeline: [
        {
          kind: 'stage',
          oldValue: 'Intake',
          newValue: 'Review',
          text: 'Fee paid',
        },
      ],
    });
  });

  it('sets closedAt on a move to Closed', async () => {
    const response = await postStage(
      'coordinator',
      { stage: 'Intake' },
      { stage: 'Closed' },
    );

    expect(response.json().case).toMatchObject({
      stage: 'Closed',
      status: 'Open',
      closedAt: expect.any(String),
    });
  });

  it.each([
    ['Intake', 'Decision'],
    ['Intake', 'Intake'],
    ['Decision', 'Closed'],
  ])('refuses a move from %s to %s', async (currentStage, stage) => {
    const response = await postStage(
      'officer',
      { stage: currentStage },
      { stage },
    );

    expect(response.json()).toMatchObject({
      statusCode: 422,
      code: 'stage_not_allowed',
    });
  });

  it.each([
    ['manager', 'Intake', 'Review'],
    ['coordinator', 'Decision', 'Inspection'],
  ])('refuses a %s at %s', async (role, currentStage, stage) => {
    const response = await postStage(role, { stage: currentStage }, { stage });

    expect(response.json()).toMatchObject({
      statusCode: 403,
      code: 'role_not_allowed',
    });
  });

  it.each(['Inspection', 'Intake'])(
    'names the missing categories that block a move from Review to %s',
    async stage => {
      const response = await postStage(
        'officer',
        {
          stage: 'Review',
          documentCategories: ['Trade licence', 'Floor plan'],
        },
        { stage },
      );

      expect(response.json()).toMatchObject({
        statusCode: 422,
        code: 'required_documents_missing',
        missingCategories: ['Insurance certificate', 'Fire safety certificate'],
      });
    },
  );

  it('lets a case leave Review once the missing document is uploaded', async () => {
    const { client, ownCase } = await signInWithCase('officer', {
      stage: 'Review',
      documentCategories: ['Trade licence', 'Insurance certificate'],
    });
    const uploadResponse = await postUpload(client, ownCase.id, {
      category: 'Fire safety certificate',
    });

    const response = await postChange(
      client,
      uploadResponse.json().case,
      'stage',
      { stage: 'Inspection' },
    );

    expect(response.json().case).toMatchObject({
      stage: 'Inspection',
      timeline: [{ kind: 'stage' }, { kind: 'upload' }],
    });
  });

  it('lets a case leave Inspection without its required document', async () => {
    const response = await postStage(
      'officer',
      { stage: 'Inspection' },
      { stage: 'Decision' },
    );

    expect(response.json().case.stage).toBe('Decision');
  });
});
