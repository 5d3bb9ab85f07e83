import { createTestDevice } from '../../support/createTestDevice';

const NOTIFICATION = {
  id: 'reminder',
  channel: { id: 'due', name: 'Due soon' },
  title: 'A book is due tomorrow',
  data: { type: 'due' },
};

it('shows a scheduled notification when the clock reaches it', async () => {
  const device = createTestDevice({ notificationPermission: 'granted' });
  const timestamp = Date.now() + 60_000;
  await device.services.notifications.schedule({ ...NOTIFICATION, timestamp });

  device.advanceClock(60_000);

  expect(device.getState().displayedNotifications).toMatchObject([
    NOTIFICATION,
  ]);
});

it('shows nothing without permission', async () => {
  const device = createTestDevice({ notificationPermission: 'denied' });

  await device.services.notifications.display(NOTIFICATION);

  expect(device.getState().displayedNotifications).toEqual([]);
});

it('holds a press until the app subscribes', async () => {
  const device = createTestDevice({ notificationPermission: 'granted' });
  const handleOpen = jest.fn();
  await device.services.notifications.display(NOTIFICATION);
  device.pressNotification(NOTIFICATION.id);

  device.services.pushGateway.onOpen(handleOpen);

  expect(handleOpen).toHaveBeenCalledWith(NOTIFICATION.data);
});

it.each(['queue', 'due', 'event'])(
  'emits a push of type %s on demand',
  type => {
    const device = createTestDevice();
    const handleMessage = jest.fn();
    device.services.pushGateway.onMessage(handleMessage);
    device.services.pushGateway.register('access-token');

    device.emitPush({ type, refId: 'row-id' });

    expect(handleMessage).toHaveBeenCalledWith(
      expect.objectContaining({ type, refId: 'row-id' }),
    );
  },
);
