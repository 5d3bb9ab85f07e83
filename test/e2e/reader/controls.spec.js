import { expect, test } from '../../support/playwright/fixtures';
import {
  createLoan,
  openReader,
} from '../../support/playwright/readerScenarios.mjs';
import { buildSingleChapterBook } from '../../support/reader/bookContent.mjs';
import { buildSampleEpub, buildSamplePdf } from '../../support/sampleBooks';

test('Back undoes a jump made with the slider', async ({
  library,
  openDevice,
}) => {
  const reader = await openReader(openDevice, await createLoan(library));
  await reader.slider.click();
  await reader.expectPosition('Chapter 2');

  await reader.pressButton('Back to 0%');

  await reader.expectVisibleText('Paragraph 1 of chapter 1.');
});

test('a tap brings back the toolbar that a page turn hid', async ({
  library,
  openDevice,
}) => {
  const reader = await openReader(openDevice, await createLoan(library));
  await reader.webView.tap({ position: { x: 380, y: 300 } });
  await expect(reader.getButton('Contents')).toHaveCount(0);

  await reader.webView.tap();
  await reader.pressButton('Contents');

  await expect(reader.sheet).toContainText('Chapter 3');
});

test('long contents open at the current chapter', async ({
  library,
  openDevice,
}) => {
  const file = buildSampleEpub({ chapterCount: 60, paragraphCount: 1 });
  const reader = await openReader(
    openDevice,
    await createLoan(library, { file }),
  );
  await reader.slider.click();
  await expect(reader.getButton('Back to 0%')).toBeVisible();

  await reader.pressButton('Contents');

  await expect(
    reader.sheet.getByRole('button', { name: 'current chapter' }),
  ).toBeInViewport();
});

test('a footnote opens in a sheet', async ({ library, openDevice }) => {
  const bytes = buildSingleChapterBook(
    '<p>Seals are numbered.<a epub:type="noteref" href="#n1">1</a></p>' +
      '<aside epub:type="footnote" id="n1">Observers copy the number.</aside>',
  );
  const loan = await createLoan(library, {
    file: { name: 'notes.epub', bytes },
  });
  const reader = await openReader(openDevice, loan);

  await reader.chapterFrame.locator('a').click();

  await expect(reader.sheet).toContainText('Observers copy the number.');
});

test('Listen reads a PDF aloud from its current page', async ({
  library,
  openDevice,
}) => {
  const loan = await createLoan(library, { file: buildSamplePdf() });
  const reader = await openReader(openDevice, loan);
  await reader.pressButton('Next page');

  await reader.pressButton('Listen');

  await expect
    .poll(async () => (await reader.device.getState()).utterance?.text)
    .toMatch(/page 2/i);
});
