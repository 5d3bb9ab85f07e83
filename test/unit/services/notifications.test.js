import { Linking } from 'react-native';
import notifee, {
  AlarmType,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import { createNotifications } from '../../../src/services/notifications';

jest.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AndroidImportance: { HIGH: 4 },
  AndroidStyle: { BIGTEXT: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  createChannel: async channel => channel.id,
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const NOTIFICATION = {
  id: 'due-1',
  channel: { id: 'due', name: 'Due soon' },
  title: 'Due tomorrow',
  body: 'Your loan ends tomorrow.',
  data: { refId: 'loan-1' },
};

async function emitEvent(subscribe, type = EventType.PRESS) {
  const [listener] = subscribe.mock.lastCall;
  await listener({ type, detail: { notification: NOTIFICATION } });
}

const handler = jest.fn();
let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications('android');
});

it.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])(
  'converts authorizationStatus %i to %s',
  async (authorizationStatus, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await notifications.getPermission()).toBe(expected);
    expect(await notifications.requestPermission()).toBe(expected);
  },
);

it.each([
  ['android', 'Q&amp;A: &lt;b> is ready'],
  ['ios', 'Q&A: <b> is ready'],
])('keeps markup in a body as text on %s', async (platform, expectedBody) => {
  await createNotifications(platform).display({
    ...NOTIFICATION,
    body: 'Q&A: <b> is ready',
  });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

it('displays a pressable notification in its channel', async () => {
  await notifications.display(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: NOTIFICATION.id,
    data: NOTIFICATION.data,
    android: {
      channelId: 'due',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

it('schedules with an inexact alarm', async () => {
  const timestamp = Date.now() + 60_000;

  await notifications.schedule({ ...NOTIFICATION, timestamp });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: NOTIFICATION.id }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
});

it('opens the app settings on iOS', async () => {
  await createNotifications('ios').openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

describe('onPress', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async source => {
      notifications.onPress(handler);

      await emitEvent(notifee[source]);

      expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
    },
  );

  it('ignores a dismissal', async () => {
    notifications.onPress(handler);

    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribe', async () => {
    const unsubscribe = notifications.onPress(handler);

    unsubscribe();
    await emitEvent(notifee.onForegroundEvent);

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports a second press once the same id is displayed again', async () => {
    notifications.onPress(handler);
    await emitEvent(notifee.onForegroundEvent);

    await notifications.display(NOTIFICATION);
    await emitEvent(notifee.onForegroundEvent);

    expect(handler).toHaveBeenCalledTimes(2);
  });
});

describe('after a cold start from a notification', () => {
  beforeEach(() => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: NOTIFICATION,
      pressAction: { id: 'default' },
    });
    notifications = createNotifications('android');
  });

  it('holds the press until a handler subscribes', () => {
    notifications.onPress(handler);

    expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
  });

  it('does not repeat the press for a later handler', () => {
    notifications.onPress(jest.fn());

    notifications.onPress(handler);

    expect(handler).not.toHaveBeenCalled();
  });

  it('ignores the background event of the same press', async () => {
    notifications.onPress(handler);

    await emitEvent(notifee.onBackgroundEvent);

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
