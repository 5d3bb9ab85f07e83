import { readCorpusBook } from '../../support/corpus.mjs';
import { expect, test } from '../../support/playwright/fixtures';
import { ReaderDriver } from '../../support/playwright/ReaderDriver.mjs';
import { buildBook, buildChapter } from '../../support/reader/bookContent.mjs';

const PHRASE = 'tyranny of the majority';

function buildPrimer() {
  const body = `${buildChapter(2).body}<p>Rights limit the ${PHRASE}.</p>`;
  const bytes = buildBook({ chapters: [buildChapter(1), { body }] });
  return { name: 'primer.epub', bytes };
}

const books = [{ title: 'A Rights Primer', getFile: buildPrimer }];
if (process.env.CORPUS_DIRECTORY) {
  books.push({
    title: 'On Liberty',
    getFile: () => readCorpusBook('on-liberty.epub'),
  });
}

for (const { title, getFile } of books) {
  test(`a phrase searched in Browse opens ${title} at that passage`, async ({
    library,
    openDevice,
  }) => {
    await library.createTitle({ title, file: getFile() });
    const account = await library.createReader();
    const reader = new ReaderDriver(await openDevice({ account }));
    const { page } = reader;

    await page.getByRole('tab', { name: 'Browse' }).click();
    await page.getByRole('searchbox').fill(`"${PHRASE}"`);
    await page.getByRole('button', { name: PHRASE }).first().click();
    await reader.pressButton('Borrow');

    await reader.expectVisibleText(PHRASE);
    await expect
      .poll(async () => (await reader.listMarkedTexts()).join(' '))
      .toBe(PHRASE);
  });
}
