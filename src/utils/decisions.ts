import type { CaseStatus } from '../types/api';

type Decision = Extract<CaseStatus, 'Approved' | 'Rejected'>;

/** True for the statuses that are worded as a decision. The stage rule says when they are allowed. */
export function isDecision(status: string | null): status is Decision {
  return status === 'Approved' || status === 'Rejected';
}
