import { constants } from 'node:zlib';
import fastifyCompress from '@fastify/compress';
import fastifyPlugin from 'fastify-plugin';

/** A smaller body fits in TCP's initial congestion window, so compressing it saves no round trip. */
const MIN_COMPRESSED_BYTES = 8 * 1024;

/** Up to this size, setting up a zlib stream occupies the event loop for longer than compressing does. */
const MAX_SYNCHRONOUS_BYTES = 64 * 1024;

export const compressionPlugin = fastifyPlugin(async app => {
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    syncThreshold: MAX_SYNCHRONOUS_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
});
