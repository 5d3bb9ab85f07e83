const WIDE_CONTENT_ATTRIBUTE = 'data-wide-content';

const WIDTH_TOLERANCE = 4;

function isWiderThanContainer(element) {
  let container = element.parentElement;
  // An inline element has no clientWidth.
  while (container.clientWidth === 0 && container.parentElement) {
    container = container.parentElement;
  }
  return element.scrollWidth > container.clientWidth + WIDTH_TOLERANCE;
}

/** Marks the tables and formulas that would overprint the next page; chapter.css makes them scroll. */
export function markWideContent(doc) {
  const elements = [...doc.querySelectorAll(':is(table, math):not(table *)')];
  // Measuring all before marking any costs one layout.
  const wideElements = new Set(elements.filter(isWiderThanContainer));
  for (const element of elements) {
    element.toggleAttribute(WIDE_CONTENT_ATTRIBUTE, wideElements.has(element));
  }
}

export function findWideContent(element) {
  return element.closest(`[${WIDE_CONTENT_ATTRIBUTE}]`);
}
