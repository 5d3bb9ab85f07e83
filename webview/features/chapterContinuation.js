import { appendElement } from '../book/parseChapter';
import { findAdjacentSection } from '../navigation/destinations';
import { enqueueTask } from '../taskQueue';
import stylesheet from './nextChapterButton.css';

const OVERSCROLL_DISTANCE = 60;

/** The button follows <body> in a shadow root, so it changes no CFI and takes none of the book's styles. */
function appendButton(doc, label, onClick) {
  const host = appendElement(doc.documentElement, 'div');
  host.style.all = 'unset';
  const shadowRoot = host.attachShadow({ mode: 'open' });
  appendElement(shadowRoot, 'style', { textContent: stylesheet });
  const button = appendElement(appendElement(shadowRoot, 'div'), 'button', {
    textContent: label,
  });
  button.addEventListener('click', event => {
    event.stopPropagation();
    onClick();
  });
  return host;
}

/** In scroll mode the renderer stops at each end of a chapter. Dragging past it, or a button, continues. */
export function enableChapterContinuation({ book, view, labels }) {
  if (book.isFixedLayout) {
    return;
  }
  let buttonHost = null;
  let drag = null;

  function updateButton() {
    buttonHost?.style.setProperty(
      'display',
      view.settings.mode === 'scroll' ? 'block' : 'none',
    );
  }

  function handleTouchStart({ changedTouches: [{ screenX, screenY }] }) {
    drag = view.location?.isScrolled
      ? { screenX, screenY, ...view.layout.getScrollLimits() }
      : null;
  }

  function handleTouchEnd({ changedTouches: [touch] }) {
    if (!drag || view.hasSelection()) {
      return;
    }
    const forwardDistance = view.location.isVertical
      ? touch.screenX - drag.screenX
      : drag.screenY - touch.screenY;
    if (drag.isAtEnd && forwardDistance > OVERSCROLL_DISTANCE) {
      enqueueTask(() => view.turnPage('next'));
    } else if (drag.isAtStart && forwardDistance < -OVERSCROLL_DISTANCE) {
      enqueueTask(() => view.turnPage('previous'));
    }
    drag = null;
  }

  function addTouchListeners(doc) {
    doc.addEventListener('touchstart', handleTouchStart);
    doc.addEventListener('touchend', handleTouchEnd);
  }

  addTouchListeners(document);
  view.events.on('settings', updateButton);
  view.events.on('load', doc => {
    const index = findAdjacentSection(book, view.getSectionIndex(doc), 1);
    const openNextSection = () =>
      enqueueTask(() => view.moveTo({ index }, 'turn'));
    buttonHost =
      index === null
        ? null
        : appendButton(doc, labels.nextChapter, openNextSection);
    updateButton();
    addTouchListeners(doc);
  });
}
