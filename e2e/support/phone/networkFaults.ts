import { waitUntil } from '../waitUntil';
import { createDeferred } from './deferred';

/** A substring of, or an expression that matches, a request line such as `POST /cases/1/notes`. */
export type RequestPattern = string | RegExp;

/** `request` faults act before the server sees the request; `response` faults act after it answered. */
export type Phase = 'request' | 'response';

export type NetworkFault =
  | { kind: 'drop'; phase: Phase }
  | { kind: 'hold'; phase: Phase; waitForRelease(): Promise<void> }
  | { kind: 'status'; statusCode: number };

interface FaultRule {
  pattern: RequestPattern;
  fault: NetworkFault;
  remainingCount: number;
}

interface Hold {
  waitUntilHeld(): Promise<unknown>;
  release(): void;
}

/** `count` defaults to 1; pass `Infinity` to keep a fault until `clearFaults`. */
export interface NetworkFaults {
  dropRequest(pattern: RequestPattern, count?: number): void;
  dropResponse(pattern: RequestPattern, count?: number): void;
  /** Answers with an error in the server's format, without forwarding the request. */
  failRequest(
    pattern: RequestPattern,
    statusCode: number,
    count?: number,
  ): void;
  holdRequest(pattern: RequestPattern): Hold;
  holdResponse(pattern: RequestPattern): Hold;
  clearFaults(): void;
}

interface FaultRegistry extends NetworkFaults {
  consumeFault(requestLine: string): NetworkFault | undefined;
}

export function matchesPattern(
  requestLine: string,
  pattern: RequestPattern,
): boolean {
  return typeof pattern === 'string'
    ? requestLine.includes(pattern)
    : pattern.test(requestLine);
}

export function createFaultRegistry(): FaultRegistry {
  let rules: FaultRule[] = [];

  function addRule(
    pattern: RequestPattern,
    fault: NetworkFault,
    count: number = 1,
  ): void {
    rules.push({ pattern, fault, remainingCount: count });
  }

  function addHold(pattern: RequestPattern, phase: Phase): Hold {
    const release = createDeferred();
    let isHeld = false;
    addRule(pattern, {
      kind: 'hold',
      phase,
      waitForRelease() {
        isHeld = true;
        return release.promise;
      },
    });
    return {
      waitUntilHeld: () => waitUntil(() => isHeld),
      release: release.resolve,
    };
  }

  return {
    dropRequest: (pattern, count) =>
      addRule(pattern, { kind: 'drop', phase: 'request' }, count),
    dropResponse: (pattern, count) =>
      addRule(pattern, { kind: 'drop', phase: 'response' }, count),
    failRequest: (pattern, statusCode, count) =>
      addRule(pattern, { kind: 'status', statusCode }, count),
    holdRequest: pattern => addHold(pattern, 'request'),
    holdResponse: pattern => addHold(pattern, 'response'),
    clearFaults() {
      rules = [];
    },
    consumeFault(requestLine) {
      const rule = rules.find(
        ({ pattern, remainingCount }) =>
          remainingCount > 0 && matchesPattern(requestLine, pattern),
      );
      if (rule) {
        rule.remainingCount -= 1;
      }
      return rule?.fault;
    },
  };
}
