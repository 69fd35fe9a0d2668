// Usage: npm run simulate -- [--writes 10000] [--seed 1] [--suite <name>] [--scenario <number>]
import { setMaxListeners } from 'node:events';
import fc from 'fast-check';
import { createControlClient } from '../../server/dev/control/client';
import { startTestStack } from '../support/testStack';
import { createCounts } from './counts';
import { parseOptions, type Options } from './options';
import { runScenario } from './runScenario';
import { WRITES_PER_SCENARIO } from './scenario';
import type { Suite } from './suites';
import type { Environment } from './team';

async function runSuite(
  { name, writePercentage, scenarios, invariants, requiredCounts }: Suite,
  stack: Omit<Environment, 'counts'>,
  { writeCount, seed, scenarioNumber }: Options,
): Promise<void> {
  const counts = createCounts();
  const scenarioCount = scenarioNumber
    ? 1
    : Math.ceil((writeCount * writePercentage) / 100 / WRITES_PER_SCENARIO);
  console.log(
    `Suite ${name}: ${scenarioCount} × ${WRITES_PER_SCENARIO} writes, seed ${seed}`,
  );

  const result = await fc.check(
    fc.asyncProperty(scenarios, scenario =>
      runScenario({ ...stack, counts }, scenario, invariants),
    ),
    {
      seed,
      path: String((scenarioNumber ?? 1) - 1),
      numRuns: scenarioCount,
      unbiased: true,
      // Shrinking needs a failure to repeat every time, which one that depends on timing does not.
      endOnFailure: true,
    },
  );
  if (result.failed) {
    const failedNumber = Number(result.counterexamplePath) + 1;
    throw new Error(
      `Scenario ${failedNumber} of suite ${name} failed with seed ${seed}. Replay it with:\n` +
        `  npm run simulate -- --seed ${seed} --suite ${name} --scenario ${failedNumber}`,
      { cause: result.errorInstance },
    );
  }

  console.log(`${counts.formatCounts()}\n`);
  if (!scenarioNumber) {
    counts.assertCoverage(requiredCounts);
  }
}

async function runSimulation(options: Options): Promise<void> {
  const { serverUrl, crmUrl, stop } = await startTestStack({
    SEED_CASE_COUNT: '0',
  });
  const crm = createControlClient(crmUrl);
  try {
    for (const suite of options.suites) {
      await runSuite(suite, { serverUrl, crm }, options);
    }
  } finally {
    await stop();
  }
  console.log(`All invariants held (${Math.round(process.uptime())} s).`);
}

// Every request in flight listens to its session's signal, and Node.js warns above 10.
setMaxListeners(100);
runSimulation(parseOptions());
