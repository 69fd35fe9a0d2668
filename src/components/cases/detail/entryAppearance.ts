import type { CaseStatus, Stage, WriteKind } from '../../../types/api';
import type { OutboxItem, TimelineEntryView } from '../../../types/outbox';
import {
  getStatusTile,
  STAGE_APPEARANCE,
  STATUS_APPEARANCE,
  type Appearance,
} from '../caseAppearance';

const KIND_APPEARANCE: Record<WriteKind, Appearance> = {
  note: { icon: 'chatbubble-outline', tone: 'primary' },
  upload: { icon: 'document-text-outline', tone: 'stageInspection' },
  assign: { icon: 'person-outline', tone: 'neutral' },
  stage: { icon: 'arrow-forward', tone: 'neutral' },
  status: { icon: 'swap-horizontal', tone: 'neutral' },
};

const UNSENT_APPEARANCE: Record<OutboxItem['state'], Appearance> = {
  pending: { icon: 'time-outline', tone: 'warning' },
  sending: { icon: 'time-outline', tone: 'warning' },
  failed: { icon: 'alert', tone: 'danger' },
  conflict: { icon: 'git-compare-outline', tone: 'warning' },
};

/** The CRM stores an entry's values as free text. */
export function isStage(value: string | null): value is Stage {
  return value !== null && value in STAGE_APPEARANCE;
}

export function isStatus(value: string | null): value is CaseStatus {
  return value !== null && value in STATUS_APPEARANCE;
}

export function getEntryAppearance({
  kind,
  newValue,
  unsentItem,
}: TimelineEntryView): Appearance {
  if (unsentItem) {
    return UNSENT_APPEARANCE[unsentItem.state];
  }
  if (kind === 'stage' && isStage(newValue)) {
    return { ...KIND_APPEARANCE.stage, tone: STAGE_APPEARANCE[newValue].tone };
  }
  if (kind === 'status' && isStatus(newValue)) {
    return getStatusTile(newValue);
  }
  return KIND_APPEARANCE[kind];
}
