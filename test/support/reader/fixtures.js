import { test as baseTest, expect } from '@playwright/test';

import { parsePageMessage } from '../../../src/containers/Reader/viewer/parsePageMessage';
import { ChromiumReader, PHONE_OPTIONS } from './ChromiumReader.mjs';

/** Adds the fixture `reader`. An uncaught error, a network request or a message that the app would reject fails the test. */
export const test = baseTest.extend({
  // A new browser context costs more than most of these tests, and the page stores nothing.
  sharedReader: [
    async ({ browser }, provideFixture) => {
      const context = await browser.newContext(PHONE_OPTIONS);
      const reader = new ChromiumReader(await context.newPage());
      await reader.connectBridge();
      await provideFixture(reader);
      await context.close();
    },
    { scope: 'worker' },
  ],

  async reader({ sharedReader: reader }, provideFixture) {
    await reader.page.setViewportSize(PHONE_OPTIONS.viewport);
    await reader.loadPage();
    await provideFixture(reader);
    expect(reader.pageErrors).toEqual([]);
    expect(reader.requestedUrls).toEqual([]);
    reader.messages.forEach(message =>
      parsePageMessage(JSON.stringify(message)),
    );
  },
});

export { expect };
