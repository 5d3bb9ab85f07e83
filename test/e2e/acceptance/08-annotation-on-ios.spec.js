import { expect, test } from '../../support/playwright/fixtures';
import {
  createLoan,
  openReader,
  waitForSync,
} from '../../support/playwright/readerScenarios.mjs';

const NOTE = 'Use this to open the class mock election.';

async function expectNoAnnotations(reader) {
  const controls = reader.page.getByLabel(/note|highlight/i);
  await reader.selectText('#p2');
  for (const sheetButton of ['Contents', 'More options']) {
    await reader.pressButton(sheetButton);
    await expect(reader.sheet).toBeVisible();
    await expect(controls).toHaveCount(0);
    await reader.pressButton('Close');
  }
  expect(await reader.listMarkedTexts()).toEqual([]);
}

test('acceptance check 8, annotation on iOS: Android shows no annotations and keeps the note', async ({
  library,
  openDevice,
}) => {
  const loan = await createLoan(library);
  const ios = await openReader(openDevice, loan, { platform: 'ios' });
  await ios.typeNote('#p2', NOTE);
  await ios.pressButton('Save');
  await waitForSync(loan.account, { annotations: [{ note: NOTE }] });

  const android = await openReader(openDevice, loan, { platform: 'android' });
  await expectNoAnnotations(android);
  await android.pressButton('Bookmark this page');
  await waitForSync(loan.account, { bookmarks: [{ deleted: false }] });
  await ios.device.relaunch();
  await ios.openBook(loan.title);
  await expect(ios.getButton('Remove bookmark')).toBeVisible();

  await expect
    .poll(() => ios.listMarkedTexts())
    .toContainEqual(expect.stringContaining('Paragraph 2 of chapter 1.'));
  await ios.openNoteList();
  await expect(ios.sheet.getByText(NOTE)).toBeVisible();
});
