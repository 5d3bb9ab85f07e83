import { expect, test } from '../support/playwright/fixtures';

test('keeps the session and saved lists across an offline reload', async ({
  library,
  openDevice,
}) => {
  await library.createTitle({ title: 'Counting Votes' });
  const device = await openDevice({ account: await library.createReader() });
  const titleButton = device.page.getByRole('button', {
    name: /Counting Votes/,
  });
  await titleButton.click({ trial: true });

  await device.setState({ isConnected: false });
  await device.relaunch();

  await expect(titleButton).toBeVisible();
});

test("scales text by the device's text scale", async ({ openDevice }) => {
  const device = await openDevice();
  const label = device.page.getByText('Sign in', { exact: true });
  const fontSize = await label.evaluate(element =>
    parseFloat(getComputedStyle(element).fontSize),
  );

  await device.setState({ fontScale: 2 });

  await expect(label).toHaveCSS('font-size', `${fontSize * 2}px`);
});
