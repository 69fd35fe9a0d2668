import type { Tone } from '../../theme';
import type { CaseStatus, Stage } from '../../types/api';
import type { IconName } from '../ui';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

/** In process order. */
export const STAGES: readonly Stage[] = [
  'Intake',
  'Review',
  'Inspection',
  'Decision',
  'Closed',
];

export const STAGE_APPEARANCE: Record<Stage, Appearance> = {
  Intake: { icon: 'file-tray-outline', tone: 'stageIntake' },
  Review: { icon: 'reader-outline', tone: 'stageReview' },
  Inspection: { icon: 'search', tone: 'stageInspection' },
  Decision: { icon: 'ribbon-outline', tone: 'stageDecision' },
  Closed: { icon: 'lock-closed-outline', tone: 'stageClosed' },
};

export const STATUS_APPEARANCE: Record<CaseStatus, Appearance> = {
  Open: { icon: 'radio-button-on', tone: 'success' },
  OnHold: { icon: 'pause-circle', tone: 'warning' },
  AwaitingApplicant: { icon: 'hourglass', tone: 'warning' },
  Approved: { icon: 'checkmark-circle', tone: 'success' },
  Rejected: { icon: 'close-circle', tone: 'danger' },
  Withdrawn: { icon: 'remove-circle', tone: 'neutral' },
};

/** Bare glyphs for a tinted tile, where a chip's enclosed icons would nest two shapes. */
const STATUS_TILE_ICONS: Record<CaseStatus, IconName> = {
  Open: 'play',
  OnHold: 'pause',
  AwaitingApplicant: 'hourglass-outline',
  Approved: 'checkmark',
  Rejected: 'close',
  Withdrawn: 'remove',
};

export function getStatusTile(status: CaseStatus): Appearance {
  return { ...STATUS_APPEARANCE[status], icon: STATUS_TILE_ICONS[status] };
}
