import { findQuote } from '../text/matching';
import { getTextIndex } from '../text/TextIndex';

export function createAnnotations({ view, marks }) {
  let annotations = [];
  let drawnDocument = null;

  function findSpan({ locatorRange, quote }) {
    const range = view.findDisplayedRange(locatorRange);
    if (!range) {
      return null;
    }
    // The range is a whole page in a text source, and can hold other text after the book's file is replaced.
    const textIndex = getTextIndex(view.location.doc);
    const rangeSpan = textIndex.getSpan(range);
    const quoteSpan = findQuote(textIndex.text, quote, rangeSpan.start);
    return quoteSpan?.start < rangeSpan.end ? quoteSpan : null;
  }

  function createMark(annotation) {
    const span = findSpan(annotation);
    if (!span) {
      return null;
    }
    return {
      ...span,
      color: view.settings.colors.highlights[annotation.colour],
      annotationId: annotation.id,
      isUnderlined: annotation.hasNote,
    };
  }

  function drawAnnotations() {
    drawnDocument = view.location.doc;
    marks.setGroup(
      'annotations',
      view.settings.isAnnotationEnabled
        ? annotations.map(createMark).filter(Boolean)
        : [],
    );
  }

  view.events.on('settings', drawAnnotations);
  view.events.on('relocate', () => {
    if (view.location.doc !== drawnDocument) {
      drawAnnotations();
    }
  });

  return {
    setAnnotations(newAnnotations) {
      annotations = newAnnotations;
      drawAnnotations();
    },
  };
}
