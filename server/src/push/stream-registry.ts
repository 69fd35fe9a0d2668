import type { FastifyReply } from 'fastify';
import type { QueryRunner } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import { listDevicesById, type ActiveDevice } from './device-store.ts';
import { PushStream } from './push-stream.ts';

export const HEARTBEAT_INTERVAL_MS = 25_000;

/** This instance's open streams, at most one per device. */
export class StreamRegistry {
  readonly #db: QueryRunner;
  readonly #streamsByDeviceId = new Map<string, PushStream>();
  #isClosed = false;

  constructor(db: QueryRunner) {
    this.#db = db;
  }

  async openStream(device: ActiveDevice, reply: FastifyReply): Promise<void> {
    if (this.#isClosed) {
      throw new HttpError('unavailable', 'The server is shutting down');
    }
    if (!reply.sse.isConnected) {
      return;
    }
    // The previous stream is usually half-open, after a change of network.
    this.#streamsByDeviceId.get(device.id)?.close();
    const stream = new PushStream(this.#db, reply, device);
    this.#streamsByDeviceId.set(device.id, stream);
    reply.sse.onClose(() => this.#streamsByDeviceId.delete(device.id));
    await stream.open();
  }

  flushStream(deviceId: string): void {
    this.#streamsByDeviceId.get(deviceId)?.requestFlush();
  }

  /** With one query, closes the streams whose session ended and flushes those that missed a notification. */
  async reconcileStreams(): Promise<void> {
    const streams = new Map(this.#streamsByDeviceId);
    if (streams.size === 0) {
      return;
    }
    const devices = await listDevicesById(this.#db, [...streams.keys()]);
    const devicesById = new Map(devices.map(device => [device.id, device]));
    for (const [deviceId, stream] of streams) {
      const device = devicesById.get(deviceId);
      if (!device) {
        stream.close();
      } else if (device.latestSequence > stream.lastSequence) {
        stream.requestFlush();
      }
    }
  }

  close(): void {
    this.#isClosed = true;
    this.#streamsByDeviceId.forEach(stream => stream.close());
  }
}
