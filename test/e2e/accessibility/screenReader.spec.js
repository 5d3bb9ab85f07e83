import { expect, test } from '../../support/playwright/fixtures';
import { ReaderDriver } from '../../support/playwright/ReaderDriver.mjs';

/** Focuses a control by its role and label and activates it, with no pointer event. */
function activateControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).press('Enter');
}

for (const platform of ['ios', 'android']) {
  test(`a screen-reader user on ${platform} borrows, reads and returns a book from labels alone`, async ({
    library,
    openDevice,
  }) => {
    await library.createTitle({ title: 'Your First Vote' });
    const account = await library.createReader();
    const device = await openDevice({
      account,
      platform,
      isScreenReaderEnabled: true,
    });
    const { page } = device;
    const reader = new ReaderDriver(device);

    await activateControl(page, 'tab', 'Browse');
    await activateControl(page, 'button', 'Democracy basics, 1 book');
    await activateControl(
      page,
      'button',
      /^Your First Vote, .*1 of 1 available/,
    );
    await activateControl(page, 'button', 'Borrow');
    await reader.expectVisibleText('Paragraph 1 of chapter 1.');
    await activateControl(page, 'button', 'Next chapter');
    await reader.expectVisibleText('Paragraph 1 of chapter 2.');
    await activateControl(page, 'button', 'Back');
    await activateControl(page, 'button', 'Return');
    await activateControl(page, 'button', 'Return book');

    await expect
      .poll(async () => (await device.getState()).announcements)
      .toContain('Book returned. Thank you.');
    expect(await account.listItems('/loans?state=active')).toEqual([]);
  });
}
