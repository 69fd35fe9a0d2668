import type { IncomingMessage } from 'node:http';
import { fileURLToPath, URL } from 'node:url';
import type { InlineConfig, ProxyOptions } from 'vite';
import { AIRPLANE_MODE_COOKIE } from './airplaneMode.mts';

// The UI libraries publish their browser builds as `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

interface PreviewOptions {
  port: number;
  serverUrl: string;
  crmUrl: string;
}

function createProxyOptions(target: string): ProxyOptions {
  return {
    target,
    changeOrigin: true,
    rewrite: path => path.replace(/^\/\w+/, ''),
  };
}

function dropInAirplaneMode(request: IncomingMessage): false | undefined {
  if (!request.headers.cookie?.includes(AIRPLANE_MODE_COOKIE)) {
    return undefined;
  }
  request.socket.destroy();
  return false;
}

export function createViteConfig({
  port,
  serverUrl,
  crmUrl,
}: PreviewOptions): InlineConfig {
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    clearScreen: false,
    define: { global: 'globalThis', __DEV__: true },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    server: {
      host: 'localhost',
      port,
      strictPort: true,
      proxy: {
        '/api/': {
          ...createProxyOptions(serverUrl),
          bypass: dropInAirplaneMode,
        },
        '/crm/': createProxyOptions(crmUrl),
      },
    },
  };
}

const serverPort = Number(process.env.PORT ?? 4000);

export default createViteConfig({
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  serverUrl: `http://127.0.0.1:${serverPort}`,
  crmUrl: `http://127.0.0.1:${serverPort + 2}`,
});
