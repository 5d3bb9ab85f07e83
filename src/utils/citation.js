import { parseAuthors } from './authorNames';

const CHICAGO_MAX_LISTED_AUTHORS = 6;
const CHICAGO_SHORTENED_AUTHOR_COUNT = 3;

function joinParts(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

function joinSentences(parts) {
  return parts
    .filter(Boolean)
    .map(part => (/[.?!]$/.test(part) ? part : `${part}.`))
    .join(' ');
}

/** Returns "A", "A, and B" or "A, B, and C". */
function joinNames(names, conjunction) {
  if (names.length < 2) {
    return names[0];
  }
  return `${names.slice(0, -1).join(', ')}, ${conjunction} ${names.at(-1)}`;
}

/** Returns "J. S." for "John Stuart" and "J.-J." for "Jean-Jacques". */
function formatInitials(given = '') {
  return given
    .split(/[\s.]+(?!-)/)
    .filter(Boolean)
    .map(word => word.replace(/([^-])[^-]*/gu, '$1.'))
    .join(' ');
}

function formatInvertedName({ family, given, suffix }) {
  return joinParts([family, given, suffix], ', ');
}

/** MLA and Chicago invert only the first author's name. */
function formatFullNames(authors) {
  return authors.map((author, index) =>
    index === 0
      ? formatInvertedName(author)
      : joinParts([author.given, author.family, author.suffix], ' '),
  );
}

/** Names the work in running text: by its authors, else by its title. */
function formatShortSource(title, authors, conjunction) {
  if (authors.length > 2) {
    return `${authors[0].family} et al.`;
  }
  return (
    authors.map(author => author.family).join(` ${conjunction} `) || title.title
  );
}

function formatAuthorTitleEntry(names, title) {
  return joinSentences([
    names,
    title.title,
    joinParts([title.publisher, title.publicationYear], ', '),
  ]);
}

// APA, 7th edition.
const apa = {
  formatEntry(title, authors) {
    const names = joinNames(
      authors.map(author =>
        formatInvertedName({ ...author, given: formatInitials(author.given) }),
      ),
      '&',
    );
    const year = `(${title.publicationYear ?? 'n.d.'})`;
    const publisher = title.publisher === title.author ? null : title.publisher;
    return joinSentences(
      names
        ? [names, year, title.title, publisher]
        : [title.title, year, publisher],
    );
  },
  formatInText(title, authors, { pageLabel, sectionLabel }) {
    const location = pageLabel
      ? `p. ${pageLabel}`
      : `“${sectionLabel}” section`;
    return `(${formatShortSource(title, authors, '&')}, ${title.publicationYear ?? 'n.d.'}, ${location})`;
  },
};

// MLA, 9th edition.
const mla = {
  formatEntry(title, authors) {
    const names = formatFullNames(authors);
    return formatAuthorTitleEntry(
      names.length > 2 ? `${names[0]}, et al.` : joinNames(names, 'and'),
      title,
    );
  },
  formatInText(title, authors, { pageLabel, sectionLabel }) {
    const source = formatShortSource(title, authors, 'and');
    return pageLabel
      ? `(${source} ${pageLabel})`
      : `(${source}, “${sectionLabel}”)`;
  },
};

// Chicago, 18th edition: a bibliography entry and a shortened note.
const chicago = {
  formatEntry(title, authors) {
    const names = formatFullNames(authors);
    const listedNames =
      names.length > CHICAGO_MAX_LISTED_AUTHORS
        ? `${names.slice(0, CHICAGO_SHORTENED_AUTHOR_COUNT).join(', ')}, et al.`
        : joinNames(names, 'and');
    return formatAuthorTitleEntry(listedNames, {
      ...title,
      publicationYear: title.publicationYear ?? 'n.d.',
    });
  },
  formatInText(title, authors, { pageLabel, sectionLabel }) {
    const names =
      authors.length > 0 && formatShortSource(title, authors, 'and');
    const location = pageLabel ? `${pageLabel}.` : `under “${sectionLabel}.”`;
    return joinParts([names, title.title, location], ', ');
  },
};

const FORMATTERS = { apa, mla, chicago };

export const CITATION_STYLES = Object.keys(FORMATTERS);

/**
 * Returns the reference-list entry as plain text. With `pageLabel` or, for a
 * book without page numbers, `sectionLabel`, the in-text citation precedes it.
 */
export function formatCitation({ title, style, pageLabel, sectionLabel }) {
  const { formatEntry, formatInText } = FORMATTERS[style];
  const authors = parseAuthors(title.author);
  const entry = formatEntry(title, authors);

  if (!pageLabel && !sectionLabel) {
    return entry;
  }
  return `${formatInText(title, authors, { pageLabel, sectionLabel })}\n\n${entry}`;
}
