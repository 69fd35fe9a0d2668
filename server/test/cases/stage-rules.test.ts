import { describe, expect, it } from 'vitest';
import { evaluateStageRule } from '../../src/cases/stage-rules.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function getValuesByStage(role, property) {
  const client = await server.signIn(role);
  const response = await client.get('/stage-rules');
  return Object.fromEntries(
    response.json().items.map(rule => [rule.stage, rule[property]]),
  );
}

function createRule(overrides) {
  return {
    nextStages: ['Review'],
    uploadsAllowed: true,
    requiredCategories: [],
    optionalCategories: [],
    rolesAllowed: ['officer'],
    ...overrides,
  };
}

describe('GET /stage-rules', () => {
  it.each([
    [
      'officer',
      ['stage', 'status', 'note', 'upload'],
      ['stage', 'status', 'note'],
    ],
    [
      'coordinator',
      ['stage', 'status', 'assign', 'note', 'upload'],
      ['assign', 'note'],
    ],
    [
      'manager',
      ['assign', 'note', 'upload'],
      ['stage', 'status', 'assign', 'note'],
    ],
  ])(
    'lists the actions of the %s role',
    async (role, earlyActions, decisionActions) => {
      expect(await getValuesByStage(role, 'allowedActions')).toEqual({
        Intake: earlyActions,
        Review: earlyActions,
        Inspection: earlyActions,
        Decision: decisionActions,
        Closed: [],
      });
    },
  );

  it('offers no decision before the Decision stage', async () => {
    const options = await getValuesByStage('officer', 'statusOptions');

    expect(options.Inspection).toEqual([
      { status: 'Open', resultingStage: 'Inspection' },
      { status: 'OnHold', resultingStage: 'Inspection' },
      { status: 'AwaitingApplicant', resultingStage: 'Inspection' },
      { status: 'Withdrawn', resultingStage: 'Inspection' },
    ]);
  });

  it('says that Approved and Rejected close the case', async () => {
    const options = await getValuesByStage('manager', 'statusOptions');

    const closingOptions = options.Decision.filter(
      option => option.resultingStage === 'Closed',
    );
    expect(closingOptions).toMatchObject([
      { status: 'Approved' },
      { status: 'Rejected' },
    ]);
  });

  it('offers no status to a role outside rolesAllowed', async () => {
    const options = await getValuesByStage('coordinator', 'statusOptions');

    expect(options.Decision).toEqual([]);
  });

  it('blocks on missing categories only at Review', async () => {
    expect(await getValuesByStage('officer', 'blockingCategories')).toEqual({
      Intake: [],
      Review: [
        'Trade licence',
        'Insurance certificate',
        'Fire safety certificate',
      ],
      Inspection: [],
      Decision: [],
      Closed: [],
    });
  });
});

describe('evaluateStageRule', () => {
  it('omits the stage action when there is no next stage', () => {
    const rules = [createRule({ stage: 'Intake', nextStages: [] })];

    const rule = evaluateStageRule(rules, 'Intake', 'officer');

    expect(rule.allowedActions).toEqual(['status', 'note', 'upload']);
  });

  it('keeps Closed terminal whatever its rule says', () => {
    const rules = [createRule({ stage: 'Closed' })];

    const rule = evaluateStageRule(rules, 'Closed', 'officer');

    expect(rule).toMatchObject({ allowedActions: [], statusOptions: [] });
  });

  it('allows only notes and assignment at a stage without a rule', () => {
    const rule = evaluateStageRule([], 'Review', 'coordinator');

    expect(rule.allowedActions).toEqual(['assign', 'note']);
  });
});
