import type { StageRule, WriteKind } from '../types/api';
import { isDecision } from './decisions';

export type CaseAction = WriteKind | 'decision';

interface CaseActions {
  primaryAction: CaseAction | undefined;
  secondaryActions: CaseAction[];
}

const PRIMARY_PRIORITY: CaseAction[] = ['decision', 'stage', 'assign'];
const SECONDARY_ORDER: CaseAction[] = [
  'note',
  'upload',
  'assign',
  'stage',
  'status',
];

function isActionAllowed(action: CaseAction, rule: StageRule): boolean {
  return action === 'decision'
    ? rule.statusOptions.some(option => isDecision(option.status))
    : rule.allowedActions.includes(action);
}

/** Splits the actions that `rule` allows between the primary button and the tiles. */
export function getCaseActions(rule: StageRule): CaseActions {
  const primaryAction = PRIMARY_PRIORITY.find(action =>
    isActionAllowed(action, rule),
  );
  return {
    primaryAction,
    secondaryActions: SECONDARY_ORDER.filter(
      action => action !== primaryAction && isActionAllowed(action, rule),
    ),
  };
}
