import { createViteConfig } from './createViteConfig';

const serverPort = Number(process.env.PORT ?? 4000);

export default createViteConfig({
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  serverUrl: `http://127.0.0.1:${serverPort}`,
  crmUrl: `http://127.0.0.1:${serverPort + 2}`,
});
