import path from 'node:path';

import babel from '@babel/core';
import { normalizePath, transformWithOxc } from 'vite';

import babelConfig from '../../babel.config.js';
import { PROJECT_DIRECTORY } from '../../scripts/paths.mjs';

// `.web.js` selects the libraries' own browser files; the project has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };
const BABEL_INPUT_PATTERN = /reanimated|gesture-handler|worklet|\.sql/;

/** Compiles JSX in .js files, after the Babel plugins that Metro also applies. */
function createSourcePlugin() {
  async function applyBabelPlugins(source, filename) {
    const result = await babel.transformAsync(source, {
      filename,
      cwd: PROJECT_DIRECTORY,
      configFile: false,
      parserOpts: { plugins: ['jsx'] },
      plugins: babelConfig.plugins,
      retainLines: true,
    });
    return result.code;
  }

  return {
    name: 'project-source',
    enforce: 'pre',
    transform: {
      filter: { id: `${normalizePath(PROJECT_DIRECTORY)}/{src,dev}/**/*.js` },
      async handler(source, filename) {
        const code = BABEL_INPUT_PATTERN.test(source)
          ? await applyBabelPlugins(source, filename)
          : source;
        return transformWithOxc(code, filename, { lang: 'jsx' });
      },
    },
  };
}

/** Serves the API under /api on the preview's origin, so the server needs no CORS rules. */
export function createApiProxy(apiUrl) {
  return {
    '/api/': {
      target: apiUrl,
      ws: true,
      rewrite: requestPath => requestPath.replace('/api', ''),
    },
  };
}

export function createViteConfig({ isDevelopment }) {
  return {
    configFile: false,
    root: path.join(PROJECT_DIRECTORY, 'dev/preview'),
    appType: 'mpa',
    clearScreen: false,
    logLevel: 'warn',
    plugins: [createSourcePlugin()],
    define: { __DEV__: String(isDevelopment), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      // Metro's export condition. `browser` would select LegendList's separate DOM implementation.
      conditions: ['react-native'],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // The default is the build's input, which omits the control panel.
      entries: ['*.html'],
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: path.join(PROJECT_DIRECTORY, 'dev/preview/device.html'),
        // Libraries contain 'use client' directives and test for optional react-native exports.
        checks: {
          importIsUndefined: false,
          moduleLevelDirective: false,
          pluginTimings: false,
        },
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
