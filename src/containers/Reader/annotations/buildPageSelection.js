/** Returns a selection that is anchored at `position` and has no text range. */
export function buildPageSelection(position, quote) {
  const { locator, progress, chapterLabel, pageLabel } = position;
  return { locatorRange: locator, quote, progress, chapterLabel, pageLabel };
}
