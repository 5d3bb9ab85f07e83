import { findWideContent } from '../view/wideContent';

const MEDIA_ELEMENTS = new Set([
  'img',
  'svg',
  'video',
  'audio',
  'math',
  'canvas',
]);

export function isElement(node) {
  return node.nodeType === Node.ELEMENT_NODE;
}

export function isText(node) {
  return (
    node.nodeType === Node.TEXT_NODE ||
    node.nodeType === Node.CDATA_SECTION_NODE
  );
}

export function selectContents(node) {
  const range = node.ownerDocument.createRange();
  range.selectNodeContents(node);
  return range;
}

export function collapseToStart(range) {
  const point = range.cloneRange();
  point.collapse(true);
  return point;
}

export function getStartElement({ startContainer }) {
  return isElement(startContainer)
    ? startContainer
    : startContainer.parentElement;
}

export function isSameRange(first, second) {
  return ['startContainer', 'startOffset', 'endContainer', 'endOffset'].every(
    key => first[key] === second[key],
  );
}

/** A text position at the end of `range` is outside it, because the next page starts there. */
export function containsStart(range, { startContainer, startOffset }) {
  const isAtTextEnd =
    isText(startContainer) &&
    startContainer === range.endContainer &&
    startOffset === range.endOffset;
  return range.isPointInRange(startContainer, startOffset) && !isAtTextEnd;
}

function selectRenderedContent(node, offset) {
  if (MEDIA_ELEMENTS.has(node.localName)) {
    return node.getClientRects().length > 0 ? selectContents(node) : null;
  }
  if (!isText(node) || !node.data.slice(offset).trim()) {
    return null;
  }
  const range = selectContents(node);
  range.setStart(node, offset);
  // Books hide headings from sight by positioning them far outside the page.
  const isRendered = [...range.getClientRects()].some(
    rect => rect.right > 0 && rect.bottom > 0,
  );
  return isRendered ? range : null;
}

function findLastRenderedContent(walker) {
  let content = null;
  while (walker.nextNode()) {
    content = selectRenderedContent(walker.currentNode, 0) ?? content;
  }
  return content;
}

/**
 * Returns the first displayed text or image at or after the start of `range`, or null.
 * The end of the body, which the renderer reports for a blank last page, gives the last one.
 */
export function findRenderedContent(range) {
  // Text that is scrolled out of a wide table has the coordinates of a later page.
  const wideContent = findWideContent(getStartElement(range));
  if (wideContent) {
    return selectContents(wideContent);
  }
  const { startContainer, startOffset } = range;
  const doc = startContainer.ownerDocument;
  const walker = doc.createTreeWalker(doc.body);
  if (
    startContainer === doc.body &&
    startOffset === doc.body.childNodes.length
  ) {
    return findLastRenderedContent(walker);
  }
  walker.currentNode = startContainer.childNodes[startOffset] ?? startContainer;
  let content = selectRenderedContent(
    walker.currentNode,
    isText(startContainer) ? startOffset : 0,
  );
  while (!content && walker.nextNode()) {
    content = selectRenderedContent(walker.currentNode, 0);
  }
  return content;
}
