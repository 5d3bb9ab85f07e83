import { sendMessage } from '../bridge';
import { describePoint } from '../navigation/position';
import { createQueryMatcher } from '../text/matching';
import { getTextIndex } from '../text/TextIndex';

const MAX_RESULT_COUNT = 500;
const MAX_QUERY_LENGTH = 200;
const CONTEXT_LENGTH = 60;
const PROGRESS_STEP = 0.05;
const FIRST_WORD = /^\S* /;
const LAST_WORD = / \S*$/;
const LONE_SURROGATE = /\p{Cs}/gu;

const cleanText = text =>
  text.replace(/[ \n]+/g, ' ').replace(LONE_SURROGATE, '');

/** Returns the whole words around a span, within its block. */
function findContext(text, { start, end }) {
  const before = text
    .slice(Math.max(0, start - CONTEXT_LENGTH), start)
    .split('\n')
    .at(-1);
  const after = text.slice(end, end + CONTEXT_LENGTH).split('\n')[0];
  const wordsBefore =
    before.length === CONTEXT_LENGTH ? before.replace(FIRST_WORD, '') : before;
  const wordsAfter =
    after.length === CONTEXT_LENGTH ? after.replace(LAST_WORD, '') : after;
  return { before: wordsBefore.trimStart(), after: wordsAfter.trimEnd() };
}

export function createSearch(session) {
  const { book } = session;
  let activeSearch = null;

  function createResult(index, doc, span) {
    const textIndex = getTextIndex(doc);
    const { before, after } = findContext(textIndex.text, span);
    const excerptStart = span.start - before.length;
    const point = textIndex.createRange(span);
    const prefix = cleanText(before);
    const match = cleanText(textIndex.text.slice(span.start, span.end));
    return {
      locator: book.createLocator(
        index,
        textIndex.createRange({ start: excerptStart, end: excerptStart }),
      ),
      text: prefix + match + cleanText(after),
      matches: [{ start: prefix.length, end: prefix.length + match.length }],
      ...describePoint(session, { index, doc, point }),
    };
  }

  async function searchSection(index, findSpans, limit) {
    if (book.sections[index].isImage) {
      return [];
    }
    const doc = await book.loadDocument(index);
    return findSpans(getTextIndex(doc).text, limit).map(span =>
      createResult(index, doc, span),
    );
  }

  async function startSearch(search) {
    activeSearch = search;
    const findSpans = createQueryMatcher(
      search.query.slice(0, MAX_QUERY_LENGTH),
    );
    let resultCount = 0;
    let reportedProgress = 0;
    let isDone = false;

    for (let index = 0; !isDone; index += 1) {
      const results = await searchSection(
        index,
        findSpans,
        MAX_RESULT_COUNT - resultCount,
      );
      if (activeSearch !== search) {
        return;
      }
      resultCount += results.length;
      const progress = (index + 1) / book.sections.length;
      const isTruncated = resultCount === MAX_RESULT_COUNT;
      isDone = isTruncated || progress === 1;
      if (
        isDone ||
        results.length > 0 ||
        progress - reportedProgress >= PROGRESS_STEP
      ) {
        reportedProgress = progress;
        sendMessage('searchProgressed', {
          searchId: search.searchId,
          results,
          progress,
          isDone,
          isTruncated,
        });
      }
    }
  }

  return {
    startSearch,
    cancelSearch() {
      activeSearch = null;
    },
  };
}
