import { screen, waitFor } from '@testing-library/react-native';
import { milliseconds } from 'date-fns';

import { openShelf, pressButton, selectTab } from '../support/appActions';
import { createLibraryWithTitle } from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';

async function renderShelfWithLoan({
  elapsedDays = 0,
  hasQueue,
  ...deviceState
} = {}) {
  const { library, title, account } = await createLibraryWithTitle();
  await account.borrowTitle(title);
  if (hasQueue) {
    await (await library.createReader()).joinQueue(title);
  }
  const clockOffsetMs = milliseconds({ days: elapsedDays });
  await library.advanceClock(clockOffsetMs);
  const device = await renderApp({
    library,
    account,
    clockOffsetMs,
    ...deviceState,
  });
  await openShelf();
  return { account, device };
}

async function returnBook() {
  await pressButton('Return, On Liberty');
  await pressButton('Return book');
  await screen.findByText('Your shelf is empty');
}

describe('returning a book', () => {
  it('frees the copy', async () => {
    const { account } = await renderShelfWithLoan();

    await returnBook();

    expect(await account.listItems('/titles')).toMatchObject([
      { copiesAvailable: 1 },
    ]);
  });

  it('deletes the file', async () => {
    const { device } = await renderShelfWithLoan();
    await pressButton('Download, On Liberty');
    await screen.findByText('0% read · Downloaded');

    await returnBook();

    await waitFor(async () => expect(await device.listFiles()).toEqual([]));
  });

  it('adds it to History', async () => {
    await renderShelfWithLoan();
    await returnBook();

    await selectTab('History');

    expect(
      await screen.findByRole('button', { name: /^On Liberty.*Returned/ }),
    ).toBeOnTheScreen();
  });

  it('keeps the loan when the user declines', async () => {
    const { account } = await renderShelfWithLoan();

    await pressButton('Return, On Liberty');
    await pressButton('Keep it');

    expect(await account.listItems('/loans?state=active')).toHaveLength(1);
  });
});

describe('a download on a nearly full phone', () => {
  it('says how much space to free and keeps the loan', async () => {
    await renderShelfWithLoan({ freeBytes: 100 });

    await pressButton('Download, On Liberty');

    expect(
      await screen.findByText(/^Not enough space; free \d+ MB$/),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 of 5 loans')).toBeOnTheScreen();
  });
});

describe('renewing a loan', () => {
  it('is not offered before the last three days', async () => {
    await renderShelfWithLoan({ elapsedDays: 10 });

    await screen.findByRole('button', { name: 'Return, On Liberty' });

    expect(
      screen.queryByRole('button', { name: 'Renew, On Liberty' }),
    ).toBeNull();
  });

  it('moves the due date on the shelf', async () => {
    await renderShelfWithLoan({ elapsedDays: 12 });

    await pressButton('Renew, On Liberty');

    expect(await screen.findByText(/^Due \d+ \w{3}$/)).toBeOnTheScreen();
  });

  it('says that someone is waiting', async () => {
    await renderShelfWithLoan({ elapsedDays: 12, hasQueue: true });

    expect(
      await screen.findByText('Cannot be renewed: someone is waiting'),
    ).toBeOnTheScreen();
  });
});
