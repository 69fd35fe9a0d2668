import type { Tone } from '../../theme';
import type { Notice, NoticeEvent } from '../../types/api';
import { STAGE_APPEARANCE, STATUS_APPEARANCE } from '../cases/caseAppearance';
import {
  isStage,
  isStatus,
  STATUS_TILE_ICONS,
} from '../cases/detail/entryAppearance';
import type { IconName } from '../ui';

interface NoticeAppearance {
  icon: IconName;
  tone: Tone;
}

export const EVENT_APPEARANCE: Record<NoticeEvent, NoticeAppearance> = {
  assigned: { icon: 'person-add-outline', tone: 'primary' },
  stageChanged: { icon: 'arrow-forward', tone: 'stageDecision' },
  statusChanged: { icon: 'swap-horizontal', tone: 'warning' },
  documentAdded: { icon: 'document-attach-outline', tone: 'stageInspection' },
  noteAdded: { icon: 'chatbubble-outline', tone: 'neutral' },
};

export function getNoticeAppearance({
  event,
  newValue,
}: Notice): NoticeAppearance {
  if (isStage(newValue)) {
    return {
      ...EVENT_APPEARANCE[event],
      tone: STAGE_APPEARANCE[newValue].tone,
    };
  }
  return isStatus(newValue)
    ? { ...STATUS_APPEARANCE[newValue], icon: STATUS_TILE_ICONS[newValue] }
    : EVENT_APPEARANCE[event];
}
