import { randomUUID } from 'node:crypto';
import { Agent, request } from 'undici';
import type { WebhookDelivery } from '../../control/types.ts';
import type { Store } from '../store/store.ts';
import type { Transaction } from '../store/transaction.ts';
import { createWebhookPayload } from './webhook-payload.ts';

const RETRYABLE_STATUS_CODES = [502, 503, 504];

const DELIVERY_COUNTS: Record<WebhookDelivery, number> = {
  never: 0,
  once: 1,
  twice: 2,
};

export interface WebhookTarget {
  url: string;
  secret: string;
}

/** Posts committed changes to the target asynchronously, in no guaranteed order. */
export class WebhookSender {
  readonly #store: Store;
  readonly #agent = new Agent({ connections: 20, headersTimeout: 60_000 });
  readonly #deliveryByCaseId = new Map<string, WebhookDelivery>();
  readonly #caseIdByPendingWebhook = new Map<Promise<void>, string>();
  #target?: WebhookTarget;

  constructor(store: Store) {
    this.#store = store;
  }

  setTarget(target: WebhookTarget): void {
    this.#target = target;
  }

  setDelivery(caseId: string, delivery: WebhookDelivery): void {
    this.#deliveryByCaseId.set(caseId, delivery);
  }

  sendWebhooks({ actorId, changes }: Transaction): void {
    if (!this.#target) {
      return;
    }
    const correlationId = randomUUID();
    for (const change of changes) {
      const payload = createWebhookPayload(this.#store, change, {
        actorId,
        correlationId,
      });
      const pendingWebhook = this.#deliverWebhook(
        this.#target,
        change.caseId,
        JSON.stringify(payload),
      )
        // The real CRM drops a webhook whose target is unreachable.
        .catch(() => undefined)
        .finally(() => this.#caseIdByPendingWebhook.delete(pendingWebhook));
      this.#caseIdByPendingWebhook.set(pendingWebhook, change.caseId);
    }
  }

  async waitForWebhooks(caseId: string): Promise<void> {
    for (const [pendingWebhook, pendingCaseId] of this
      .#caseIdByPendingWebhook) {
      if (pendingCaseId === caseId) {
        await pendingWebhook;
      }
    }
  }

  close(): Promise<void> {
    return this.#agent.destroy();
  }

  async #deliverWebhook(
    target: WebhookTarget,
    caseId: string,
    body: string,
  ): Promise<void> {
    const deliveryCount =
      DELIVERY_COUNTS[this.#deliveryByCaseId.get(caseId) ?? 'once'];
    for (let index = 0; index < deliveryCount; index++) {
      const statusCode = await this.#postWebhook(target, body);
      if (RETRYABLE_STATUS_CODES.includes(statusCode)) {
        await this.#postWebhook(target, body);
      }
    }
  }

  async #postWebhook(
    { url, secret }: WebhookTarget,
    body: string,
  ): Promise<number> {
    const response = await request(url, {
      dispatcher: this.#agent,
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Webhook-Secret': secret,
      },
      body,
    });
    await response.body.dump();
    return response.statusCode;
  }
}
