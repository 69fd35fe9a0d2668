import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { InlineConfig } from 'vite';
import { createViteConfig } from '../../../dev/preview/createViteConfig';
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
  // Vite is an ES module, which tsx would break by converting it for a static import.
  const { build, preview } = await import('vite');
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
