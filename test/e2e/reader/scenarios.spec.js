import { expect, test } from '../../support/playwright/fixtures';
import {
  createLoan,
  openReader,
  waitForSync,
} from '../../support/playwright/readerScenarios.mjs';
import { buildSingleChapterBook } from '../../support/reader/bookContent.mjs';
import { buildSamplePdf } from '../../support/sampleBooks';

const NOTE = 'Ask about recounts';
const FIFTEEN_DAYS_MS = 15 * 24 * 60 * 60 * 1000;
const TALKBACK = { platform: 'android', isScreenReaderEnabled: true };

test('a note that is being typed is saved when the loan expires offline', async ({
  library,
  openDevice,
}) => {
  const loan = await createLoan(library);
  const reader = await openReader(openDevice, loan);
  const { device, page } = reader;
  await device.setState({ isConnected: false });
  await reader.typeNote('#p1', NOTE);

  await device.advanceClock(FIFTEEN_DAYS_MS);

  await expect(
    page.getByRole('heading', { name: 'Loan expired' }),
  ).toBeVisible();
  await expect.poll(() => device.listFiles()).toEqual([]);
  await device.setState({ isConnected: true });
  await waitForSync(loan.account, { annotations: [{ note: NOTE }] });
});

test('a text PDF opens under TalkBack in the text view, with its pages in order', async ({
  library,
  openDevice,
}) => {
  const pageTexts = ['Who may vote.', 'How to vote.', 'How to appeal.'];
  const loan = await createLoan(library, {
    file: buildSamplePdf({ pageTexts }),
  });

  const reader = await openReader(openDevice, loan, TALKBACK);

  await reader.expectVisibleText(
    'Page 1 Who may vote. Page 2 How to vote. Page 3 How to appeal.',
  );
});

test('a note stays listed after the file is replaced without its chapter', async ({
  library,
  openDevice,
}) => {
  const loan = await createLoan(library);
  const reader = await openReader(openDevice, loan);
  await reader.openChapter('Chapter 3');
  await reader.typeNote('#p1', NOTE);
  await reader.pressButton('Save');
  await waitForSync(loan.account, { annotations: [{ note: NOTE }] });

  await library.uploadTitleFile(loan.title, {
    name: 'revised.epub',
    bytes: buildSingleChapterBook('<p>The revised edition.</p>'),
  });
  const second = await openReader(openDevice, loan);

  await second.expectVisibleText('The revised edition.');
  await second.openNoteList();
  await expect(second.sheet).toContainText('Paragraph 1 of chapter 3.');
  await expect(second.sheet).toContainText(NOTE);
});

test('reading resumes at the paragraph that had screen-reader focus', async ({
  library,
  openDevice,
}) => {
  const loan = await createLoan(library);
  const reader = await openReader(openDevice, loan, TALKBACK);
  await reader.chapterFrame.locator('#p30').focus();
  await waitForSync(loan.account, {
    readingStates: [{ locator: expect.stringContaining('[p30]') }],
  });

  await reader.device.relaunch();
  await reader.continueReading();

  await expect(reader.chapterFrame.locator('#p30')).toBeFocused();
});

test('a chapter picked with a screen reader gets focus on its heading', async ({
  library,
  openDevice,
}) => {
  const loan = await createLoan(library);
  const reader = await openReader(openDevice, loan, TALKBACK);

  await reader.openChapter('Chapter 3');

  await expect(
    reader.chapterFrame.getByRole('heading', { name: 'Chapter 3' }),
  ).toBeFocused();
});
