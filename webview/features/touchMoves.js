import { findWideContent } from '../view/wideContent';

const TOUCH_SLOP = 8;

/** The renderer takes every touchmove as a swipe, which would cancel an unsteady tap and block scrolling a wide table or formula. */
export function filterTouchMoves(doc) {
  let start = null;
  let isSwipe = false;

  function handleTouchStart(event) {
    [start] = event.changedTouches;
    isSwipe = false;
  }

  function handleTouchMove(event) {
    const [touch] = event.changedTouches;

    isSwipe ||=
      Math.hypot(touch.screenX - start.screenX, touch.screenY - start.screenY) >
      TOUCH_SLOP;
    if (!isSwipe || findWideContent(event.target)) {
      event.stopPropagation();
    }
  }

  doc.addEventListener('touchstart', handleTouchStart, { capture: true });
  doc.addEventListener('touchmove', handleTouchMove, { capture: true });
}
