import { createI18n } from '../../../src/i18n';
import {
  formatNotebookMarkdown,
  MAX_EXPORTED_QUOTE_CHARACTERS,
} from '../../../src/utils/notebookMarkdown';

const { t } = createI18n();
const title = {
  title: 'On Liberty',
  author: 'John Stuart Mill',
  publicationYear: 1859,
};

function formatAnnotations(annotations) {
  return formatNotebookMarkdown({ title, annotations }, t);
}

describe('formatNotebookMarkdown', () => {
  it('writes the citation, then each chapter with its quotes and notes', () => {
    const markdown = formatAnnotations([
      { label: 'Introductory', quote: 'First\nquote', note: 'My note' },
      { label: 'Introductory', quote: 'Second quote', note: null },
    ]);

    expect(markdown.trim().split('\n\n')).toEqual([
      '# On Liberty',
      'Mill, J. S. (1859). On Liberty.',
      '## Introductory',
      '> First quote',
      'My note',
      '> Second quote',
    ]);
  });

  it('caps the quoted text of a title', () => {
    const quote = 'x'.repeat(3000);

    const markdown = formatAnnotations([{ quote }, { quote }, { quote }]);

    expect(markdown.match(/x/g)).toHaveLength(MAX_EXPORTED_QUOTE_CHARACTERS);
  });

  it('keeps a note whose quote is past the cap', () => {
    const markdown = formatAnnotations([
      { quote: 'x'.repeat(MAX_EXPORTED_QUOTE_CHARACTERS) },
      { quote: 'Omitted', note: 'Still here' },
    ]);

    expect(markdown).toMatch(/\*Quote left out.*\*\n\nStill here\n$/);
  });

  it('writes a page note without a quote block', () => {
    const markdown = formatAnnotations([
      { label: 'Page 2', quote: '', note: 'Check this' },
    ]);

    expect(markdown).toMatch(/## Page 2\n\nCheck this\n$/);
  });

  it.each([
    ['# Not a heading', '\\# Not a heading'],
    ['![image](x) <b>', '!\\[image\\](x) \\<b\\>'],
    ['1. Not a list', '1\\. Not a list'],
    ['    - Not code', '\\- Not code'],
  ])('keeps the note %p as text', (note, expectedLine) => {
    expect(formatAnnotations([{ quote: 'Quote', note }]).split('\n')).toContain(
      expectedLine,
    );
  });
});
