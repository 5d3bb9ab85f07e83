import { screen, waitFor } from '@testing-library/react-native';
import { milliseconds } from 'date-fns';

import {
  openBookDetail,
  openShelf,
  pressButton,
} from '../../support/appActions';
import { createLibraryWithLentTitle } from '../../support/lendingScenarios';
import { renderApp } from '../../support/renderApp';

describe('acceptance check 3: join queue', () => {
  it('shows position 1 after Join queue', async () => {
    const { library, title, account } = await createLibraryWithLentTitle();
    await renderApp({ library, account, notificationPermission: 'granted' });

    await openBookDetail(title);
    await pressButton('Join queue');

    expect(
      await screen.findByText('You are number 1 in the queue'),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 4: queue turn', () => {
  it('pushes over the WebSocket and shows the hold as Ready for 48 hours', async () => {
    const { library, title, account, borrower, loan } =
      await createLibraryWithLentTitle();
    await account.joinQueue(title);
    const device = await renderApp({
      library,
      account,
      hasServerPush: true,
      notificationPermission: 'granted',
    });
    await openShelf('Queue');
    await screen.findByText('Number 1 in the queue');

    await borrower.returnLoan(loan);

    await waitFor(() =>
      expect(device.getState().displayedNotifications).toMatchObject([
        { data: { type: 'queue' } },
      ]),
    );
    expect(await screen.findByText('Ready')).toBeOnTheScreen();
    expect(
      screen.getByText('Held for you for 48 more hours'),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 5: lapsed hold', () => {
  it('stops offering Borrow after 48 hours and readies the next reader', async () => {
    const { library, title, account, borrower, loan } =
      await createLibraryWithLentTitle();
    const nextReader = await library.createReader();
    await account.joinQueue(title);
    await nextReader.joinQueue(title);
    await borrower.returnLoan(loan);
    const device = await renderApp({ library, account });
    await openBookDetail(title);
    // Advancing earlier would let a refresh in flight remove Borrow before the press.
    device.interceptRequests(async ({ method, url }, sendRequest) => {
      if (method === 'post' && url === '/loans') {
        device.interceptRequests(null);
        await library.advanceClock(milliseconds({ hours: 48, minutes: 1 }));
      }
      return sendRequest();
    });

    await pressButton('Borrow');

    expect(
      await screen.findByRole('button', { name: 'Join queue' }),
    ).toBeOnTheScreen();
    expect(await account.listItems('/loans')).toEqual([]);
    expect(await nextReader.listItems('/holds')).toMatchObject([
      { state: 'ready' },
    ]);
  });
});
