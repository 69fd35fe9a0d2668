import type { Case } from '../../types/api';
import type {
  CaseState,
  CaseView,
  OutboxItem,
  WriteBase,
} from '../../types/outbox';
import { isStateChange } from './itemRules';

function isSameState(first: CaseState, second: CaseState): boolean {
  return (
    first.stage === second.stage &&
    first.status === second.status &&
    first.ownerId === second.ownerId
  );
}

/**
 * Records the case as the user sees it. A queued state change can hide a
 * colleague's newer change from the screen, so its version is inherited: that
 * of the last one, because Re-apply renews only the first.
 */
export function captureWriteBase(caseView: CaseView): WriteBase {
  const { stage, status, ownerId, ownerName } = caseView;
  const queuedChange = caseView.unsentItems?.filter(isStateChange).at(-1);
  return {
    baseRowVersion: queuedChange?.baseRowVersion ?? caseView.rowVersion,
    baseModifiedOn: caseView.modifiedOn,
    baseState: { stage, status, ownerId, ownerName },
  };
}

/**
 * Returns the version to send. If the cached case is in the state that the user
 * saw, its version is safe, so the user's own earlier writes cause no conflict.
 * A cached case older than the list row that the user saw is ignored.
 */
export function getSendVersion(
  item: OutboxItem,
  cachedCase: Case | null | undefined,
): string {
  const isCacheUsable =
    cachedCase &&
    isSameState(cachedCase, item.baseState) &&
    Date.parse(cachedCase.modifiedOn) >= Date.parse(item.baseModifiedOn);
  return isCacheUsable ? cachedCase.rowVersion : item.baseRowVersion;
}
