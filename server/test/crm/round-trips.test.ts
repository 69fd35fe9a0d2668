import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildEntry, startFakeCrm } from './fake-crm-harness.ts';

const { crm, control, createOwnedCase } = await startFakeCrm();

it.each([
  [
    'listCases',
    ({ teamId }) => ({ teamId, stages: ['Intake'], sort: 'dueAt' }),
  ],
  ['listCaseload', ({ ownerId }) => ({ ownerId })],
  ['getCase', ({ id }) => id],
  ['getDocument', ({ documents }) => documents[0].id],
  ['listStageRules', () => undefined],
  ['listTeamMembers', ({ teamId }) => ({ teamId, now: new Date() })],
  [
    'getDashboard',
    ({ teamId }) => ({ teamId, now: new Date(), closedFrom: new Date() }),
  ],
  [
    'getWriteContext',
    ({ id, ownerId }) => ({
      caseId: id,
      entryId: randomUUID(),
      assigneeId: ownerId,
    }),
  ],
  ['commitChange', ({ id }) => ({ entry: buildEntry({ caseId: id }) })],
])('%s costs one round trip', async (method, buildArgument) => {
  const manager = await control.createUser({ role: 'manager' });
  const created = await createOwnedCase(manager, {
    documentCategories: ['Other'],
  });

  await crm[method](manager.id, buildArgument(created));

  expect(await control.getRequestCount(manager.id)).toBe(1);
});
