import type { Spec as ApnsModule } from '../../../specs/NativeApnsIOS';
import { createPushEvents } from './pushEvents';
import type { PushTransport } from './pushTransport';

/** iOS displays the server's notifications itself. Notifee forwards their events to `apns`. */
export function createApnsTransport(apns: ApnsModule): PushTransport {
  const { emitMessage, emitOpen, onMessage, onOpen } = createPushEvents();
  apns.onMessage(emitMessage);
  apns.onOpen(emitOpen);
  apns.startEvents();

  return {
    onMessage,
    onOpen,
    getToken: async () => ({
      pushToken: await apns.registerDevice(),
      platform: 'ios',
    }),
    async startDelivery() {
      await apns.registerDevice();
    },
    stopDelivery: async () => apns.unregisterDevice(),
  };
}
