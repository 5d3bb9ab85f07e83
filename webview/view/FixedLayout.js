import 'foliate-js/fixed-layout.js';

import { selectContents } from '../text/ranges';
import { applyTouchBehavior } from './appearance';

/** What BookView needs to know about foliate's renderer of fixed-layout books. */
export class FixedLayout {
  renderer = document.createElement('foliate-fxl');
  #book;
  #documents = new Map();

  constructor(book) {
    this.#book = book;
  }

  prepareDocument(doc, index) {
    this.#documents.set(index, doc);
    // The renderer never unloads a page, so a long comic would keep all its images in memory.
    for (const [loadedIndex, loadedDocument] of this.#documents) {
      if (!loadedDocument.defaultView) {
        this.#book.sections[loadedIndex].unload();
        this.#documents.delete(loadedIndex);
      }
    }
  }

  styleDocument(doc) {
    applyTouchBehavior(doc, false);
    // A page without a background of its own is designed for white paper.
    doc.defaultView.frameElement.style.background = 'Canvas';
  }

  describeViewport({ index }) {
    const doc = this.#documents.get(index);
    const lastFrame = this.#documents.get(this.#book.sections.length - 1)
      ?.defaultView.frameElement;
    return {
      doc,
      visibleRange: selectContents(doc.body),
      isVertical: false,
      isScrolled: false,
      isRightToLeft: this.#book.dir === 'rtl',
      isAtEnd: lastFrame?.getClientRects().length > 0,
      needsSwipeGesture: true,
    };
  }
}
