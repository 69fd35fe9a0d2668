import apn, { type ResponseFailure } from '@parse/node-apn';
import type { FastifyInstance } from 'fastify';
import type { NoticeEvent } from '../notices/models.ts';
import type { ApnsConfig } from './apns-config.ts';
import { deleteDevice } from './device-store.ts';
import type { JobPayloads } from './job-queue.ts';
import type { PushMessage } from './models.ts';
import { findPush } from './push-store.ts';

/** An alert passes through Apple and shows on the lock screen, so it names only the event and the reference. */
const ALERT_TITLES: Record<NoticeEvent, string> = {
  assigned: 'Assignment changed',
  stageChanged: 'Stage changed',
  statusChanged: 'Status changed',
  documentAdded: 'Document added',
  noteAdded: 'Note added',
};

export class ApnsSender {
  readonly #app: FastifyInstance;
  readonly #topic: string;
  readonly #provider: apn.Provider;

  /** Throws if the signing key is unreadable or invalid. */
  constructor(app: FastifyInstance, { topic, providerOptions }: ApnsConfig) {
    this.#app = app;
    this.#topic = topic;
    // The provider would retry without a delay; the job queue retries with backoff.
    this.#provider = new apn.Provider({
      ...providerOptions,
      connectionRetryLimit: 0,
    });
  }

  /** Rejects only if a retry can succeed. */
  async sendPush({
    deviceId,
    noticeId,
  }: JobPayloads['sendApnsPush']): Promise<void> {
    const { db, log } = this.#app;
    const push = await findPush(db, deviceId, noticeId);
    if (!push?.apnsToken) {
      return;
    }
    const notification = buildNotification(this.#topic, push.message);
    const { failed } = await this.#provider.send(notification, push.apnsToken);
    const [failure] = failed;
    if (!failure) {
      return;
    }
    const { status, response, error } = failure;
    const reason = response?.reason ?? error?.message;
    if (isTransientFailure(failure)) {
      throw new Error(`APNs failed with status ${status ?? 'none'}: ${reason}`);
    }
    if (status === 410) {
      await deleteDevice(db, deviceId);
    } else {
      // BadDeviceToken can also mean a wrong APNS_ENVIRONMENT, so the device stays registered.
      log.error({ status, reason, deviceId }, 'APNs rejected a push');
    }
  }

  close(): Promise<void> {
    return this.#provider.shutdown();
  }
}

function buildNotification(
  topic: string,
  message: PushMessage,
): apn.Notification {
  return new apn.Notification({
    topic,
    pushType: 'alert',
    // A repeated job replaces its alert instead of adding a second one.
    collapseId: message.noticeId,
    alert: { title: ALERT_TITLES[message.event], body: message.reference },
    sound: message.isSilent ? undefined : 'default',
    threadId: message.caseId,
    payload: { placard: message },
  });
}

/** `error` is set for a network failure, a timeout and an expired provider token. */
function isTransientFailure({ error, status = 0 }: ResponseFailure): boolean {
  return error !== undefined || status === 429 || status >= 500;
}
