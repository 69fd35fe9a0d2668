import { v4 as createUuid } from 'uuid';
import type { AppLifecycle } from '../../src/services/device';
import type { PushService } from '../../src/services/push';
import type { Unsubscribe } from '../../src/services/subscription';
import type { PushMessage } from '../../src/types/api';
import { addListener, createObservable, type Observable } from './observable';
import type { FakePermission } from './permission';

type MessageListener = (message: PushMessage) => void;

export interface PushSource {
  subscribe(pushToken: string, listener: MessageListener): Unsubscribe;
}

interface FakePushOptions {
  lifecycle: AppLifecycle;
  permission: FakePermission;
  /** Without a source, messages arrive only through `deliver`. */
  source?: PushSource;
}

export interface FakePush extends PushService {
  permission: FakePermission;
  /** Every message that reached the phone, oldest first. */
  receivedMessages: PushMessage[];
  /** The messages that arrived in the background and have not been tapped. */
  displayedNotices: Observable<PushMessage[]>;
  /** Ignores `message` unless the permission is granted. */
  deliver(message: PushMessage): void;
  tapNotice(message: PushMessage): void;
}

export function createScriptedNotice(
  fields: Omit<PushMessage, 'noticeId' | 'isSilent'>,
): PushMessage {
  return { noticeId: createUuid(), isSilent: false, ...fields };
}

/** Returns 64 hexadecimal characters. */
function createPushToken(): string {
  return (createUuid() + createUuid()).replaceAll('-', '');
}

export function createFakePush({
  lifecycle,
  permission,
  source,
}: FakePushOptions): FakePush {
  const messageListeners = new Set<MessageListener>();
  const openListeners = new Set<MessageListener>();
  const receivedMessages: PushMessage[] = [];
  const displayedNotices = createObservable<PushMessage[]>([]);
  const unreportedTaps: PushMessage[] = [];
  let pushToken = createPushToken();
  let unsubscribeFromSource: Unsubscribe | undefined;

  function deliver(message: PushMessage): void {
    if (permission.getValue() !== 'granted') {
      return;
    }
    receivedMessages.push(message);
    if (lifecycle.isForeground()) {
      messageListeners.forEach(listener => listener(message));
    } else {
      displayedNotices.setValue([...displayedNotices.getValue(), message]);
    }
  }

  return {
    permission,
    receivedMessages,
    displayedNotices,
    deliver,
    tapNotice(message) {
      displayedNotices.setValue(
        displayedNotices.getValue().filter(notice => notice !== message),
      );
      if (openListeners.size === 0) {
        unreportedTaps.push(message);
      }
      openListeners.forEach(listener => listener(message));
    },
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    getToken: async () => ({ pushToken, platform: 'android' }),
    async startDelivery() {
      unsubscribeFromSource ??= source?.subscribe(pushToken, deliver);
    },
    async stopDelivery() {
      unsubscribeFromSource?.();
      unsubscribeFromSource = undefined;
      pushToken = createPushToken();
      displayedNotices.setValue([]);
    },
    onMessage: listener => addListener(messageListeners, listener),
    onOpen(listener) {
      unreportedTaps.splice(0).forEach(message => listener(message));
      return addListener(openListeners, listener);
    },
  };
}
