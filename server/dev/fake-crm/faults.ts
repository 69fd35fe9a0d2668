import type { Fault } from '../control/types.ts';

/** Holds the injected faults. A request gets the oldest fault that matches it. */
export class FaultRegistry {
  #faults: (Fault & { count: number })[] = [];

  addFault(fault: Fault): void {
    this.#faults.push({ ...fault, count: fault.count ?? Infinity });
  }

  /** Clears the faults of `userId`, or all faults. */
  clearFaults(userId?: string): void {
    this.#faults = userId
      ? this.#faults.filter(fault => fault.userId !== userId)
      : [];
  }

  consumeFault(userId: string, hasChangeSet: boolean): Fault | undefined {
    const fault = this.#faults.find(
      candidate =>
        candidate.count > 0 &&
        (candidate.userId ?? userId) === userId &&
        (candidate.target !== 'commit' || hasChangeSet),
    );
    if (fault) {
      fault.count -= 1;
    }
    return fault;
  }
}
