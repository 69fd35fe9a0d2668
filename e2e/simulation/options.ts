import { parseArgs } from 'node:util';
import { SUITES, type Suite } from './suites';

export interface Options {
  writeCount: number;
  seed: number;
  suites: Suite[];
  /** 1-based. If set, only this scenario of each suite runs. */
  scenarioNumber: number | undefined;
}

function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new RangeError(
      `--${optionName} is "${text}", expected an integer from 1 to 999999999`,
    );
  }
  return Number(text);
}

function findSuite(name: string): Suite {
  const suite = SUITES.find(candidate => candidate.name === name);
  if (!suite) {
    const names = SUITES.map(candidate => candidate.name).join(' or ');
    throw new RangeError(`--suite is "${name}", expected ${names}`);
  }
  return suite;
}

export function parseOptions(): Options {
  const { writes, seed, suite, scenario } = parseArgs({
    options: {
      writes: { type: 'string', default: '10000' },
      seed: { type: 'string', default: '1' },
      suite: { type: 'string' },
      scenario: { type: 'string' },
    },
  }).values;
  return {
    writeCount: parsePositiveInteger('writes', writes),
    seed: parsePositiveInteger('seed', seed),
    suites: suite === undefined ? SUITES : [findSuite(suite)],
    scenarioNumber:
      scenario === undefined
        ? undefined
        : parsePositiveInteger('scenario', scenario),
  };
}
