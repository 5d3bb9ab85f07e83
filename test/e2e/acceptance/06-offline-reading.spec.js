import { test } from '../../support/playwright/fixtures';
import {
  createLoan,
  openReader,
} from '../../support/playwright/readerScenarios.mjs';

test('acceptance check 6, offline reading: a downloaded ePUB opens at the last position after a relaunch', async ({
  library,
  openDevice,
}) => {
  const loan = await createLoan(library);
  const reader = await openReader(openDevice, loan);
  await reader.device.setState({ isConnected: false });
  await reader.openChapter('Chapter 2');
  await reader.turnPage();
  const expectedText = await reader.getVisibleText();
  await reader.closeBook();
  await reader.page.getByText('Continue reading').waitFor();

  await reader.device.relaunch();
  await reader.continueReading();

  await reader.expectVisibleText(expectedText);
});
