import fc, { type Arbitrary } from 'fast-check';
import type { Role } from '../../src/types/api';
import { USER_COMMANDS } from './commands';
import type { CountNames } from './counts';
import { FAULTS } from './faults';
import { INVARIANTS, type Invariant } from './invariants';
import { assertNoConflict } from './invariants/conflicts';
import { createScenarioArbitrary, type Scenario } from './scenario';

export interface Suite {
  name: string;
  /** The suite's share of the run's writes. */
  writePercentage: number;
  scenarios: Arbitrary<Scenario>;
  invariants: Invariant[];
  /**
   * Guards against a run that passes because it exercised nothing. Counts vary
   * with timing, so only frequent events are listed.
   */
  requiredCounts: CountNames;
}

const ACKNOWLEDGED_WRITES: CountNames = {
  'Writes, assign': ['acknowledged'],
  'Writes, note': ['acknowledged'],
  'Writes, stage': ['acknowledged'],
  'Writes, status': ['acknowledged'],
  'Writes, upload': ['acknowledged'],
};

export const SUITES: Suite[] = [
  {
    name: 'single-user',
    writePercentage: 20,
    scenarios: createScenarioArbitrary({
      // A coordinator can make all five kinds of write. The officer only receives assignments.
      roles: fc.constant<Role[]>(['coordinator', 'officer']),
      writerCount: 1,
      commands: USER_COMMANDS,
    }),
    invariants: [...INVARIANTS, assertNoConflict],
    requiredCounts: ACKNOWLEDGED_WRITES,
  },
  {
    name: 'multi-user',
    writePercentage: 80,
    scenarios: createScenarioArbitrary({
      roles: fc
        .constantFrom<Role>('officer', 'coordinator', 'manager')
        .map(thirdRole => ['officer', 'coordinator', thirdRole]),
      writerCount: 3,
      commands: [...USER_COMMANDS, ...FAULTS],
    }),
    invariants: INVARIANTS,
    requiredCounts: {
      ...ACKNOWLEDGED_WRITES,
      Sends: ['200 replay', '401', '412', 'unanswered'],
    },
  },
];
