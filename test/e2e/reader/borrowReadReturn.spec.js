import { readCorpusBook } from '../../support/corpus.mjs';
import { expect, test } from '../../support/playwright/fixtures';
import { ReaderDriver } from '../../support/playwright/ReaderDriver.mjs';

async function borrowBook({ library, openDevice }, titleFields) {
  const title = await library.createTitle(titleFields);
  const account = await library.createReader();
  const reader = new ReaderDriver(await openDevice({ account }));
  await reader.openBook(title, 'Borrow');
  return reader;
}

async function returnBook(reader) {
  const { page } = reader;
  await reader.closeBook();
  await page.getByRole('tab', { name: 'My Shelf' }).click();
  await page.getByRole('button', { name: /^Return, / }).click();
  await reader.pressButton('Return book');
}

async function expectEmptyShelf({ page, device }) {
  await expect(
    page.getByRole('heading', { name: 'Your shelf is empty' }),
  ).toBeVisible();
  await expect.poll(() => device.listFiles()).toEqual([]);
}

test('a reader borrows, reads and returns an EPUB', async ({
  library,
  openDevice,
}) => {
  const reader = await borrowBook({ library, openDevice }, { format: 'epub3' });

  await reader.expectVisibleText('Paragraph 1 of chapter 1.');
  await reader.turnPage();
  await returnBook(reader);

  await expectEmptyShelf(reader);
});

test('a reader borrows, reads and returns a PDF', async ({
  library,
  openDevice,
}) => {
  const reader = await borrowBook({ library, openDevice }, { format: 'pdf' });

  await reader.openChapter('Section 2');
  await reader.pressButton('Next page');
  await reader.expectPosition('Section 3, Page 3');
  await returnBook(reader);

  await expectEmptyShelf(reader);
});

if (process.env.CORPUS_DIRECTORY) {
  test('a reader borrows, reads and returns The Federalist Papers', async ({
    library,
    openDevice,
  }) => {
    const file = readCorpusBook('the-federalist-papers.epub');
    const reader = await borrowBook({ library, openDevice }, { file });

    await reader.turnPage();
    await reader.openSearchResult('If men were angels');
    await reader.expectVisibleText('If men were angels');
    await reader.webView.tap();
    await returnBook(reader);

    await expectEmptyShelf(reader);
  });
}
