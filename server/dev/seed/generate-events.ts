import { type CaseStatus, type Stage, STAGES } from '../../src/cases/models.ts';
import {
  addDocument,
  addNote,
  assignOwner,
  type ScriptAction,
  type ScriptEvent,
  setStage,
  setStatus,
} from './case-script.ts';
import { COMMENTS_BY_STATUS, NOTES_BY_STAGE } from './phrases.ts';
import { getCyclicItem, type Random } from './random.ts';
import type { SeedUser } from './types.ts';

type OpenStage = Exclude<Stage, 'Closed'>;

/** The documents that arrive at each stage. A case that has left the stage has all the required ones. */
const CATEGORIES_BY_STAGE: Record<
  OpenStage,
  { required: string[]; optional: string[] }
> = {
  Intake: { required: ['Trade licence'], optional: ['Other'] },
  Review: {
    required: ['Insurance certificate', 'Fire safety certificate'],
    optional: ['Floor plan', 'Correspondence'],
  },
  Inspection: { required: ['Site photo', 'Inspection report'], optional: [] },
  Decision: { required: [], optional: [] },
};

const WAITING_STATUSES: CaseStatus[] = ['OnHold', 'AwaitingApplicant'];

interface EventOptions {
  finalStage: Stage;
  owner: SeedUser | null;
  coordinator: SeedUser;
  submittedDaysAgo: number;
  lastActiveDaysAgo: number;
}

function generateStatusChange(
  status: CaseStatus,
  random: Random,
): ScriptAction {
  return setStatus(status, random.pickItem(COMMENTS_BY_STATUS[status]));
}

function generateStageActions(
  stage: OpenStage,
  isComplete: boolean,
  random: Random,
): ScriptAction[] {
  const { required, optional } = CATEGORIES_BY_STAGE[stage];
  const categories = [
    ...required.filter(() => isComplete || random.pickBoolean(0.65)),
    ...optional.filter(() => random.pickBoolean(0.25)),
  ];
  const actions = stage === 'Intake' ? [] : [setStage(stage)];
  actions.push(...categories.map(category => addDocument(category)));
  if (random.pickBoolean(0.7)) {
    actions.push(addNote(random.pickItem(NOTES_BY_STAGE[stage])));
  }
  if (!isComplete && random.pickBoolean(0.3)) {
    actions.push(
      generateStatusChange(random.pickItem(WAITING_STATUSES), random),
    );
  } else if (random.pickBoolean(0.12)) {
    actions.push(
      generateStatusChange('AwaitingApplicant', random),
      generateStatusChange('Open', random),
    );
  }
  return actions;
}

function generateActions(finalStage: Stage, random: Random): ScriptAction[] {
  if (finalStage === 'Closed' && random.pickBoolean(0.12)) {
    return [generateStatusChange('Withdrawn', random), setStage('Closed')];
  }
  const decision = random.pickBoolean(0.85) ? 'Approved' : 'Rejected';
  return STAGES.slice(0, STAGES.indexOf(finalStage) + 1).flatMap(stage =>
    stage === 'Closed'
      ? generateStatusChange(decision, random)
      : generateStageActions(stage, stage !== finalStage, random),
  );
}

function generateOfficeTime(random: Random): string {
  return [random.pickInteger(9, 16), random.pickInteger(0, 59)]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

/** Returns a history that obeys the stage rules and ends at `finalStage`. */
export function generateEvents(
  {
    finalStage,
    owner,
    coordinator,
    submittedDaysAgo,
    lastActiveDaysAgo,
  }: EventOptions,
  random: Random,
): ScriptEvent[] {
  const actions = [
    ...(owner ? [assignOwner(owner)] : []),
    ...generateActions(finalStage, random),
  ];
  // Ascending times keep the events of one day in order.
  const times = actions.map(() => generateOfficeTime(random)).sort();
  const daysPerAction = (submittedDaysAgo - lastActiveDaysAgo) / actions.length;
  return actions.map((action, index) => [
    Math.round(submittedDaysAgo - (index + 1) * daysPerAction),
    getCyclicItem(times, index),
    owner && action.kind !== 'assign' ? owner : coordinator,
    action,
  ]);
}
