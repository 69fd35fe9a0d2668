import type { Tone } from '../../theme';
import type { NoticeEvent } from '../../types/api';
import type { IconName } from '../ui';

export const EVENT_APPEARANCE: Record<
  NoticeEvent,
  { icon: IconName; tone: Tone }
> = {
  assigned: { icon: 'person-add-outline', tone: 'primary' },
  stageChanged: { icon: 'arrow-forward', tone: 'stageDecision' },
  statusChanged: { icon: 'swap-horizontal', tone: 'warning' },
  documentAdded: { icon: 'document-attach-outline', tone: 'stageInspection' },
  noteAdded: { icon: 'chatbubble-outline', tone: 'neutral' },
};
