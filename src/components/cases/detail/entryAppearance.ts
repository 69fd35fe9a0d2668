import type { Tone } from '../../../theme';
import type { CaseStatus, Stage, WriteKind } from '../../../types/api';
import type { OutboxItem, TimelineEntryView } from '../../../types/outbox';
import type { IconName } from '../../ui';
import { STAGE_APPEARANCE, STATUS_APPEARANCE } from '../caseAppearance';

interface EntryAppearance {
  icon: IconName;
  tone: Tone;
}

/** Bare glyphs for a tinted tile, where a chip's enclosed icons would nest two shapes. */
export const STATUS_TILE_ICONS: Record<CaseStatus, IconName> = {
  Open: 'play',
  OnHold: 'pause',
  AwaitingApplicant: 'hourglass-outline',
  Approved: 'checkmark',
  Rejected: 'close',
  Withdrawn: 'remove',
};

const KIND_APPEARANCE: Record<WriteKind, EntryAppearance> = {
  note: { icon: 'chatbubble-outline', tone: 'primary' },
  upload: { icon: 'document-text-outline', tone: 'stageInspection' },
  assign: { icon: 'person-outline', tone: 'neutral' },
  stage: { icon: 'arrow-forward', tone: 'neutral' },
  status: { icon: 'swap-horizontal', tone: 'neutral' },
};

const UNSENT_APPEARANCE: Record<OutboxItem['state'], EntryAppearance> = {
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
}: TimelineEntryView): EntryAppearance {
  if (unsentItem) {
    return UNSENT_APPEARANCE[unsentItem.state];
  }
  if (kind === 'stage' && isStage(newValue)) {
    return { ...KIND_APPEARANCE.stage, tone: STAGE_APPEARANCE[newValue].tone };
  }
  if (kind === 'status' && isStatus(newValue)) {
    return {
      ...STATUS_APPEARANCE[newValue],
      icon: STATUS_TILE_ICONS[newValue],
    };
  }
  return KIND_APPEARANCE[kind];
}
