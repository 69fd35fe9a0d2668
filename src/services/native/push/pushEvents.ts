import type { PushMessage } from '../../../types/api';
import type { PushService } from '../../push';

type MessageListener = (message: PushMessage) => void;

interface PushEvents extends Pick<PushService, 'onMessage' | 'onOpen'> {
  emitMessage(messageJson: string): void;
  emitOpen(messageJson: string): void;
}

export function parsePushMessage(messageJson: string): PushMessage {
  return JSON.parse(messageJson) as PushMessage;
}

export function createPushEvents(): PushEvents {
  const messageListeners = new Set<MessageListener>();
  const openListeners = new Set<MessageListener>();
  // Android can report one tap both as an event and as the initial notification.
  const openedNoticeIds = new Set<string>();
  const pendingTaps: PushMessage[] = [];

  return {
    emitMessage(messageJson) {
      const message = parsePushMessage(messageJson);
      messageListeners.forEach(listener => listener(message));
    },

    emitOpen(messageJson) {
      const message = parsePushMessage(messageJson);
      if (openedNoticeIds.has(message.noticeId)) {
        return;
      }
      openedNoticeIds.add(message.noticeId);
      if (openListeners.size === 0) {
        pendingTaps.push(message);
      }
      openListeners.forEach(listener => listener(message));
    },

    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },

    onOpen(listener) {
      openListeners.add(listener);
      pendingTaps.splice(0).forEach(message => listener(message));
      return () => openListeners.delete(listener);
    },
  };
}
