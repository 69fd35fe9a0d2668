import fc, { type Arbitrary } from 'fast-check';
import type { WebhookDelivery } from '../../server/dev/control/types';
import type { Role, Stage, WriteKind } from '../../src/types/api';
import type { Command } from './commands';

export const WRITES_PER_SCENARIO = 100;
const CASE_COUNT = 8;

/** A selector picks among options that are known only at run time: see `selectOption`. */
const selector = fc.nat({ max: 9_999 });

export interface CasePlan {
  stage: Stage;
  webhookDelivery: WebhookDelivery;
}

export interface WritePlan {
  /** A note is written instead if no case offers this kind. */
  kind: WriteKind;
  caseSelector: number;
  valueSelector: number;
}

/** One user saves one write and then runs the commands, while all phones keep sending. */
export interface Step {
  userIndex: number;
  write: WritePlan;
  commands: { command: Command; selector: number }[];
}

export interface Scenario {
  /** One user and one phone for each element. */
  roles: Role[];
  cases: CasePlan[];
  steps: Step[];
}

interface ScenarioOptions {
  roles: Arbitrary<Role[]>;
  /** Only the first `writerCount` users act. */
  writerCount: number;
  commands: Command[];
}

export function createScenarioArbitrary({
  roles,
  writerCount,
  commands,
}: ScenarioOptions): Arbitrary<Scenario> {
  const casePlan = fc.record<CasePlan>({
    stage: fc.constantFrom('Intake', 'Review', 'Inspection', 'Decision'),
    webhookDelivery: fc.constantFrom('once', 'twice', 'never'),
  });
  const write = fc.record<WritePlan>({
    kind: fc.constantFrom('note', 'stage', 'status', 'assign', 'upload'),
    caseSelector: selector,
    valueSelector: selector,
  });
  const command = fc.oneof(
    ...commands.map(option => ({
      arbitrary: fc.constant(option),
      weight: option.weight,
    })),
  );
  const step = fc.record({
    userIndex: fc.nat({ max: writerCount - 1 }),
    write,
    commands: fc.array(fc.record({ command, selector }), { maxLength: 4 }),
  });

  return fc.record({
    roles,
    cases: fc.array(casePlan, { minLength: CASE_COUNT, maxLength: CASE_COUNT }),
    steps: fc.array(step, {
      minLength: WRITES_PER_SCENARIO,
      maxLength: WRITES_PER_SCENARIO,
    }),
  });
}

/** Returns undefined if `options` is empty. */
export function selectOption<Option>(
  options: readonly Option[],
  optionSelector: number,
): Option | undefined {
  return options[optionSelector % options.length];
}
