import { screen } from '@testing-library/react-native';

import {
  borrowAndOpen,
  openBookDetail,
  openProfileItem,
  openShelf,
  pressButton,
  selectTab,
} from '../support/appActions';
import {
  createLibraryWithLoan,
  createLibraryWithTitle,
} from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';
import { CAPTIVE_PORTAL_RESPONSE } from '../support/store/responses';

const BANNER_TEXT = /^Offline\./;

/** Visits Home and Browse online, so that the device has saved their lists. */
async function renderWithSavedLists() {
  const { library, title, account } = await createLibraryWithTitle();
  const device = await renderApp({ library, account });
  await screen.findByRole('button', { name: /^On Liberty/ });
  await selectTab('Browse');
  await screen.findByRole('button', { name: /^Democracy basics/ });
  await selectTab('Home');
  return { device, title };
}

async function relaunchOffline(device) {
  device.setState({ isConnected: false });
  await device.relaunch();
}

describe('without a network', () => {
  it('shows the Offline banner over the saved list', async () => {
    const { device } = await renderWithSavedLists();

    await relaunchOffline(device);
    await selectTab('Browse');

    expect(
      await screen.findByRole('button', { name: /^Democracy basics/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('disables Borrow and says why', async () => {
    const { device, title } = await renderWithSavedLists();

    await relaunchOffline(device);
    await openBookDetail(title);

    expect(
      await screen.findByRole('button', { name: 'Borrow' }),
    ).toBeDisabled();
    expect(
      screen.getByText('You need a connection to borrow.'),
    ).toBeOnTheScreen();
  });

  it('disables Return on Book Detail and says why', async () => {
    const { library, title, account } = await createLibraryWithLoan();
    const device = await renderApp({ library, account });
    await openBookDetail(title);
    await screen.findByRole('button', { name: 'Return' });

    device.setState({ isConnected: false });

    await screen.findByText('You need a connection to return this book.');
    expect(screen.getByRole('button', { name: 'Return' })).toBeDisabled();
  });

  it('disables Save on Edit profile and says why', async () => {
    const { device } = await renderWithSavedLists();

    await relaunchOffline(device);
    await openProfileItem('Edit profile');

    await screen.findByText('You need a connection to save changes.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('disables account deletion and says why', async () => {
    const { device } = await renderWithSavedLists();

    await relaunchOffline(device);
    await openProfileItem('Settings');
    await pressButton('Delete account');

    await screen.findByText('You need a connection to delete your account.');
    expect(
      screen.getByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  });

  it('says that a list was never saved', async () => {
    const { device } = await renderWithSavedLists();

    await relaunchOffline(device);
    await openShelf('History');

    expect(
      await screen.findByText('This needs a connection'),
    ).toBeOnTheScreen();
  });
});

describe('on a network that does not reach the server', () => {
  it('shows saved content on Home before any request returns', async () => {
    const { device } = await renderWithSavedLists();

    device.interceptRequests(() => new Promise(() => {}));
    await device.relaunch();

    expect(
      await screen.findByRole('button', { name: /^On Liberty/ }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['a 503', { status: 503, data: '' }],
    ['a captive portal', CAPTIVE_PORTAL_RESPONSE],
  ])(
    'keeps the shelf behind %s and shows the Offline banner',
    async (_, response) => {
      const { device, title } = await renderWithSavedLists();
      await borrowAndOpen(title);

      device.interceptRequests(() => response);
      await device.relaunch();
      await openShelf();

      expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
      expect(screen.getByText('0% read · Downloaded')).toBeOnTheScreen();
    },
  );
});
