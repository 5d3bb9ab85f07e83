import {
  hasFields,
  isArrayOf,
  isBoolean,
  isCount,
  isFraction,
  isNullOr,
  isOneOf,
  isString,
} from './validators';

const MAX_RANGE_LENGTH = 1024 * 1024;

const isId = value => isString(value) || isCount(value);
const isPageNumber = value => isCount(value) && value >= 1;
const isRangeLength = value =>
  isCount(value) && value >= 1 && value <= MAX_RANGE_LENGTH;

const isContents = isArrayOf(
  hasFields({
    id: isId,
    label: isString,
    href: isNullOr(isString),
    depth: isCount,
    progress: isFraction,
  }),
);

const isPosition = hasFields({
  locator: isString,
  progress: isFraction,
  chapterId: isNullOr(isId),
  chapterLabel: isNullOr(isString),
  minutesLeft: isNullOr(isCount),
  pageLabel: isNullOr(isString),
  excerpt: isString,
  hasPreviousChapter: isBoolean,
  hasNextChapter: isBoolean,
  needsSwipeGesture: isBoolean,
});

const isSearchResult = hasFields({
  locator: isString,
  text: isString,
  matches: isArrayOf(hasFields({ start: isCount, end: isCount })),
  chapterLabel: isNullOr(isString),
  pageLabel: isNullOr(isString),
  progress: isFraction,
});

const FIELDS_BY_TYPE = {
  ready: {},
  bytesRequested: { requestId: isId, offset: isCount, length: isRangeLength },
  pagesRequested: {
    requestId: isId,
    firstPageNumber: isPageNumber,
    lastPageNumber: isPageNumber,
  },
  bookOpened: {
    isFixedLayout: isBoolean,
    isRightToLeft: isBoolean,
    language: isNullOr(isString),
    pageRange: isNullOr(
      hasFields({ firstLabel: isString, lastLabel: isString }),
    ),
    contents: isContents,
  },
  contentsMeasured: { contents: isContents },
  positionChanged: {
    reason: isOneOf(['open', 'reflow', 'turn', 'jump']),
    position: isPosition,
  },
  visibleBookmarksChanged: { bookmarkIds: isArrayOf(isString) },
  centerTapped: {},
  selectionChanged: {
    selection: isNullOr(
      hasFields({
        locatorRange: isString,
        quote: isString,
        chapterLabel: isNullOr(isString),
        pageLabel: isNullOr(isString),
        progress: isFraction,
      }),
    ),
  },
  annotationTapped: { id: isString },
  footnoteOpened: { text: isString, href: isString },
  externalLinkTapped: { url: isString },
  searchProgressed: {
    searchId: isId,
    results: isArrayOf(isSearchResult),
    progress: isFraction,
    isDone: isBoolean,
    isTruncated: isBoolean,
  },
  sentenceSelected: {
    sentence: isNullOr(
      hasFields({ text: isString, language: isNullOr(isString) }),
    ),
  },
  failed: {
    code: isOneOf(['outdated_webview', 'unreadable_book', 'target_not_found']),
    message: isString,
  },
};

/**
 * Parses a message from the web view, and throws when it breaks the protocol.
 * A book's frames can reach the native bridge too, so no message is trusted.
 */
export function parsePageMessage(data) {
  const message = JSON.parse(data);
  if (!Object.keys(FIELDS_BY_TYPE).includes(message?.type)) {
    throw new Error(`Unknown page message: type=${message?.type}`);
  }

  for (const [name, isValid] of Object.entries(FIELDS_BY_TYPE[message.type])) {
    if (!isValid(message[name])) {
      throw new Error(
        `Invalid page message: type=${message.type}, field=${name}`,
      );
    }
  }
  return message;
}
