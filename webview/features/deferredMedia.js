import { DEFERRED_PATH_ATTRIBUTE } from '../book/largeMedia';
import { sendFailure } from '../bridge';

const getDisplayedElement = element =>
  element.closest('audio, video') ?? element;

/** Whether the element is on the visible page or within half a screen of it. */
function isNearViewport(element) {
  const frame =
    element.ownerDocument.defaultView.frameElement.getBoundingClientRect();
  const { innerWidth, innerHeight } = window;
  return [...getDisplayedElement(element).getClientRects()].some(
    rect =>
      frame.left + rect.right > -0.5 * innerWidth &&
      frame.left + rect.left < 1.5 * innerWidth &&
      frame.top + rect.bottom > -0.5 * innerHeight &&
      frame.top + rect.top < 1.5 * innerHeight,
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
  view.events.on('relocate', () => {
    for (const element of view.location.doc.querySelectorAll(
      `[${DEFERRED_PATH_ATTRIBUTE}]`,
    )) {
      if (!requestedElements.has(element) && isNearViewport(element)) {
        loadElement(element).catch(sendFailure);
      }
    }
  });
}
