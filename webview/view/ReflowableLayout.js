import 'foliate-js/paginator.js';

import { getLanguageDirection } from '../book/language';
import { appendElement } from '../book/parseChapter';
import { applyChapterAppearance, applyTouchBehavior } from './appearance';
import chapterStylesheet from './chapter.css';
import defaultStylesheet from './chapterDefaults.css';
import { adaptPublisherStyles } from './publisherStyles';
import { markWideContent } from './wideContent';

const PAGE_MARGIN = 24;
const MAX_LINE_WIDTH = 720;
const SCROLL_TOLERANCE = 2;
// The side margin is the whole gap in scroll mode and half of it in paged mode.
const MODE_ATTRIBUTES = {
  paged: { flow: 'paginated', gap: '12%' },
  scroll: { flow: 'scrolled', gap: '6.4%' },
};

/** What BookView needs to know about foliate's renderer of reflowable books. */
export class ReflowableLayout {
  renderer = document.createElement('foliate-paginator');

  constructor() {
    this.renderer.setAttribute('margin', `${PAGE_MARGIN}px`);
    this.renderer.setAttribute('max-inline-size', `${MAX_LINE_WIDTH}px`);
    // This event follows a chapter's first layout and precedes the scroll to its anchor.
    this.renderer.addEventListener('create-overlayer', () =>
      this.#fitWideContent(),
    );
    window.addEventListener('resize', () => {
      this.renderer.render();
      this.#fitWideContent();
    });
  }

  prepareDocument(doc) {
    const root = doc.documentElement;
    root.dir ||= getLanguageDirection(root.lang);
    adaptPublisherStyles(doc);
    doc.head.prepend(
      appendElement(doc.head, 'style', { textContent: defaultStylesheet }),
    );
    appendElement(doc.head, 'style', { textContent: chapterStylesheet });
  }

  styleDocument(doc, settings) {
    applyTouchBehavior(doc, settings.isAnnotationEnabled);
    applyChapterAppearance(doc, settings);
  }

  applySettings({ mode, isMotionReduced }) {
    this.renderer.toggleAttribute('animated', !isMotionReduced);
    // Setting these lays the chapter out again, even when the values are unchanged.
    this.renderer.setAttribute('flow', MODE_ATTRIBUTES[mode].flow);
    this.renderer.setAttribute('gap', MODE_ATTRIBUTES[mode].gap);
    this.#fitWideContent();
  }

  #fitWideContent() {
    for (const { doc } of this.renderer.getContents()) {
      markWideContent(doc);
    }
  }

  /** Returns whether scrolling has reached each end of the chapter. */
  getScrollLimits() {
    const { start, end, viewSize } = this.renderer;
    return {
      isAtStart: start <= SCROLL_TOLERANCE,
      isAtEnd: viewSize - end <= SCROLL_TOLERANCE,
    };
  }

  /** Returns null for the blank page that slides in before the adjacent chapter loads. */
  describeViewport({ range, fraction }) {
    const { scrolled, atEnd } = this.renderer;
    if (!scrolled && (fraction < 0 || fraction >= 1)) {
      return null;
    }
    const doc = range.startContainer.ownerDocument;
    const { writingMode, direction } = doc.defaultView.getComputedStyle(
      doc.body,
    );
    const isVertical = writingMode.startsWith('vertical');
    return {
      doc,
      visibleRange: range,
      isVertical,
      isScrolled: scrolled,
      isRightToLeft: isVertical
        ? writingMode === 'vertical-rl'
        : direction === 'rtl',
      isAtEnd: atEnd && (!scrolled || this.getScrollLimits().isAtEnd),
      needsSwipeGesture: isVertical && !scrolled,
    };
  }
}
