import { RefreshControl } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  openBookDetail,
  openProfileItem,
  pressButton,
  selectTab,
} from '../support/appActions';
import {
  createLibraryWithLoan,
  createLibraryWithTitle,
} from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';
import { renderRewards } from '../support/renderRewards';

describe('Rewards', () => {
  it.each([
    [{ balance: 30, cost: 50 }, '20 more points to go'],
    [{ balance: 60, cost: 50, stock: 0 }, /None left/],
  ])('says why Redeem is disabled for %j', async (fields, expectedText) => {
    await renderRewards(fields);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('disables Redeem offline', async () => {
    const { device } = await renderRewards({ balance: 60, cost: 50 });
    await screen.findByRole('button', { name: /^Redeem,/ });

    device.setState({ isConnected: false });

    await screen.findByText('You need a connection to redeem rewards.');
    expect(screen.getByRole('button', { name: /^Redeem,/ })).toBeDisabled();
  });

  it('updates the balance on pull to refresh', async () => {
    const { library, account } = await renderRewards({ balance: 30, cost: 50 });
    await screen.findByText('20 more points to go');
    await library.grantPoints(account, 15);

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await screen.findByText('5 more points to go')).toBeOnTheScreen();
  });

  it('lists the claim code of a redemption', async () => {
    const { account } = await renderRewards({ balance: 60, cost: 50 });

    await pressButton(/^Redeem,/);
    await pressButton('Use 50 points');

    const row = await screen.findByText(/· Show code/);
    const [{ claimCode }] = await account.listItems('/redemptions');
    expect(row).toHaveTextContent(claimCode, { exact: false });
  });
});

describe('points', () => {
  it('celebrates a first borrow', async () => {
    const { library, title, account } = await createLibraryWithTitle();
    const device = await renderApp({ library, account });
    await openBookDetail(title);

    await pressButton('Borrow');

    await screen.findByTestId('web-view');
    expect(device.getState().announcements).toContain('+5 points');
  });

  it('lists an award under Points history', async () => {
    const { library, account } = await createLibraryWithLoan();
    await renderApp({ library, account });

    await openProfileItem('Points history');

    expect(await screen.findByText('+5')).toBeOnTheScreen();
  });

  it('names the next reward on Profile', async () => {
    await renderRewards({ balance: 85, cost: 100, name: 'Museum ticket' });
    await pressButton('Back');

    await selectTab('Profile');

    expect(
      await screen.findByText('15 more points for “Museum ticket”'),
    ).toBeOnTheScreen();
  });
});
