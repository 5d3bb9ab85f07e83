import { screen, waitFor } from '@testing-library/react-native';

import { createLibrary } from '../../support/createLibrary';
import { renderApp } from '../../support/renderApp';

describe('acceptance check 11: event push', () => {
  it('pushes a published event and opens its detail on a tap', async () => {
    const library = await createLibrary();
    const account = await library.createReader();
    const device = await renderApp({
      library,
      account,
      hasServerPush: true,
      notificationPermission: 'granted',
    });
    await screen.findByText('No books yet');

    const event = await library.createEvent();
    await waitFor(() =>
      expect(device.getState().displayedNotifications).toHaveLength(1),
    );
    device.pressNotification(device.getState().displayedNotifications[0].id);

    expect(await screen.findByText(event.body)).toBeOnTheScreen();
  });
});
