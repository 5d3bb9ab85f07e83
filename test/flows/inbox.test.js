import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/appActions';
import { createLibraryWithLentTitle } from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';

async function renderWithReadyHold(notificationPermission = 'denied') {
  const { library, title, account, borrower, loan } =
    await createLibraryWithLentTitle();
  await account.joinQueue(title);
  const device = await renderApp({ library, account, notificationPermission });
  await screen.findByRole('button', { name: /^On Liberty/ });

  await borrower.returnLoan(loan);
  const [notification] = await account.listItems('/notifications');
  device.emitPush(notification);
  return device;
}

describe('a ready hold', () => {
  it('can be borrowed from Home', async () => {
    await renderWithReadyHold();

    await pressButton('Borrow, On Liberty');

    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
  });

  it('opens its book from the inbox when permission is denied', async () => {
    await renderWithReadyHold();

    await pressButton('Inbox, 1 unread');
    await pressButton(/^Unread/);

    expect(
      await screen.findByRole('heading', { name: 'On Liberty' }),
    ).toBeOnTheScreen();
  });

  it('is no longer unread after Mark all as read', async () => {
    await renderWithReadyHold();
    await pressButton('Inbox, 1 unread');

    await pressButton('Mark all as read');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Inbox' }),
    ).toBeOnTheScreen();
  });

  it('opens its book when its notification starts the app', async () => {
    const device = await renderWithReadyHold('granted');
    await waitFor(() =>
      expect(device.getState().displayedNotifications).toHaveLength(1),
    );
    device.terminateProcess();

    device.pressNotification(device.getState().displayedNotifications[0].id);
    await device.relaunch();

    expect(
      await screen.findByRole('heading', { name: 'On Liberty' }),
    ).toBeOnTheScreen();
  });
});
