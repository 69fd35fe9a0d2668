import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { InlineConfig } from 'vite';
import {
  createControlClient,
  type ControlClient,
} from '../../../server/dev/control/client';
import { startTestStack, type StackEnvironment } from '../testStack';

export interface Preview {
  url: string;
  crm: ControlClient;
  stop(): Promise<void>;
}

/** The stack needs the preview's port before the preview can start. */
async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a seeded stack and serves a build of the preview, which later edits to the source do not affect. */
export async function startPreview(
  environment: StackEnvironment = {},
): Promise<Preview> {
  // These are ES modules, which a static import would convert to CommonJS.
  const { build, preview } = await import('vite');
  const { createViteConfig } =
    await import('../../../dev/preview/vite.config.mts');

  const port = await findFreePort();
  const stack = await startTestStack({
    ...environment,
    PREVIEW_PORT: String(port),
  });
  const outputDirectory = await mkdtemp(join(tmpdir(), 'placard-preview-'));
  const config: InlineConfig = {
    ...createViteConfig({ ...stack, port }),
    configFile: false,
    logLevel: 'error',
    preview: { port },
    build: { outDir: outputDirectory, minify: false },
  };

  // A development build keeps React's warnings, which tests treat as failures.
  process.env.NODE_ENV = 'development';
  await build(config);
  const previewServer = await preview(config);

  return {
    url: `http://localhost:${port}`,
    crm: createControlClient(stack.crmUrl),
    async stop() {
      await previewServer.close();
      await stack.stop();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
