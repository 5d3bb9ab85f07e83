// Covers load, and a pressed control fades, with no event for a test to await.
const SETTLE_DELAY_MS = 400;

export async function captureScreen(page, options) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return page.screenshot(options);
}
