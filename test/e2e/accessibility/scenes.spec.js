import AxeBuilder from '@axe-core/playwright';

import { defineTourTests } from '../../scenes/defineTourTests';
import { DEFAULT_VARIANT, VARIANTS } from '../../scenes/variants';
import { expect } from '../../support/playwright/fixtures';
import { findControlFaults, findHorizontalOverflows } from './pageAudits';

const MIN_TARGET_SIZE = 44;

// A phone has no landmarks and no heading levels, and it removes a hidden view
// from the focus order and scrolls a list without any attribute.
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'landmark-one-main',
  'page-has-heading-one',
  'region',
  'scrollable-region-focusable',
];

function createAxe(page) {
  // The default mode opens a second page for every analysis.
  return new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] });
}

async function findViolations(axe) {
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** `findFaults(page)` resolves to the faults of the scene on screen. */
function defineAudit(variant, findFaults) {
  defineTourTests(variant, async (page, sceneName) => {
    expect.soft(await findFaults(page), sceneName).toEqual([]);
  });
}

defineAudit(DEFAULT_VARIANT, async page => [
  ...(await page.evaluate(findControlFaults, MIN_TARGET_SIZE)),
  ...(await page.evaluate(findHorizontalOverflows)),
  ...(await findViolations(createAxe(page).disableRules(BROWSER_ONLY_RULES))),
]);

defineAudit(VARIANTS.dark, page =>
  findViolations(createAxe(page).withRules('color-contrast')),
);

defineAudit(VARIANTS.highContrastLight, page =>
  findViolations(
    createAxe(page).withRules(['color-contrast', 'color-contrast-enhanced']),
  ),
);

defineAudit(VARIANTS.largeText, async page => [
  ...(await page.evaluate(findControlFaults, MIN_TARGET_SIZE)),
  ...(await page.evaluate(findHorizontalOverflows)),
]);
