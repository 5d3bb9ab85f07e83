import { isElement, isText } from './ranges';

export const BLOCK_SELECTOR =
  'address,article,aside,blockquote,body,caption,dd,div,dt,figcaption,figure,footer,h1,h2,h3,h4,h5,h6,header,li,p,pre,section,td,th';

const BLOCK_ELEMENTS = new Set(BLOCK_SELECTOR.split(','));
// `case` is the branch of epub:switch that is not displayed; `rt` and `rp` would split the words that they gloss.
const IGNORED_ELEMENTS = new Set(
  'annotation,annotation-xml,case,desc,metadata,rp,rt,style,title'.split(','),
);

const textIndexes = new WeakMap();

/** Returns the index of the first item that satisfies `isAfter`, or `items.length`. */
function bisectItems(items, isAfter) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isAfter(items[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/**
 * The text of an element as one string, with a line feed around each block.
 * Converts between DOM ranges and spans, which are `{ start, end }` offsets in that string.
 */
export class TextIndex {
  text = '';
  /** One `{ node, start }` for each text node, in document order. */
  segments = [];
  #root;
  #displayedShare;

  constructor(root) {
    this.#root = root;
    this.#addChildren(root);
  }

  #addChildren(parent) {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (isText(node)) {
        this.segments.push({ node, start: this.text.length });
        this.text += node.data.replace(/[\n\r\t]/g, ' ');
      } else if (node.localName === 'br') {
        this.text += ' ';
      } else if (isElement(node) && !IGNORED_ELEMENTS.has(node.localName)) {
        const separator = BLOCK_ELEMENTS.has(node.localName) ? '\n' : '';
        this.text += separator;
        this.#addChildren(node);
        this.text += separator;
      }
    }
  }

  #getOffset(container, offset) {
    const point = this.#root.ownerDocument.createRange();
    point.setStart(container, offset);
    const index = bisectItems(
      this.segments,
      ({ node }) => point.comparePoint(node, node.length) >= 0,
    );
    const segment = this.segments[index];
    if (!segment) {
      return this.text.length;
    }
    return segment.start + (segment.node === container ? offset : 0);
  }

  getStart(range) {
    return this.#getOffset(range.startContainer, range.startOffset);
  }

  getSpan(range) {
    return {
      start: this.getStart(range),
      end: this.#getOffset(range.endContainer, range.endOffset),
    };
  }

  /** Returns the share of the text that precedes `range`, from 0 to 1. */
  getFraction(range) {
    const start = this.getStart(range);
    const firstCharacterOffset = this.text.search(/\S/);
    return firstCharacterOffset < 0 || start <= firstCharacterOffset
      ? 0
      : start / this.text.length;
  }

  /** Returns the share of `text` that remains when the source's indentation collapses. */
  getDisplayedShare() {
    this.#displayedShare ??=
      this.text.replace(/\s{2,}/g, ' ').length / Math.max(this.text.length, 1);
    return this.#displayedShare;
  }

  #getBoundary(offset) {
    const index = bisectItems(this.segments, ({ start }) => start > offset);
    const segment = this.segments[index - 1];
    return segment
      ? [segment.node, Math.min(offset - segment.start, segment.node.length)]
      : [this.#root, 0];
  }

  createRange({ start, end }) {
    const range = this.#root.ownerDocument.createRange();
    range.setStart(...this.#getBoundary(start));
    range.setEnd(...this.#getBoundary(end));
    return range;
  }

  /** Splits a span at block boundaries and trims each part. */
  splitSpan({ start, end }) {
    return [...this.text.slice(start, end).matchAll(/\S(?:.*\S)?/g)].map(
      match => ({
        start: start + match.index,
        end: start + match.index + match[0].length,
      }),
    );
  }

  /** Returns the text of a span with single spaces, and `blockSeparator` between its blocks. */
  getText(span, blockSeparator = ' ') {
    return this.splitSpan(span)
      .map(({ start, end }) => this.text.slice(start, end).replace(/ +/g, ' '))
      .join(blockSeparator);
  }
}

export function getTextIndex(doc) {
  if (!textIndexes.has(doc)) {
    textIndexes.set(doc, new TextIndex(doc.body));
  }
  return textIndexes.get(doc);
}
