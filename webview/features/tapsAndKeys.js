import { sendMessage } from '../bridge';
import { enqueueTask } from '../taskQueue';
import { findLink, followLink } from './links';
import { filterTouchMoves } from './touchMoves';

const EDGE_FRACTION = 0.22;
const INTERACTIVE_ELEMENTS =
  'audio, video, button, input, label, select, summary, textarea';
const KEY_DIRECTIONS = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  PageUp: 'previous',
  PageDown: 'next',
};

function findTappedEdge({ clientX, view: eventWindow }) {
  let x = clientX;
  if (eventWindow !== window) {
    // A chapter frame is scrolled when reflowable and scaled when fixed.
    const frame = eventWindow.frameElement;
    const { left, width } = frame.getBoundingClientRect();
    x = left + (clientX * width) / frame.offsetWidth;
  }
  if (x < window.innerWidth * EDGE_FRACTION) {
    return 'left';
  }
  return x > window.innerWidth * (1 - EDGE_FRACTION) ? 'right' : null;
}

export function enableTapsAndKeys(session) {
  const { view, marks } = session;
  let hadSelection = false;

  function handlePlainTap(event) {
    const annotationId =
      event.view === window ? null : marks.findAnnotationId(event);
    const canTurn =
      !view.location.isScrolled && !view.settings.isScreenReaderEnabled;
    const edge = canTurn ? findTappedEdge(event) : null;
    if (annotationId) {
      sendMessage('annotationTapped', { id: annotationId });
    } else if (edge) {
      enqueueTask(() => view.turnPage(edge));
    } else {
      sendMessage('centerTapped');
    }
  }

  function handleClick(event) {
    const link = findLink(event.target);
    if (link) {
      event.preventDefault();
      enqueueTask(() => followLink(session, link));
    } else if (hadSelection) {
      view.location.doc.getSelection().removeAllRanges();
    } else if (
      view.location &&
      !view.hasSelection() &&
      !event.target.closest(INTERACTIVE_ELEMENTS)
    ) {
      handlePlainTap(event);
    }
  }

  function handleKeyDown(event) {
    const direction = KEY_DIRECTIONS[event.key];
    if (
      direction &&
      !event.shiftKey &&
      !event.target.closest(INTERACTIVE_ELEMENTS)
    ) {
      event.preventDefault();
      enqueueTask(() => view.turnPage(direction));
    }
  }

  function addListeners(doc) {
    doc.addEventListener('pointerdown', () => {
      hadSelection = view.hasSelection();
    });
    doc.addEventListener('click', handleClick);
    doc.addEventListener('keydown', handleKeyDown);
    filterTouchMoves(doc);
  }

  addListeners(document);
  view.events.on('load', addListeners);
}
