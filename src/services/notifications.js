import { Linking } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';

function convertPermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

// On Android, notifee parses every text as HTML.
async function buildAndroidNotification({ id, channel, title, body, data }) {
  const channelId = await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // The default style truncates the body.
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
    },
  };
}

async function buildIosNotification({ id, title, body, data }) {
  return { id, title, body, data, ios: { sound: 'default' } };
}

/**
 * Merges the three sources of presses. A cold start can report one press twice,
 * and before any handler has subscribed.
 */
function createPressListener() {
  const handlers = new Set();
  const pressedIds = new Set();
  let pendingData = null;

  function handlePress({ id, data = {} }) {
    if (pressedIds.has(id)) {
      return;
    }
    pressedIds.add(id);
    pendingData = handlers.size === 0 ? data : null;
    handlers.forEach(handler => handler(data));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  function onPress(handler) {
    handlers.add(handler);
    if (pendingData) {
      handler(pendingData);
      pendingData = null;
    }
    return () => handlers.delete(handler);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initialPress => {
    if (initialPress) {
      handlePress(initialPress.notification);
    }
  });

  return { onPress, resetPress: id => pressedIds.delete(id) };
}

/** Call before the first render: notifee needs its background handler at startup. */
export function createNotifications(platform) {
  const { onPress, resetPress } = createPressListener();
  const buildNotification =
    platform === 'android' ? buildAndroidNotification : buildIosNotification;

  async function display(notification) {
    await notifee.displayNotification(await buildNotification(notification));
    resetPress(notification.id);
  }

  async function schedule({ timestamp, ...notification }) {
    await notifee.createTriggerNotification(
      await buildNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
    resetPress(notification.id);
  }

  return {
    // Android reports 'denied', not 'undetermined', before the first request.
    getPermission: async () =>
      convertPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      convertPermission(await notifee.requestPermission()),
    display,
    schedule,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress,
    // notifee.openNotificationSettings does nothing on iOS.
    openSettings: () =>
      platform === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
  };
}
