// These functions are serialised and run in a chapter's frame, so each stands alone.

/** Returns the words that lie inside the screen, measured independently of the page's own reports. */
export function readVisibleText() {
  const frame = window.frameElement.getBoundingClientRect();
  const scale = frame.width / window.frameElement.offsetWidth;
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const words = [];
  while (walker.nextNode()) {
    for (const word of walker.currentNode.data.matchAll(/\S+/g)) {
      range.setStart(walker.currentNode, word.index);
      range.setEnd(walker.currentNode, word.index + 1);
      const { left, top, width, height } = range.getBoundingClientRect();
      const x = frame.left + (left + width / 2) * scale;
      const y = frame.top + (top + height / 2) * scale;
      if (
        width > 0 &&
        x > 0 &&
        x < parent.innerWidth &&
        y > 0 &&
        y < parent.innerHeight
      ) {
        words.push(word[0]);
      }
    }
  }
  return words.join(' ');
}

/** Returns the colour of each mark drawn over the frame, and the text under it. */
export function readMarks() {
  function readCoveredText(group) {
    const first = group.firstChild.getBBox();
    const last = group.lastChild.getBBox();
    const range = document.caretRangeFromPoint(
      first.x + 1,
      first.y + first.height / 2,
    );
    const end = document.caretRangeFromPoint(
      last.x + last.width - 1,
      last.y + last.height / 2,
    );
    range.setEnd(end.startContainer, end.startOffset);
    return range.toString();
  }
  return [...window.frameElement.parentElement.querySelectorAll('svg g')].map(
    group => ({
      color: group.getAttribute('fill'),
      text: readCoveredText(group),
    }),
  );
}

export function selectElements(selectors) {
  const [first, last] = selectors.map(selector =>
    document.querySelector(selector),
  );
  document
    .getSelection()
    .setBaseAndExtent(first, 0, last, last.childNodes.length);
}
