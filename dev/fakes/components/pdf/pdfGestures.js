const MIN_SWIPE_DISTANCE = 50;
const MAX_TAP_DISTANCE = 8;
const DOUBLE_TAP_TIMEOUT_MS = 250;

/** As on a phone, a drag is a swipe and only a double tap starts a selection. */
export function addGestureListeners(element, { onSwipe, onTap, signal }) {
  let startEvent = null;
  let tapTimer = null;

  function handleMouseDown(event) {
    if (event.detail === 1) {
      event.preventDefault();
      getSelection().removeAllRanges();
    } else {
      clearTimeout(tapTimer);
      startEvent = null;
    }
  }

  function handlePointerUp({ clientX, clientY, target }) {
    if (!startEvent) {
      return;
    }
    const deltaX = clientX - startEvent.clientX;
    const deltaY = clientY - startEvent.clientY;
    startEvent = null;
    if (Math.abs(deltaX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(deltaY))) {
      onSwipe(deltaX < 0 ? 'left' : 'right');
    } else if (
      Math.hypot(deltaX, deltaY) < MAX_TAP_DISTANCE &&
      !target.closest('a')
    ) {
      const { left, top } = element.getBoundingClientRect();
      tapTimer = setTimeout(
        onTap,
        DOUBLE_TAP_TIMEOUT_MS,
        clientX - left,
        clientY - top,
      );
    }
  }

  element.addEventListener('pointerdown', event => {
    startEvent = event;
  });
  element.addEventListener('mousedown', handleMouseDown);
  element.addEventListener('pointerup', handlePointerUp);
  signal.addEventListener('abort', () => clearTimeout(tapTimer));
}

export function addSelectionListener(element, { onChange, signal }) {
  let previousText = '';

  function handleSelectionChange() {
    const selection = getSelection();
    const text = element.contains(selection.anchorNode)
      ? selection.toString()
      : '';
    if (text !== previousText) {
      previousText = text;
      onChange(
        text
          ? { type: 'selectionChanged', text }
          : { type: 'selectionCleared' },
      );
    }
  }

  document.addEventListener('selectionchange', handleSelectionChange, {
    signal,
  });
}

export function addExternalLinkListener(element, onPress) {
  element.addEventListener('click', event => {
    const link = event.target.closest('a[href]:not([href^="#"])');
    if (link) {
      event.preventDefault();
      onPress(link.href);
    }
  });
}
