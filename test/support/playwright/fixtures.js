import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { connectLibrary } from '../server/connectLibrary';
import { startTestServer } from '../server/startTestServer.mjs';
import { launchDevice } from './launchDevice.mjs';
import { buildPreview, servePreview } from './previewServer.mjs';

const PHONE_VIEWPORT = { width: 390, height: 844 };

// Playwright requires a fixture to destructure its first parameter.
// eslint-disable-next-line no-empty-pattern
async function provideWorkerResources({}, provide) {
  const server = await startTestServer();
  const buildDirectory = await mkdtemp(
    path.join(tmpdir(), 'civic-shelf-preview-'),
  );
  await buildPreview(buildDirectory);
  await provide({ server, buildDirectory });
  await rm(buildDirectory, { recursive: true });
}

const test = baseTest.extend({
  workerResources: [provideWorkerResources, { scope: 'worker' }],

  isSeeded: [false, { option: true }],

  async library({ workerResources, isSeeded }, provide) {
    const { server } = workerResources;
    await provide(connectLibrary(await server.resetLibrary({ isSeeded })));
  },

  async previewUrl({ workerResources, library }, provide) {
    const server = await servePreview(
      workerResources.buildDirectory,
      library.apiUrl,
    );
    await provide(server.url);
    await server.close();
  },

  /** Each call opens a phone with its own storage. An uncaught error in the page fails the test. */
  async openDevice({ browser, previewUrl }, provide) {
    const contexts = [];
    const pageErrors = [];

    await provide(async ({ viewport = PHONE_VIEWPORT, ...options } = {}) => {
      const context = await browser.newContext({ viewport, hasTouch: true });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        pageErrors.push(error.stack || error.message),
      );
      return launchDevice(page, { previewUrl, ...options });
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect, test };
