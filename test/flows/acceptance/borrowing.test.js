import { screen, waitFor } from '@testing-library/react-native';
import { differenceInHours, milliseconds } from 'date-fns';

import {
  borrowAndOpen,
  openBookDetail,
  openShelf,
  pressButton,
} from '../../support/appActions';
import { createLibraryWithTitle } from '../../support/lendingScenarios';
import { renderApp } from '../../support/renderApp';

describe('acceptance check 2: borrow', () => {
  it('creates a 14-day loan, downloads the file, opens the Reader and adds 5 points', async () => {
    const { library, title, account } = await createLibraryWithTitle();
    const device = await renderApp({ library, account });

    await openBookDetail(title);
    await pressButton('Borrow');

    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
    expect(await device.listFiles()).toHaveLength(1);
    const [loan] = await account.listItems('/loans');
    expect(differenceInHours(loan.dueAt, loan.borrowedAt)).toBe(14 * 24);
    expect(await account.listItems('/points')).toMatchObject([{ delta: 5 }]);
  });
});

describe('acceptance check 9: loan limit', () => {
  it('shows the loan-limit message and creates no sixth loan', async () => {
    const { library, title, account } = await createLibraryWithTitle();
    for (let index = 0; index < 5; index += 1) {
      await account.borrowTitle(await library.createTitle());
    }
    await renderApp({ library, account });

    await openBookDetail(title);
    await pressButton('Borrow');

    expect(
      await screen.findByText(/You already have 5 books on loan/),
    ).toBeOnTheScreen();
    expect(await account.listItems('/loans')).toHaveLength(5);
  });
});

describe('acceptance check 12: expiry', () => {
  it('shows "Loan expired" and deletes the file on an offline device', async () => {
    const { library, title, account } = await createLibraryWithTitle();
    const device = await renderApp({ library, account });
    await borrowAndOpen(title);

    device.terminateProcess();
    device.setState({ isConnected: false });
    device.advanceClock(milliseconds({ days: 15 }));
    await device.relaunch();
    await openShelf();
    await pressButton('Open, On Liberty');

    expect(
      await screen.findByRole('heading', { name: 'Loan expired' }),
    ).toBeOnTheScreen();
    await waitFor(async () => expect(await device.listFiles()).toEqual([]));
  });
});
