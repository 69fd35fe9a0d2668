import type { OfficeChange } from '../../../server/dev/control/types';
import type { Case, Stage } from '../../../src/types/api';

const NEXT_STAGES: Record<Stage, Stage> = {
  Intake: 'Review',
  Review: 'Inspection',
  Inspection: 'Decision',
  Decision: 'Inspection',
  Closed: 'Closed',
};

export type CaseChange = Omit<OfficeChange, 'actorId'>;

/** Returns the changes that a colleague can make to a case, by button label. */
export function getOfficeChanges({
  stage,
  status,
}: Case): Record<string, CaseChange> {
  const isOpen = status === 'Open';
  return {
    [`Move to ${NEXT_STAGES[stage]}`]: { stage: NEXT_STAGES[stage] },
    [isOpen ? 'Put on hold' : 'Set to Open']: {
      status: isOpen ? 'OnHold' : 'Open',
    },
    'Add note': {
      note: 'The applicant rang to confirm that the site is ready for a visit.',
    },
    'Add document': { documentCategory: 'Correspondence' },
  };
}
