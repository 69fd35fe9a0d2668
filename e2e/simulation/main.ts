// Usage: npm run simulate -- [--writes 10000] [--seed 1]
// The seed fixes the commands and faults. Requests run concurrently over real
// sockets, so their interleaving, and with it the counts, vary between runs.
import { setMaxListeners } from 'node:events';
import { parseArgs } from 'node:util';
import fc from 'fast-check';
import { createControlClient } from '../../server/dev/control/client';
import { startTestStack } from '../support/testStack';
import { createCounts } from './counts';
import { runScenario } from './runScenario';
import { WRITES_PER_SCENARIO } from './scenario';
import { SUITES, type Suite } from './suites';
import type { Environment } from './team';

interface Options {
  writeCount: number;
  seed: number;
}

function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new RangeError(
      `--${optionName} is "${text}", expected an integer from 1 to 999999999`,
    );
  }
  return Number(text);
}

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      writes: { type: 'string', default: '10000' },
      seed: { type: 'string', default: '1' },
    },
  });
  return {
    writeCount: parsePositiveInteger('writes', values.writes),
    seed: parsePositiveInteger('seed', values.seed),
  };
}

async function runSuite(
  { name, writePercentage, scenarios, invariants }: Suite,
  environment: Environment,
  { writeCount, seed }: Options,
): Promise<void> {
  const scenarioCount = Math.ceil(
    (writeCount * writePercentage) / 100 / WRITES_PER_SCENARIO,
  );
  console.log(
    `${name}: ${scenarioCount} × ${WRITES_PER_SCENARIO} writes, seed ${seed}`,
  );
  const result = await fc.check(
    fc.asyncProperty(scenarios, scenario =>
      runScenario(environment, scenario, invariants),
    ),
    // Shrinking needs a failure to repeat, which an interleaving does not.
    { seed, numRuns: scenarioCount, endOnFailure: true, unbiased: true },
  );
  if (result.failed) {
    throw new Error(
      `Scenario ${result.numRuns} of "${name}" failed with --seed ${seed}`,
      { cause: result.errorInstance },
    );
  }
}

async function runSimulation(options: Options): Promise<void> {
  const stack = await startTestStack({ SEED_CASE_COUNT: '0' });
  const counts = createCounts();
  const crm = createControlClient(stack.crmUrl);
  try {
    for (const suite of SUITES) {
      await runSuite(
        suite,
        { serverUrl: stack.serverUrl, crm, counts },
        options,
      );
    }
  } finally {
    await stack.stop();
  }
  console.log(`\n${counts.formatCounts()}\n`);
  counts.assertCoverage();
  console.log(`All invariants held (${Math.round(process.uptime())} s).`);
}

// Every request in flight listens to its session's signal, and Node.js warns above 10.
setMaxListeners(100);
runSimulation(parseOptions());
