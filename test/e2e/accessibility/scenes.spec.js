import axe from 'axe-core';
import { rgb as getContrastRatio } from 'wcag-contrast';

import { defineTourTests } from '../../scenes/defineTourTests';
import { DEFAULT_VARIANT, VARIANTS } from '../../scenes/variants';
import { expect } from '../../support/playwright/fixtures';
import {
  findControlFaults,
  findHorizontalOverflows,
  listTextColors,
} from './pageAudits';

const MIN_TARGET_SIZE = 44;
const AA_CONTRAST_RATIO = 4.5;
const AAA_CONTRAST_RATIO = 7;

const AXE_OPTIONS = {
  // A book's own markup is the publisher's.
  iframes: false,
  resultTypes: ['violations'],
  rules: {
    // A phone has no landmarks or heading levels, and its scroll views need no tabindex.
    'landmark-one-main': { enabled: false },
    'page-has-heading-one': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
    region: { enabled: false },
    // axe reports no result under a transparent full-screen view; see expectContrast.
    'color-contrast': { enabled: false },
  },
};

async function expectNoAxeViolation(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ content: axe.source });
  }
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(summaries).toEqual([]);
}

async function expectUsableLayout(page) {
  expect
    .soft(await page.evaluate(findControlFaults, MIN_TARGET_SIZE))
    .toEqual([]);
  expect.soft(await page.evaluate(findHorizontalOverflows)).toEqual([]);
}

async function expectContrast(page, minRatio) {
  const texts = await page.evaluate(listTextColors);
  const lowContrastTexts = texts.filter(
    ({ color, background }) => getContrastRatio(color, background) < minRatio,
  );
  expect.soft(lowContrastTexts).toEqual([]);
}

defineTourTests(DEFAULT_VARIANT, async ({ page }) => {
  await expectUsableLayout(page);
  await expectContrast(page, AA_CONTRAST_RATIO);
  await expectNoAxeViolation(page);
});

// Color and layout are independent, so one pass checks both.
const DARK_LARGE_TEXT = {
  name: 'dark-large-text',
  deviceOptions: {
    ...VARIANTS.dark.deviceOptions,
    ...VARIANTS.largeText.deviceOptions,
  },
};

defineTourTests(DARK_LARGE_TEXT, async ({ page }) => {
  await expectUsableLayout(page);
  await expectContrast(page, AA_CONTRAST_RATIO);
});

// Switching the color scheme in each scene costs less than a second pass.
defineTourTests(VARIANTS.highContrastLight, async app => {
  await expectContrast(app.page, AAA_CONTRAST_RATIO);
  const { colorScheme } = await app.device.getState();
  await app.device.setState({
    colorScheme: colorScheme === 'dark' ? 'light' : 'dark',
  });
  await app.waitUntilRendered({ isLoading: false });
  await expectContrast(app.page, AAA_CONTRAST_RATIO);
});
