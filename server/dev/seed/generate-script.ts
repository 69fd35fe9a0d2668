import { type Stage, STAGES } from '../../src/cases/models.ts';
import { generateBusiness } from './businesses.ts';
import type { CaseScript } from './case-script.ts';
import { generateEvents } from './generate-events.ts';
import { getCyclicItem, type Random } from './random.ts';
import type { SeedUser } from './types.ts';
import { USERS } from './users.ts';

/** Above the serial number of every scripted case. */
const FIRST_SERIAL_NUMBER = 5000;

interface Allocation {
  owner: SeedUser | null;
  /** Defaults to the Coastal District's. */
  coordinator?: SeedUser;
  stages: Stage[];
  /** The range of `dueInDays`, or null for undated cases. */
  dueRange: [min: number, max: number] | null;
  count: number;
}

const EARLY: Stage[] = ['Intake', 'Intake', 'Review'];
const ACTIVE: Stage[] = [
  'Intake',
  'Review',
  'Review',
  'Review',
  'Inspection',
  'Inspection',
  'Decision',
];
const CLOSED: Stage[] = ['Closed'];

const { leila, daniel, tomas, priya, alexandra, omar, fiona, yusuf } = USERS;

const ALLOCATIONS: Allocation[] = [
  { owner: leila, stages: ACTIVE, dueRange: [7, 7], count: 2 },
  { owner: leila, stages: ACTIVE, dueRange: [9, 45], count: 14 },
  { owner: leila, stages: EARLY, dueRange: null, count: 2 },
  { owner: null, stages: EARLY, dueRange: [16, 40], count: 7 },
  { owner: null, stages: EARLY, dueRange: null, count: 1 },
  { owner: omar, stages: EARLY, dueRange: [2, 20], count: 3 },
  { owner: daniel, stages: ACTIVE, dueRange: [-6, -1], count: 5 },
  { owner: daniel, stages: ACTIVE, dueRange: [1, 40], count: 25 },
  { owner: daniel, stages: EARLY, dueRange: null, count: 1 },
  { owner: tomas, stages: ACTIVE, dueRange: [-6, -1], count: 2 },
  { owner: tomas, stages: ACTIVE, dueRange: [1, 40], count: 17 },
  { owner: priya, stages: ACTIVE, dueRange: [1, 40], count: 14 },
  { owner: alexandra, stages: ACTIVE, dueRange: [3, 30], count: 4 },
  { owner: leila, stages: CLOSED, dueRange: [-3, 14], count: 8 },
  { owner: daniel, stages: CLOSED, dueRange: [-3, 14], count: 9 },
  { owner: tomas, stages: CLOSED, dueRange: [-3, 14], count: 7 },
  { owner: priya, stages: CLOSED, dueRange: [-3, 14], count: 8 },
  {
    owner: yusuf,
    coordinator: fiona,
    stages: ACTIVE,
    dueRange: [-3, 30],
    count: 7,
  },
  {
    owner: null,
    coordinator: fiona,
    stages: EARLY,
    dueRange: [5, 30],
    count: 3,
  },
];

/** One element per case. A larger seed repeats the cycle, so every workload grows in proportion. */
const ALLOCATION_CYCLE = ALLOCATIONS.flatMap(allocation =>
  Array.from({ length: allocation.count }, () => allocation),
);

export function generateScript(index: number, random: Random): CaseScript {
  const {
    owner,
    coordinator = omar,
    stages,
    dueRange,
  } = getCyclicItem(ALLOCATION_CYCLE, index);
  const finalStage = random.pickItem(stages);
  const isClosed = finalStage === 'Closed';
  const lastActiveDaysAgo = random.pickInteger(1, isClosed ? 50 : 9);
  const submittedDaysAgo =
    lastActiveDaysAgo +
    (STAGES.indexOf(finalStage) + 1) * random.pickInteger(6, 9);
  // A closed case was due around the day on which it was closed.
  const dueOffsetDays = isClosed ? -lastActiveDaysAgo : 0;
  return {
    reference: `TL-2026-${String(FIRST_SERIAL_NUMBER + index).padStart(5, '0')}`,
    teamId: coordinator.teamId,
    submittedDaysAgo,
    dueInDays: dueRange && dueOffsetDays + random.pickInteger(...dueRange),
    events: generateEvents(
      { finalStage, owner, coordinator, submittedDaysAgo, lastActiveDaysAgo },
      random,
    ),
    ...generateBusiness(index, random),
  };
}
