import { expect, test } from '../../support/playwright/fixtures';
import {
  createLoan,
  openReader,
  waitForSync,
} from '../../support/playwright/readerScenarios.mjs';

/** Serif is the default, so the book is first set to another font. */
async function chooseLargeSerifText(reader) {
  await reader.pressButton('Text');
  await reader.chooseOption('Sans');
  await reader.getButton('Larger text').click({ clickCount: 5 });
  await reader.chooseOption('Serif');
  await reader.pressButton('Close');
}

async function expectLargeSerifText(reader, normalFontSize) {
  const paragraph = reader.chapterFrame.locator('#p1');
  await expect(paragraph).toHaveCSS('font-size', `${normalFontSize * 1.5}px`);
  await expect(paragraph).toHaveCSS('font-family', /^reader-serif/);
}

function getFontSize(reader) {
  return reader.chapterFrame
    .locator('#p1')
    .evaluate(element => parseFloat(getComputedStyle(element).fontSize));
}

test('acceptance check 7, text settings: 150% serif text and the position reach a second device', async ({
  library,
  openDevice,
}) => {
  const loan = await createLoan(library);
  const first = await openReader(openDevice, loan, { platform: 'ios' });
  const normalFontSize = await getFontSize(first);

  await chooseLargeSerifText(first);
  await expectLargeSerifText(first, normalFontSize);
  await first.openChapter('Chapter 2');
  await first.turnPage();
  const expectedText = await first.getVisibleText();
  const progress = await first.getProgress();
  await first.pressButton('Back');
  await waitForSync(loan.account, {
    readingStates: [{ fontSize: 150, progress: expect.closeTo(progress) }],
  });
  const second = await openReader(openDevice, loan, { platform: 'android' });

  await expectLargeSerifText(second, normalFontSize);
  await second.expectVisibleText(expectedText);
});
