import type { NoticeEvent } from '../../src/types/api';

export const NOTICE_LABELS: Record<NoticeEvent, string> = {
  assigned: 'Case assigned',
  stageChanged: 'Stage changed',
  statusChanged: 'Status changed',
  documentAdded: 'Document added',
  noteAdded: 'Note added',
};
