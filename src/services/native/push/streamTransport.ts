import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import { createI18n } from '../../../i18n';
import type { Spec as PushStreamModule } from '../../../specs/NativePushStreamAndroid';
import tokens from '../../../theme/tokens.json';
import type { Services } from '../..';
import { createPushEvents, parsePushMessage } from './pushEvents';
import type { PushTransport } from './pushTransport';

/** PushStreamService.kt starts this task for each notice, also in the foreground. */
const MESSAGE_TASK_KEY = 'PushMessage';

interface MessageData {
  messageJson: string;
}

async function displayNotice(messageJson: string): Promise<void> {
  const message = parsePushMessage(messageJson);
  await notifee.displayNotification({
    id: message.noticeId,
    title: createI18n().t(`notifications.pushTitle.${message.event}`),
    body: message.reference,
    data: { messageJson },
    android: {
      // Notifications.kt creates both channels.
      channelId: message.isSilent ? 'silent-notices' : 'notices',
      smallIcon: 'ic_notification',
      color: tokens.light.primary,
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
  });
}

/** On Android a foreground service receives the messages, and Notifee displays them. */
export function createStreamTransport(
  stream: PushStreamModule,
  { serverUrl, lifecycle }: Pick<Services, 'serverUrl' | 'lifecycle'>,
): PushTransport {
  const events = createPushEvents();

  async function handleMessage({ messageJson }: MessageData): Promise<void> {
    if (lifecycle.isForeground()) {
      events.emitMessage(messageJson);
    } else {
      await displayNotice(messageJson);
    }
  }

  function handleTap(notification: Notification | undefined): void {
    const messageJson = notification?.data?.messageJson;
    if (typeof messageJson === 'string') {
      events.emitOpen(messageJson);
    }
  }

  async function handleNotifeeEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  AppRegistry.registerHeadlessTask(MESSAGE_TASK_KEY, () => handleMessage);
  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);

  return {
    onMessage: events.onMessage,
    onOpen(listener) {
      // A tap that starts the process precedes both event handlers.
      notifee
        .getInitialNotification()
        .then(initial => handleTap(initial?.notification));
      return events.onOpen(listener);
    },
    getToken: async () => ({
      pushToken: await stream.getToken(),
      platform: 'android',
    }),
    startDelivery: async () => stream.startStream(`${serverUrl}/push/stream`),
    stopDelivery: async () => stream.stopStream(),
  };
}
