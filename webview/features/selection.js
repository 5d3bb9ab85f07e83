import { sendMessage } from '../bridge';
import { describePoint } from '../navigation/position';
import { getTextIndex } from '../text/TextIndex';

// Dragging a handle fires selectionchange for every character.
const DEBOUNCE_MS = 100;

export function createSelection(session) {
  const { book, view } = session;
  let timeoutId;
  let hasReportedSelection = false;

  function describeSelection() {
    const { index, doc } = view.location;
    if (!view.settings.isAnnotationEnabled || !view.hasSelection()) {
      return null;
    }
    const textIndex = getTextIndex(doc);
    const blockSpans = textIndex.splitSpan(
      textIndex.getSpan(doc.getSelection().getRangeAt(0)),
    );
    if (blockSpans.length === 0) {
      return null;
    }
    const span = { start: blockSpans[0].start, end: blockSpans.at(-1).end };
    const range = textIndex.createRange(span);
    return {
      locatorRange: book.createLocator(index, range),
      quote: textIndex.getText(span, '\n'),
      ...describePoint(session, { index, doc, point: range }),
    };
  }

  function reportSelection() {
    const selection = describeSelection();
    if (selection || hasReportedSelection) {
      sendMessage('selectionChanged', { selection });
    }
    hasReportedSelection = selection !== null;
  }

  function scheduleReport() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(reportSelection, DEBOUNCE_MS);
  }

  view.events.on('load', doc =>
    doc.addEventListener('selectionchange', scheduleReport),
  );
  // A chapter that is unloaded loses its selection without an event.
  view.events.on('relocate', scheduleReport);

  return {
    clearSelection: () => view.location.doc.getSelection()?.removeAllRanges(),
  };
}
