import { buildCase } from './build-case.ts';
import type { CaseScript } from './case-script.ts';
import { generateScript } from './generate-script.ts';
import { OFFICER_CASES } from './officer-cases.ts';
import { createRandom } from './random.ts';
import { STAGE_RULES } from './stage-rules.ts';
import type { SeedCase, SeedData } from './types.ts';
import { UNASSIGNED_CASES } from './unassigned-cases.ts';
import { TEAMS, USERS } from './users.ts';

const RANDOM_SEED = 4817;

/** Further cases have no notes or documents, which keeps a large seed fast and off the disk. */
export const DETAILED_CASE_COUNT = 150;

const SCRIPTED_CASES = [...OFFICER_CASES, ...UNASSIGNED_CASES];

interface SeedOptions {
  caseCount: number;
  now: Date;
  documentDirectory: string;
}

function omitNotesAndUploads(script: CaseScript): CaseScript {
  return {
    ...script,
    events: script.events.filter(
      ([, , , { kind }]) => kind !== 'note' && kind !== 'upload',
    ),
  };
}

/** Returns the same data for the same options, and writes the documents' contents to `documentDirectory`. */
export async function createSeedData({
  caseCount,
  now,
  documentDirectory,
}: SeedOptions): Promise<SeedData> {
  const random = createRandom(RANDOM_SEED);
  const cases: SeedCase[] = [];
  for (let index = 0; index < caseCount; index++) {
    const script =
      SCRIPTED_CASES[index] ??
      generateScript(index - SCRIPTED_CASES.length, random);
    cases.push(
      await buildCase(
        index < DETAILED_CASE_COUNT ? script : omitNotesAndUploads(script),
        {
          rowNumber: index + 1,
          now,
          documentDirectory,
        },
      ),
    );
  }
  return {
    // Copied, because the caller may mutate what it receives.
    ...structuredClone({
      teams: Object.values(TEAMS),
      users: Object.values(USERS),
      stageRules: STAGE_RULES,
    }),
    cases,
  };
}
