import { build, mergeConfig, preview } from 'vite';

import {
  createApiProxy,
  createViteConfig,
} from '../../../dev/preview/baseConfig.mjs';

/** Builds the device page in production mode. */
export async function buildPreview(outputDirectory) {
  await build(
    mergeConfig(createViteConfig({ isDevelopment: false }), {
      build: { outDir: outputDirectory, emptyOutDir: false },
    }),
  );
}

/** Serves a built preview on a free port, with `apiUrl` behind /api. */
export async function servePreview(buildDirectory, apiUrl) {
  const server = await preview({
    configFile: false,
    appType: 'mpa',
    // The proxy logs an error for each socket that a closed page drops.
    logLevel: 'silent',
    build: { outDir: buildDirectory },
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: createApiProxy(apiUrl),
      // Otherwise Vite compresses the whole bundle for every launch.
      headers: { 'Content-Encoding': 'identity' },
    },
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}
