import assert from 'node:assert/strict';
import { countOutcomes } from './counts';
import { drainPhone } from './drain';
import { FAULTS } from './faults';
import { readHistory } from './history';
import { assertInvariants, type Invariant } from './invariants';
import type { Scenario, Step } from './scenario';
import {
  createTeam,
  ensureSession,
  openAllCases,
  type Environment,
  type Team,
} from './team';
import { saveWrite } from './writes';

async function runStep(step: Step, team: Team): Promise<void> {
  const user = team.users[step.userIndex]!;
  await saveWrite(user, step.write, team);
  for (const { command, selector } of step.commands) {
    const session = await ensureSession(user);
    await command.run({ user, session, team, selector });
    if (FAULTS.includes(command)) {
      team.counts.addCount('Faults', command.name);
    }
  }
}

/** Runs the steps with a new team, lets the phones finish sending, and checks `invariants`. */
export async function runScenario(
  environment: Environment,
  scenario: Scenario,
  invariants: Invariant[],
): Promise<void> {
  const team = await createTeam(environment, scenario);
  try {
    await Promise.all(team.users.map(user => openAllCases(user, team)));
    for (const step of scenario.steps) {
      await runStep(step, team);
    }
    await Promise.all(team.users.map(user => drainPhone(user, team)));

    const history = await readHistory(team);
    assertInvariants(invariants, history);
    assert.deepEqual(history.reportedErrors, []);
    history.cases.forEach(caseHistory =>
      countOutcomes(team.counts, caseHistory),
    );
  } finally {
    team.users.forEach(({ phone }) => phone.dispose());
  }
}
