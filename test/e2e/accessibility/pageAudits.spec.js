import { expect, test } from '../../support/playwright/fixtures';
import {
  findControlFaults,
  findHorizontalOverflows,
  listTextColors,
} from './pageAudits';

/** Opens Welcome and applies `declarations` to its Sign in button. */
async function openRestyledButton(openDevice, declarations) {
  const { page } = await openDevice();
  await page.addStyleTag({
    content: `#root [aria-label="Sign in"] { ${declarations} }`,
  });
  return page;
}

test('findControlFaults reports a small target', async ({ openDevice }) => {
  const page = await openRestyledButton(
    openDevice,
    'min-height: 0; height: 40px; width: 100px;',
  );

  const faults = await page.evaluate(findControlFaults, 44);

  expect(faults).toEqual(['Sign in has width=100, height=40']);
});

test('findHorizontalOverflows reports text that leaves its button', async ({
  openDevice,
}) => {
  const page = await openRestyledButton(openDevice, '* { translate: 300px; }');

  const faults = await page.evaluate(findHorizontalOverflows);

  expect(faults).toEqual(['"Sign in" overflows horizontally']);
});

test('listTextColors reads the background of the nearest view', async ({
  openDevice,
}) => {
  const page = await openRestyledButton(
    openDevice,
    'background: rgb(1 2 3) !important; transition: none;',
  );

  const texts = await page.evaluate(listTextColors);

  expect(texts).toContainEqual({
    text: 'Sign in',
    color: [255, 255, 255],
    background: [1, 2, 3],
  });
});
