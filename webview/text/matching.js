// Accented Latin letters and the keys of REPLACEMENTS. Escapes keep the page a one-byte string, at half the memory.
const FOLDED_CHARACTERS =
  /[\u00c0-\u024f\u1e00-\u1eff\u2018\u2019\u201c\u201d\u03c2]/g;
const REPLACEMENTS = { '‘': "'", '’': "'", '“': '"', '”': '"', ς: 'σ' };
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|/]/;

// Soft hyphens, word joiners and decomposed accents can stand between any two letters.
const INVISIBLE = '\\u0300-\\u036f\\u00ad\\u200b-\\u200f\\u2060\\ufeff';
// The server and this page join the lines of a book differently.
const PASSAGE_GAP = `[${INVISIBLE}\\s…-]`;

/** Removes case, Latin accents and curly quotation marks. The length is unchanged, so offsets stay valid. */
function foldText(text) {
  return text
    .replace(
      FOLDED_CHARACTERS,
      character => REPLACEMENTS[character] ?? character.normalize('NFD')[0],
    )
    .replaceAll('Σ', 'σ')
    .toLowerCase();
}

/** Returns a pattern for `text` in which characters of the class `gap` are optional. */
function createPattern(text, gap) {
  return [...foldText(text).replace(new RegExp(gap, 'g'), '')]
    .map(character => character.replace(REGEXP_SYNTAX, '\\$&'))
    .join(`${gap}*`);
}

function convertToSpan(match) {
  return { start: match.index, end: match.index + match[0].length };
}

/** Returns a function that lists the first `limit` spans of `query` in a text. */
export function createQueryMatcher(query) {
  const words = query
    .normalize()
    .split(/\s+/)
    .map(word => createPattern(word, `[${INVISIBLE}]`))
    .filter(Boolean);
  if (words.length === 0) {
    return () => [];
  }
  const pattern = new RegExp(words.join(`[${INVISIBLE}\\s]+`), 'g');
  return (text, limit) =>
    [...foldText(text).matchAll(pattern)].slice(0, limit).map(convertToSpan);
}

function findInFoldedText(foldedText, passage, fromOffset) {
  const pattern = new RegExp(createPattern(passage, PASSAGE_GAP), 'g');
  pattern.lastIndex = fromOffset;
  const match = pattern.exec(foldedText);
  return match && convertToSpan(match);
}

/** Finds `quote` in parts of 200 characters, because one pattern for many pages would exceed the size limit of RegExp. */
export function findQuote(text, quote, fromOffset) {
  const foldedText = foldText(text);
  const spans = [];
  for (const part of quote.match(/[^]{1,200}/gu) ?? []) {
    const span = findInFoldedText(
      foldedText,
      part,
      spans.at(-1)?.end ?? fromOffset,
    );
    if (!span) {
      return null;
    }
    spans.push(span);
  }
  return spans.length > 0
    ? { start: spans[0].start, end: spans.at(-1).end }
    : null;
}

/** Converts the `matches` of a passage, which are offsets in its own text, to spans of `text`. */
export function findPassageMatches(text, passage, fromOffset) {
  const foldedText = foldText(text);
  const findPart = (start, end, offset) =>
    findInFoldedText(foldedText, passage.text.slice(start, end), offset);
  const wholePassage =
    findPart(0, undefined, fromOffset) ?? findPart(0, undefined, 0);

  const spans = [];
  let offset = wholePassage?.start ?? fromOffset;
  let previousEnd = 0;
  for (const match of passage.matches) {
    const context = findPart(previousEnd, match.start, offset);
    const span = findPart(match.start, match.end, context?.end ?? offset);
    if (span) {
      spans.push(span);
      offset = span.end;
    }
    previousEnd = match.end;
  }
  return spans;
}
