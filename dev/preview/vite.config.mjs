// The dev server. dev/start.mjs sets API_URL and PREVIEW_PORT.
import path from 'node:path';

import { createLogger, mergeConfig } from 'vite';

import { PROJECT_DIRECTORY } from '../../scripts/paths.mjs';
import { createApiProxy, createViteConfig } from './baseConfig.mjs';

const { API_URL, PREVIEW_PORT } = process.env;
const logger = createLogger('warn', { allowClearScreen: false });

// Each relaunch drops the app's WebSocket, which the proxy reports with a stack trace.
function logUnlessSocketError(message, options) {
  if (!message.includes('ws proxy')) {
    logger.error(message, options);
  }
}

export default mergeConfig(createViteConfig({ isDevelopment: true }), {
  cacheDir: path.join(PROJECT_DIRECTORY, `node_modules/.vite-${PREVIEW_PORT}`),
  customLogger: { ...logger, error: logUnlessSocketError },
  server: {
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: createApiProxy(API_URL),
  },
});
