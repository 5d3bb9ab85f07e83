import { findQuote } from '../text/matching';
import { getTextIndex } from '../text/TextIndex';

export function createAnnotations({ book, view, marks }) {
  let annotations = [];
  let drawnDocument = null;

  function findSpan({ locatorRange, quote }) {
    const { index, doc } = view.location;
    const destination = book.resolveLocator(locatorRange);
    const range = destination?.index === index && destination.findRange(doc);
    if (!range) {
      return null;
    }
    // The range is a whole page in a text source, and can hold other text after the book's file is replaced.
    const textIndex = getTextIndex(doc);
    const rangeSpan = textIndex.getSpan(range);
    const quoteSpan = findQuote(textIndex.text, quote, rangeSpan.start);
    return quoteSpan?.start < rangeSpan.end ? quoteSpan : null;
  }

  function createMarks(annotation) {
    const span = findSpan(annotation);
    const color = view.settings.colors.highlights[annotation.colour];
    return span
      ? [
          {
            ...span,
            color,
            annotationId: annotation.id,
            isUnderlined: annotation.hasNote,
          },
        ]
      : [];
  }

  function drawAnnotations() {
    drawnDocument = view.location.doc;
    marks.setGroup(
      'annotations',
      view.settings.isAnnotationEnabled ? annotations.flatMap(createMarks) : [],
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
