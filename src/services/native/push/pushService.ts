import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Services } from '../..';
import NativeApnsIOS from '../../../specs/NativeApnsIOS';
import NativePushStreamAndroid from '../../../specs/NativePushStreamAndroid';
import type { PermissionStatus } from '../../permissions';
import type { PushService } from '../../push';
import { createApnsTransport } from './apnsTransport';
import type { PushTransport } from './pushTransport';
import { createStreamTransport } from './streamTransport';

const PERMISSION_REQUESTED_KEY = 'pushPermissionRequested';
const ANDROID_13_API_LEVEL = 33;

type PushDependencies = Pick<Services, 'serverUrl' | 'lifecycle' | 'storage'>;

function createTransport(dependencies: PushDependencies): PushTransport {
  if (NativeApnsIOS) {
    return createApnsTransport(NativeApnsIOS);
  }
  if (NativePushStreamAndroid) {
    return createStreamTransport(NativePushStreamAndroid, dependencies);
  }
  throw new Error('Neither ApnsIOS nor PushStreamAndroid is registered');
}

export function createPushService(dependencies: PushDependencies): PushService {
  const { storage } = dependencies;
  const transport = createTransport(dependencies);

  /** From Android 13, Notifee reports a permission that was never requested as denied. */
  async function isAndroidPromptPending(): Promise<boolean> {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= ANDROID_13_API_LEVEL &&
      (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null
    );
  }

  async function getPermission(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
      default:
        return 'granted';
    }
  }

  return {
    ...transport,
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    async stopDelivery() {
      await transport.stopDelivery();
      await notifee.cancelDisplayedNotifications();
    },
  };
}
