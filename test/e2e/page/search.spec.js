import {
  buildBook,
  buildChapter,
  buildSingleChapterBook,
} from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

const getMatchedText = ({ text, matches: [{ start, end }] }) =>
  text.slice(start, end);

test.describe('search in the book', () => {
  test('streams the results chapter by chapter', async ({ reader }) => {
    await reader.openEpub(buildBook());

    await reader.searchBook('paragraph 30');

    expect(reader.listMessages('searchProgressed')).toMatchObject([
      { isDone: false, results: [{ chapterLabel: 'Chapter 1' }] },
      { isDone: false, results: [{ chapterLabel: 'Chapter 2' }] },
      { isDone: true, results: [{ chapterLabel: 'Chapter 3' }] },
    ]);
  });

  for (const [behavior, body, query, expectedTexts] of [
    ['ignores case and accents', 'Inés PEÑA', 'ines pena', ['Inés PEÑA']],
    [
      'matches across markup and line breaks',
      'a <i>se</i>cret\n   ballot',
      'secret ballot',
      ['secret ballot'],
    ],
    ['ignores soft hyphens', 'elec\u00adtion', 'election', ['elec\u00adtion']],
    ['matches a curly apostrophe', 'the voter’s mark', "voter's", ['voter’s']],
    [
      'takes pattern syntax as text',
      'Rule 4(a).* or 4ab',
      '4(a).*',
      ['4(a).*'],
    ],
    [
      'matches the base text of ruby',
      '<ruby>選<rt>せん</rt></ruby>挙の日',
      '選挙',
      ['選挙'],
    ],
    ['finds nothing for a blank query', 'Some text', '  ', []],
  ]) {
    test(behavior, async ({ reader }) => {
      await reader.openEpub(buildSingleChapterBook(`<p>${body}</p>`));

      const results = await reader.searchBook(query);

      expect(results.map(getMatchedText)).toEqual(expectedTexts);
    });
  }

  test('stops at 500 results', async ({ reader }) => {
    await reader.openEpub(buildBook());

    const results = await reader.searchBook('e');

    expect(results).toHaveLength(500);
    expect(reader.listMessages('searchProgressed').at(-1).isTruncated).toBe(
      true,
    );
  });

  test('sends nothing more for a cancelled search', async ({ reader }) => {
    await reader.openText(Array(1000).fill('Text'));

    await reader.sendCommand('startSearch', {
      searchId: 'cancelled',
      query: 'ballot',
    });
    await reader.sendCommand('cancelSearch');
    await reader.searchBook('ballot');

    expect(reader.messages).not.toContainEqual(
      expect.objectContaining({ searchId: 'cancelled', isDone: true }),
    );
  });

  test('shows and marks a result', async ({ reader }) => {
    await reader.openEpub(buildBook());
    const [result] = await reader.searchBook('45 of chapter 2');

    await reader.goTo(result);

    expect(await reader.getVisibleText()).toContain(
      'Paragraph 45 of chapter 2',
    );
    expect(await reader.listMarkedTexts()).toEqual(['45 of chapter 2']);
  });

  test('removes the mark at the next jump', async ({ reader }) => {
    await reader.openEpub(buildBook());
    await reader.goTo((await reader.searchBook('45 of chapter 2'))[0]);

    await reader.goTo({ href: 'chapter-2.xhtml#p44' });

    expect(await reader.listMarks()).toEqual([]);
  });
});

test.describe('a passage from the collection search', () => {
  const longParagraph = `<p>The majority decides. ${'Votes are counted. '.repeat(200)}Beware the <i>tyranny</i> of
    the ma\u00adjority here.</p>`;
  const book = buildBook({
    chapters: [buildChapter(1), { body: `<h1>Liberty</h1>${longParagraph}` }],
  });
  const passage = {
    locator: 'epubcfi(/6/4!/4/4)',
    text: 'Beware the tyranny of the majority here.',
    matches: [
      { start: 11, end: 18 },
      { start: 26, end: 34 },
    ],
  };

  for (const [condition, changes] of [
    ['several pages into its paragraph', {}],
    ['whose locator names a missing block', { locator: 'epubcfi(/6/4!/4/40)' }],
    [
      'whose other words differ from the book',
      { text: 'Resist the tyranny of the majority here.' },
    ],
  ]) {
    test(`opens at marked matches ${condition}`, async ({ reader }) => {
      await reader.openEpub(book, { target: { ...passage, ...changes } });

      expect(await reader.getVisibleText()).toContain('tyranny');
      expect(await reader.listMarkedTexts()).toEqual([
        'tyranny',
        'ma\u00adjority',
      ]);
    });
  }
});
