import { sendMessage } from '../bridge';
import { getTextIndex } from '../text/TextIndex';

const CHARACTERS_PER_MINUTE = 1300;
const CJK_CHARACTERS_PER_MINUTE = 450;
const CJK_LANGUAGE = /^(zh|ja|ko)\b/i;
const EXCERPT = /^.{0,80}(?=\s|$)|^.{80}/u;
const EXCERPT_SOURCE_LENGTH = 400;

function estimateMinutesLeft(book, { index, doc, point }, nextEntry) {
  const textIndex = getTextIndex(doc);
  const sectionLength = textIndex.text.length;
  const chapterEnd =
    nextEntry?.index === index ? nextEntry.offset : sectionLength;
  // Later sections of the chapter are not loaded, so their share of text is taken from this one.
  const textDensity = sectionLength / Math.max(book.sections[index].size, 1);
  const laterLength = book.sections
    .slice(index + 1, nextEntry?.index)
    .filter(section => section.linear !== 'no')
    .reduce((sum, section) => sum + section.size * textDensity, 0);
  const speed = CJK_LANGUAGE.test(doc.documentElement.lang)
    ? CJK_CHARACTERS_PER_MINUTE
    : CHARACTERS_PER_MINUTE;
  const remainingLength = chapterEnd - textIndex.getStart(point) + laterLength;
  return Math.ceil((remainingLength * textIndex.getDisplayedShare()) / speed);
}

function getExcerpt({ doc, point }) {
  const textIndex = getTextIndex(doc);
  const start = textIndex.getStart(point);
  return EXCERPT.exec(
    textIndex.getText({ start, end: start + EXCERPT_SOURCE_LENGTH }),
  )[0];
}

/** Returns where a search result or a selection lies in the book. */
export function describePoint({ book, contents, pages }, location) {
  return {
    chapterLabel: contents.findNeighbors(location).current?.label ?? null,
    pageLabel: pages.findNeighbors(location).current?.label ?? null,
    progress: book.getProgress(location.index, location.point),
  };
}

/** Sends `positionChanged` after every relocation. */
export function reportPositions({ book, contents, pages, view, navigation }) {
  let progress = null;
  let isZoomed = false;

  function sendPosition(reason) {
    const { location } = view;
    const { index, point, isAtEnd, needsSwipeGesture } = location;
    const { current: chapter, next: nextChapter } =
      contents.findNeighbors(location);
    // Non-linear notes usually come last in the spine; visiting one does not finish the book.
    if (progress === null || book.sections[index].linear !== 'no') {
      progress = isAtEnd ? 1 : book.getProgress(index, point);
    }
    sendMessage('positionChanged', {
      reason,
      position: {
        locator: book.createLocator(index, point),
        progress,
        chapterId: chapter?.id ?? null,
        chapterLabel: chapter?.label ?? null,
        minutesLeft: book.isFixedLayout
          ? null
          : estimateMinutesLeft(book, location, nextChapter),
        pageLabel: pages.findNeighbors(location).current?.label ?? null,
        excerpt: getExcerpt(location),
        hasPreviousChapter: navigation.findChapter('previous') !== null,
        hasNextChapter: navigation.findChapter('next') !== null,
        // On a zoomed page a drag pans.
        needsSwipeGesture: needsSwipeGesture && !isZoomed,
      },
    });
  }

  view.events.on('relocate', sendPosition);
  window.visualViewport.addEventListener('resize', () => {
    const wasZoomed = isZoomed;
    isZoomed = window.visualViewport.scale > 1;
    if (isZoomed !== wasZoomed && view.location) {
      sendPosition('reflow');
    }
  });
}
