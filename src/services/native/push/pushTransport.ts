import type { PushService } from '../../push';

/** The part of `PushService` that differs between iOS and Android. */
export type PushTransport = Omit<
  PushService,
  'getPermission' | 'requestPermission'
>;
