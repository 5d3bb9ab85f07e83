import { enqueueTask } from '../taskQueue';
import { getStartElement, selectContents } from '../text/ranges';
import { BLOCK_SELECTOR } from '../text/TextIndex';

const TEXT_BLOCKS = 'h1, h2, h3, h4, h5, h6, p, li, dt, dd, pre, figcaption';

function makeFocusable(element) {
  if (!element.hasAttribute('tabindex')) {
    element.setAttribute('tabindex', '-1');
  }
}

/** Keeps the reading position and the screen reader's focus on the same block. */
export function enableScreenReaderSupport({ view }) {
  let focusedElement = null;

  // A page learns where a screen reader is only when the element there can take DOM focus.
  function makeBlocksFocusable(doc) {
    if (view.settings.isScreenReaderEnabled) {
      doc.querySelectorAll(TEXT_BLOCKS).forEach(makeFocusable);
    }
  }

  function followFocus(event) {
    // The renderer would scroll to the start of the element and report a reflow.
    event.stopPropagation();
    const element = event.target;
    const doc = element.ownerDocument;
    const isFollowed =
      view.settings.isScreenReaderEnabled || element.matches(':focus-visible');
    if (
      isFollowed &&
      element !== focusedElement &&
      doc.body.contains(element)
    ) {
      focusedElement = element;
      const destination = {
        index: view.getSectionIndex(doc),
        findRange: () => selectContents(element),
      };
      // A link's own jump can unload the chapter before this task runs.
      enqueueTask(() => doc.defaultView && view.moveTo(destination, 'turn'));
    }
  }

  function focusPosition() {
    focusedElement = getStartElement(view.location.point).closest(
      BLOCK_SELECTOR,
    );
    makeFocusable(focusedElement);
    focusedElement.focus({ preventScroll: true });
  }

  view.events.on('load', doc => {
    makeBlocksFocusable(doc);
    doc.addEventListener('focusin', followFocus, { capture: true });
  });
  view.events.on('settings', () => makeBlocksFocusable(view.location.doc));
  view.events.on('relocate', reason => {
    const isNewChapter = focusedElement?.ownerDocument !== view.location.doc;
    if (
      view.settings.isScreenReaderEnabled &&
      (reason === 'jump' || isNewChapter)
    ) {
      focusPosition();
    }
  });
}
