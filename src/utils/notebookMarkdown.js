import { formatCitation } from './citation';

/** Limits how much of a licensed book one export can contain. */
export const MAX_EXPORTED_QUOTE_CHARACTERS = 5000;

/** Escapes inline markup, and block markers at the start of a line. */
function escapeMarkdown(text) {
  return text
    .replace(/[\\`*_[\]<>#|~&]/g, '\\$&')
    .replace(/^[ \t]+/gm, '')
    .replace(/^[-+=]/gm, '\\$&')
    .replace(/^(\d+)([.)])/gm, '$1\\$2');
}

function formatLine(text) {
  return escapeMarkdown(text.replace(/\s+/g, ' '));
}

/** Returns the quotes in order, cut or emptied once they reach the limit. */
function limitQuotes(annotations) {
  let remainingCount = MAX_EXPORTED_QUOTE_CHARACTERS;

  return annotations.map(({ quote }) => {
    const characters = [...quote];
    const keptCharacters = characters.slice(0, remainingCount);
    remainingCount -= keptCharacters.length;
    const isCut =
      keptCharacters.length > 0 && keptCharacters.length < characters.length;
    return keptCharacters.join('') + (isCut ? '…' : '');
  });
}

function formatQuote(limitedQuote, t) {
  return limitedQuote
    ? `> ${formatLine(limitedQuote)}`
    : `*${t('profile:notebook.quoteOmitted')}*`;
}

export function formatNotebookMarkdown({ title, annotations }, t) {
  const quotes = limitQuotes(annotations);
  const annotationBlocks = annotations.flatMap(
    ({ label, quote, note }, index) => [
      label &&
        label !== annotations[index - 1]?.label &&
        `## ${formatLine(label)}`,
      quote && formatQuote(quotes[index], t),
      note && escapeMarkdown(note),
    ],
  );

  const blocks = [
    `# ${formatLine(title.title)}`,
    formatLine(formatCitation({ title, style: 'apa' })),
    ...annotationBlocks,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
