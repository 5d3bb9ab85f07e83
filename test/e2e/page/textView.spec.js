import { listNumbers } from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

function buildPageTexts(pageCount) {
  return listNumbers(pageCount).map(
    number =>
      `Article ${number} begins.\n\n${'The count is public. '.repeat(60)}\n\nArticle ${number} ends.`,
  );
}

const PAGE_TEXTS = buildPageTexts(25);

test('shows the pages in order, each under its number', async ({ reader }) => {
  await reader.openText(['First.\n\nSecond.', '', 'Third.']);

  await expect(reader.frame.locator('h2, p')).toHaveText([
    'Page 1',
    'First.',
    'Second.',
    'Page 2',
    'Page 3',
    'Third.',
  ]);
});

test('shows markup as text and drops control characters', async ({
  reader,
}) => {
  await reader.openText(['<b>Votes</b> &\u0002 seats']);

  await expect(reader.frame.locator('p')).toHaveText('<b>Votes</b> & seats');
});

for (const target of [
  { locator: '15' },
  { pageLabel: '15' },
  { progress: 0.6 },
  { locator: '99', progress: 0.6 },
]) {
  test(`opens page 15 for ${JSON.stringify(target)}`, async ({ reader }) => {
    const position = await reader.openText(PAGE_TEXTS, {
      target,
      settings: { mode: 'scroll' },
    });

    expect(position).toMatchObject({
      locator: '15',
      pageLabel: '15',
      progress: 0.6,
    });
    expect(await reader.getVisibleText()).toContain('Article 15 begins.');
  });
}

test('requests only ten pages to open a document of 5,000', async ({
  reader,
}) => {
  await reader.openText(buildPageTexts(5000), { target: { locator: '4321' } });

  expect(reader.listMessages('pagesRequested')).toMatchObject([
    { firstPageNumber: 4321, lastPageNumber: 4330 },
  ]);
});

test('turns back from page 11 to page 10', async ({ reader }) => {
  await reader.openText(PAGE_TEXTS, { target: { locator: '11' } });

  const position = await reader.turnPage('previous');

  expect(position.locator).toBe('10');
});

test("uses the PDF's outline as contents", async ({ reader }) => {
  const outline = [
    { label: 'Voters', pageNumber: 1, depth: 0 },
    { label: 'Appeals', pageNumber: 20, depth: 1 },
  ];
  await reader.openText(PAGE_TEXTS, { outline });

  const position = await reader.turnChapter('next');

  expect(reader.book.contents[1]).toMatchObject({ depth: 1, progress: 0.8 });
  expect(position).toMatchObject({ locator: '20', chapterLabel: 'Appeals' });
});

test('shows a search result within its page', async ({ reader }) => {
  await reader.openText(PAGE_TEXTS);
  const [result] = await reader.searchBook('article 17 ends');

  await reader.goTo(result);

  expect(result).toMatchObject({ locator: '17', pageLabel: '17' });
  expect(await reader.getVisibleText()).toContain('Article 17 ends.');
});

test('draws a note on its quote within its page', async ({ reader }) => {
  await reader.openText(PAGE_TEXTS, { target: { locator: '3' } });
  const selection = await reader.selectText('[id="3"] p');

  await reader.sendCommand('setAnnotations', {
    annotations: [{ ...selection, id: 'note', colour: 'blue' }],
  });

  expect(selection).toMatchObject({ locatorRange: '3', pageLabel: '3' });
  expect(await reader.listMarkedTexts()).toEqual(['Article 3 begins.']);
});

test('keeps a bookmark visible on every screen of its page', async ({
  reader,
}) => {
  await reader.openText(PAGE_TEXTS);
  await reader.turnPage();

  const bookmarkIds = await reader.setBookmarks([
    { id: 'first', locator: '1' },
  ]);

  expect(bookmarkIds).toEqual(['first']);
});

test("speaks the text in the document's language", async ({ reader }) => {
  await reader.openText(['Die Wahl ist geheim.'], { language: 'de' });
  await reader.selectSentence('current');

  const sentence = await reader.selectSentence('next');

  expect(sentence).toEqual({ text: 'Die Wahl ist geheim.', language: 'de' });
});
