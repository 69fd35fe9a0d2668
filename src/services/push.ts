import type { PushMessage, RequestBody } from '../types/api';
import type { PermissionStatus } from './permissions';
import type { Unsubscribe } from './subscription';

export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getToken(): Promise<RequestBody<'registerDevice'>>;
  /** Starts receiving. Call it after the server has registered the token; repeated calls are harmless. */
  startDelivery(): Promise<void>;
  /** Stops receiving, discards the token and clears displayed notices. Needs no network. */
  stopDelivery(): Promise<void>;
  /** Reports a push that arrives in the foreground, where the system displays nothing. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tap on a displayed notice once. A tap made while nothing listens is kept for the next listener. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}
