import mitt from 'mitt';

import { getElementLanguage } from '../book/language';
import { enqueueTask } from '../taskQueue';
import {
  collapseToStart,
  containsStart,
  findRenderedContent,
  isSameRange,
} from '../text/ranges';
import { applyPageAppearance } from './appearance';
import { FixedLayout } from './FixedLayout';
import { ReflowableLayout } from './ReflowableLayout';

// The renderer takes a range or a fraction of the section as its anchor.
const SECTION_START = 0;
const SECTION_END = 1;

/**
 * Displays a book and tracks the reading position. `events` emits:
 * - `load` with a chapter's document, before its first layout;
 * - `settings` after the settings changed;
 * - `relocate` with the reason, after `location` changed.
 */
export class BookView {
  events = mitt();
  /** The layout's viewport description, with the section `index` and the reading position as the collapsed range `point`. */
  location = null;
  settings;
  layout;
  #book;
  #sectionIndexes = new WeakMap();
  #lastRelocation = null;
  #isMoving = false;

  constructor(book, settings, title) {
    this.#book = book;
    this.layout = book.isFixedLayout
      ? new FixedLayout(book)
      : new ReflowableLayout();
    const { renderer } = this.layout;
    renderer.addEventListener('load', ({ detail }) => this.#handleLoad(detail));
    renderer.addEventListener('relocate', ({ detail }) =>
      this.#handleRelocation(detail),
    );
    renderer.open(book);
    this.applySettings(settings);
    document.title = title;
    document.documentElement.lang = book.language ?? '';
    document.body.append(renderer);
  }

  applySettings(settings) {
    this.settings = settings;
    applyPageAppearance(settings);
    if (this.location) {
      this.layout.styleDocument(this.location.doc, settings);
      this.events.emit('settings');
    }
    this.layout.applySettings?.(settings);
  }

  /** Shows the range that `findRange` returns for the document of section `index`, or the section's start. */
  async moveTo({ index, findRange }, reason) {
    let range = null;
    function findAnchor(doc) {
      range = findRange?.(doc);
      return range
        ? (findRenderedContent(range) ?? SECTION_END)
        : SECTION_START;
    }

    this.#isMoving = true;
    try {
      await this.layout.renderer.goTo({ index, anchor: findAnchor });
    } finally {
      this.#isMoving = false;
    }
    this.#setLocation(
      this.layout.describeViewport(this.#lastRelocation),
      reason,
      range,
    );
  }

  turnPage(direction) {
    const forwardSide = this.location.isRightToLeft ? 'left' : 'right';
    const { renderer } = this.layout;
    return direction === 'next' || direction === forwardSide
      ? renderer.next()
      : renderer.prev();
  }

  isVisible(range) {
    const { visibleRange, point } = this.location;
    // In scroll mode the renderer's range can omit the top line, which holds the reading position.
    return (
      containsStart(visibleRange, range) ||
      isSameRange(point, collapseToStart(range))
    );
  }

  hasSelection() {
    return this.location?.doc.getSelection()?.type === 'Range';
  }

  /** Returns the range of `locator` when it lies in the displayed section, or null. */
  findDisplayedRange(locator) {
    const { index, doc } = this.location;
    const destination = this.#book.resolveLocator(locator);
    return destination?.index === index ? destination.findRange(doc) : null;
  }

  /** A fixed-layout spread shows two documents, so this can differ from `location.index`. */
  getSectionIndex(doc) {
    return this.#sectionIndexes.get(doc);
  }

  #handleLoad({ doc, index }) {
    this.#sectionIndexes.set(doc, index);
    doc.defaultView.frameElement.title = document.title;
    doc.documentElement.lang =
      getElementLanguage(doc.body) ?? this.#book.language ?? '';
    this.layout.prepareDocument(doc, index);
    this.layout.styleDocument(doc, this.settings);
    this.events.emit('load', doc);
  }

  #handleRelocation(relocation) {
    this.#lastRelocation = relocation;
    const viewport = this.#isMoving
      ? null
      : this.layout.describeViewport(relocation);
    if (!viewport && relocation.reason === 'snap') {
      // A swipe has left the chapter, and commands must wait until the renderer has loaded the adjacent one.
      enqueueTask(() => this.layout.renderer.waitUntilUnlocked());
    }
    if (!viewport || this.#isUnchanged(viewport)) {
      return;
    }
    if (relocation.reason !== 'anchor') {
      this.#setLocation(viewport, 'turn');
    } else if (viewport.doc === this.location.doc) {
      this.#handleReflow(viewport);
    }
  }

  #isUnchanged({ visibleRange, isAtEnd, isScrolled }) {
    const { location } = this;
    return (
      isSameRange(visibleRange, location.visibleRange) &&
      isAtEnd === location.isAtEnd &&
      isScrolled === location.isScrolled
    );
  }

  #handleReflow({ visibleRange }) {
    const { point } = this.location;
    // The renderer's own anchor differs from `point` after a cancelled swipe or a turn into the previous chapter.
    if (!containsStart(visibleRange, point)) {
      this.#isMoving = true;
      this.layout.renderer.scrollToAnchor(
        findRenderedContent(point) ?? SECTION_END,
      );
      this.#isMoving = false;
    }
    this.#setLocation(
      this.layout.describeViewport(this.#lastRelocation),
      'reflow',
      point,
    );
  }

  #setLocation(viewport, reason, range) {
    const start = range ?? viewport.visibleRange;
    const point = collapseToStart(findRenderedContent(start) ?? start);
    this.location = { ...viewport, index: this.#lastRelocation.index, point };
    this.events.emit('relocate', reason);
  }
}
