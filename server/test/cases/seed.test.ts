import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { afterAll, describe, expect, it } from 'vitest';
import { createSeedData } from '../../dev/seed/index.ts';
import { evaluateStageRule } from '../../src/cases/stage-rules.ts';

const documentDirectory = await mkdtemp(join(tmpdir(), 'placard-seed-'));
afterAll(() => rm(documentDirectory, { recursive: true }));

const now = new Date(2027, 2, 15, 0, 5);

function createSeed(caseCount) {
  return createSeedData({ caseCount, now, documentDirectory });
}

const seed = await createSeed(150);
const { cases, users, stageRules } = seed;

describe('createSeedData', () => {
  it('is deterministic', async () => {
    expect(await createSeed(150)).toEqual(seed);
  });

  it.each([0, 3, 1000])(
    'creates %i cases with unique ids and references',
    async caseCount => {
      const scaledSeed = await createSeed(caseCount);

      expect(new Set(scaledSeed.cases.map(({ id }) => id)).size).toBe(
        caseCount,
      );
      expect(
        new Set(scaledSeed.cases.map(({ reference }) => reference)).size,
      ).toBe(caseCount);
    },
  );

  it('orders every timeline between the submission and now', async () => {
    for (const { submittedAt, timeline } of cases) {
      const timestamps = [
        submittedAt,
        ...timeline.map(({ createdAt }) => createdAt),
        now.toISOString(),
      ];
      expect(timestamps).toEqual(timestamps.toSorted());
    }
  });

  it('holds only stage changes that the rules allow', async () => {
    for (const { timeline, documents } of cases) {
      for (const entry of timeline.filter(({ kind }) => kind === 'stage')) {
        const { role } = users.find(({ id }) => id === entry.actorId);
        const rule = evaluateStageRule(stageRules, entry.oldValue, role);
        expect(rule.allowedActions).toContain('stage');
        expect(rule.nextStages).toContain(entry.newValue);
        expect(documents.map(({ category }) => category)).toEqual(
          expect.arrayContaining(rule.blockingCategories),
        );
      }
    }
  });

  it('stores contents of the stated type and size for every document', async () => {
    for (const { id, documents } of cases) {
      for (const { sha256, mimeType, sizeBytes } of documents) {
        const contents = await readFile(join(documentDirectory, id, sha256));
        expect(contents).toHaveLength(sizeBytes);
        expect(await fileTypeFromBuffer(contents)).toMatchObject({
          mime: mimeType,
        });
      }
    }
  });

  it.each([
    ['officer', 24],
    ['officer-empty', 0],
    ['manager', 0],
  ])('gives the login %s %i open cases', async (login, expectedCount) => {
    const { id } = users.find(user => user.login === login);
    expect(
      cases.filter(
        ({ ownerId, stage }) => ownerId === id && stage !== 'Closed',
      ),
    ).toHaveLength(expectedCount);
  });
});
