import type { Notice, NoticeEvent } from '../../types/api';
import {
  getStatusTile,
  STAGE_APPEARANCE,
  type Appearance,
} from '../cases/caseAppearance';
import { isStage, isStatus } from '../cases/detail/entryAppearance';

export const EVENT_APPEARANCE: Record<NoticeEvent, Appearance> = {
  assigned: { icon: 'person-add-outline', tone: 'primary' },
  stageChanged: { icon: 'arrow-forward', tone: 'stageDecision' },
  statusChanged: { icon: 'swap-horizontal', tone: 'warning' },
  documentAdded: { icon: 'document-attach-outline', tone: 'stageInspection' },
  noteAdded: { icon: 'chatbubble-outline', tone: 'neutral' },
};

export function getNoticeAppearance({ event, newValue }: Notice): Appearance {
  if (isStage(newValue)) {
    return {
      ...EVENT_APPEARANCE[event],
      tone: STAGE_APPEARANCE[newValue].tone,
    };
  }
  return isStatus(newValue) ? getStatusTile(newValue) : EVENT_APPEARANCE[event];
}
