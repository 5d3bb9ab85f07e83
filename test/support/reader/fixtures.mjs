import { test as baseTest, expect } from '@playwright/test';

import { ChromiumReader, PHONE_OPTIONS } from './ChromiumReader.mjs';

/** Adds the fixture `reader`. An uncaught error or a network request in the page fails the test. */
export const test = baseTest.extend({
  ...PHONE_OPTIONS,
  async reader({ page }, provideFixture) {
    const reader = new ChromiumReader(page);
    await reader.loadPage();
    await provideFixture(reader);
    expect(reader.pageErrors).toEqual([]);
    expect(reader.requestedUrls).toEqual([]);
  },
});

export { expect };
