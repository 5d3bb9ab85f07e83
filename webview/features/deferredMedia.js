import { DEFERRED_PATH_ATTRIBUTE } from '../book/largeMedia';
import { sendFailure } from '../bridge';

function isNearViewport(element, screenCount) {
  const frame =
    element.ownerDocument.defaultView.frameElement.getBoundingClientRect();
  const { innerWidth, innerHeight } = window;
  const displayedElement = element.closest('audio, video') ?? element;
  return [...displayedElement.getClientRects()].some(
    rect =>
      frame.left + rect.right - 1 > -screenCount * innerWidth &&
      frame.left + rect.left + 1 < (1 + screenCount) * innerWidth &&
      frame.top + rect.bottom > -screenCount * innerHeight &&
      frame.top + rect.top < (1 + screenCount) * innerHeight,
  );
}

/** Loads the media that `deferLargeMedia` left out, as the reader approaches it. */
export function enableDeferredMedia({ book, view }) {
  const requestedElements = new WeakSet();
  const objectUrls = [];

  async function loadElement(element) {
    requestedElements.add(element);
    const url = URL.createObjectURL(
      await book.loadMedia(element.getAttribute(DEFERRED_PATH_ATTRIBUTE)),
    );
    objectUrls.push(url);
    element.setAttribute('src', url);
    element.closest('audio, video')?.load();
    element.addEventListener('load', () => {
      element.removeAttribute(DEFERRED_PATH_ATTRIBUTE);
      view.layout.renderer.render();
    });
  }

  view.events.on('load', () =>
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url)),
  );
  view.events.on('relocate', reason => {
    // The adjacent screens are loaded only once the reader is turning pages.
    const screenCount = reason === 'turn' ? 1 : 0;
    for (const element of view.location.doc.querySelectorAll(
      `[${DEFERRED_PATH_ATTRIBUTE}]`,
    )) {
      if (
        !requestedElements.has(element) &&
        isNearViewport(element, screenCount)
      ) {
        loadElement(element).catch(sendFailure);
      }
    }
  });
}
