/**
 * Flattens react-native-pdf's `tableContents` to `{label, pageNumber, depth}`.
 * `pageIdx` is 0-based, a string on iOS, and out of range for an entry without
 * a destination. `entries` is not an array when the library fails to parse it.
 */
export function flattenOutline(entries, pageCount, depth = 0) {
  if (!Array.isArray(entries)) {
    return [];
  }
  return entries.flatMap(({ title, pageIdx, children }) => {
    const label = title?.trim();
    const pageNumber = Number(pageIdx) + 1;
    if (!label || !isPageInRange(pageNumber, pageCount)) {
      return flattenOutline(children, pageCount, depth);
    }
    return [
      { label, pageNumber, depth },
      ...flattenOutline(children, pageCount, depth + 1),
    ];
  });
}

export function isPageInRange(pageNumber, pageCount) {
  return (
    Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount
  );
}

/** Returns the page number of a protocol target, or null when it has none. */
export function resolveTargetPage(target, pageCount) {
  const pageNumber = Number(target.locator ?? target.href ?? target.pageLabel);
  if (isPageInRange(pageNumber, pageCount)) {
    return pageNumber;
  }
  if (target.progress == null) {
    return null;
  }
  return Math.max(Math.round(target.progress * pageCount), 1);
}

export function resolveOpeningPage(target, pageCount) {
  return resolveTargetPage(target ?? {}, pageCount) ?? 1;
}

/** Returns the nearest page in `direction` that starts an outline entry. */
export function findChapterPage({ outline }, pageNumber, direction) {
  const startPages = outline
    .map(entry => entry.pageNumber)
    .sort((first, second) => first - second);
  const startPage =
    direction === 'next'
      ? startPages.find(candidate => candidate > pageNumber)
      : startPages.findLast(candidate => candidate < pageNumber);
  return startPage ?? null;
}

/** Prefers the first entry that starts on the page to the last one before it. */
function findChapterIndex(pdfDocument, pageNumber) {
  const startPages = pdfDocument.outline.map(entry => entry.pageNumber);
  return startPages.includes(pageNumber)
    ? startPages.indexOf(pageNumber)
    : startPages.lastIndexOf(
        findChapterPage(pdfDocument, pageNumber, 'previous'),
      );
}

/** Returns the fields of the `bookOpened` event. */
export function buildPublication({ pageCount, outline }) {
  return {
    isFixedLayout: false,
    isRightToLeft: false,
    language: null,
    pageRange: { firstLabel: '1', lastLabel: String(pageCount) },
    contents: outline.map(({ label, pageNumber, depth }, index) => ({
      id: index,
      label,
      href: String(pageNumber),
      depth,
      progress: pageNumber / pageCount,
    })),
  };
}

/** Returns the `position` of the `positionChanged` event. */
export function buildPosition(pdfDocument, pageNumber) {
  const { pageCount, outline } = pdfDocument;
  const chapterIndex = findChapterIndex(pdfDocument, pageNumber);
  return {
    locator: String(pageNumber),
    progress: pageNumber / pageCount,
    chapterId: chapterIndex === -1 ? null : chapterIndex,
    chapterLabel: outline[chapterIndex]?.label ?? null,
    minutesLeft: null,
    pageLabel: String(pageNumber),
    excerpt: '',
    hasPreviousChapter:
      findChapterPage(pdfDocument, pageNumber, 'previous') !== null,
    hasNextChapter: findChapterPage(pdfDocument, pageNumber, 'next') !== null,
    needsSwipeGesture: false,
  };
}
