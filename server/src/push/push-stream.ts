import type { FastifyReply } from 'fastify';
import type { QueryRunner } from '../db/database.ts';
import type { ActiveDevice } from './device-store.ts';
import { listPushesAfter } from './push-store.ts';

/** One device's event stream. It uses a database connection only during a query. */
export class PushStream {
  readonly #db: QueryRunner;
  readonly #reply: FastifyReply;
  readonly #deviceId: string;
  #lastSequence: number;
  #isFlushing = false;
  #isFlushRequested = false;

  constructor(
    db: QueryRunner,
    reply: FastifyReply,
    { id, initialSequence, latestSequence }: ActiveDevice,
  ) {
    this.#db = db;
    this.#reply = reply;
    this.#deviceId = id;
    // Last-Event-ID may predate the registration, or exceed the log of a restored database.
    const lastEventId = Number(reply.sse.lastEventId ?? 0);
    this.#lastSequence = Math.max(
      initialSequence,
      Math.min(lastEventId, latestSequence),
    );
  }

  get lastSequence(): number {
    return this.#lastSequence;
  }

  async open(): Promise<void> {
    this.#reply.sse.keepAlive();
    await this.#sendEvent('ready', this.#lastSequence, {});
    this.requestFlush();
  }

  /** Flushes never overlap, because both would send the same pushes. */
  requestFlush(): void {
    this.#isFlushRequested = true;
    if (!this.#isFlushing) {
      void this.#flushWhileRequested();
    }
  }

  close(): void {
    this.#reply.sse.close();
  }

  async #flushWhileRequested(): Promise<void> {
    this.#isFlushing = true;
    try {
      while (this.#isFlushRequested) {
        this.#isFlushRequested = false;
        await this.#sendNewPushes();
      }
    } catch (error) {
      // `reconcileStreams` requests another flush.
      this.#reply.log.warn({ err: error }, 'Flushing a push stream failed');
    } finally {
      this.#isFlushing = false;
    }
  }

  async #sendNewPushes(): Promise<void> {
    const pushes = await listPushesAfter(
      this.#db,
      this.#deviceId,
      this.#lastSequence,
    );
    // A backlog arrives at once, so it alerts at most once.
    const alertingPush = pushes.find(push => !push.message.isSilent);
    for (const push of pushes) {
      await this.#sendEvent('notice', push.sequence, {
        ...push.message,
        isSilent: push !== alertingPush,
      });
    }
  }

  async #sendEvent(
    event: 'ready' | 'notice',
    sequence: number,
    data: object,
  ): Promise<void> {
    await this.#reply.sse.send({ id: String(sequence), event, data });
    this.#lastSequence = sequence;
  }
}
