import { createEventChannel } from './eventChannel';

function validateNotification({ id, channel, data = {} }) {
  if (!channel?.id || !channel.name) {
    throw new Error(`Notification id=${id} needs channel.id and channel.name`);
  }
  for (const [key, value] of Object.entries(data)) {
    if (typeof value !== 'string') {
      throw new Error(`Notification data.${key}=${value} must be a string`);
    }
  }
}

export function createFakeNotifications({ state, clock }) {
  const presses = createEventChannel();

  function removeFromList(key, id) {
    state.update({ [key]: state.get()[key].filter(item => item.id !== id) });
  }

  function showNotification(notification) {
    // Without permission both platforms drop the notification and report no error.
    if (state.get().notificationPermission === 'granted') {
      removeFromList('displayedNotifications', notification.id);
      state.append('displayedNotifications', notification);
    }
  }

  function showDueNotifications() {
    for (const notification of state.get().scheduledNotifications) {
      if (notification.timestamp <= clock.getNow()) {
        removeFromList('scheduledNotifications', notification.id);
        showNotification(notification);
      }
    }
  }

  function pressNotification(id) {
    const { displayedNotifications } = state.get();
    const notification = displayedNotifications.find(item => item.id === id);
    if (!notification) {
      throw new Error(`Notification id=${id} is not displayed`);
    }
    removeFromList('displayedNotifications', id);
    state.update({ isAppActive: true });
    if (presses.hasSubscribers()) {
      presses.emit(notification.data);
    } else {
      state.update({ pendingPressData: notification.data });
    }
  }

  const service = {
    async getPermission() {
      const { notificationPermission, platform } = state.get();
      // Android does not distinguish a refusal from a permission that was never requested.
      return platform === 'android' && notificationPermission === 'undetermined'
        ? 'denied'
        : notificationPermission;
    },
    async requestPermission() {
      const { notificationPermission, notificationPromptResult } = state.get();
      if (notificationPermission === 'undetermined') {
        state.update({ notificationPermission: notificationPromptResult });
      }
      return state.get().notificationPermission;
    },
    async display(notification) {
      validateNotification(notification);
      showNotification(notification);
    },
    async schedule(notification) {
      validateNotification(notification);
      if (!(notification.timestamp > clock.getNow())) {
        throw new Error(
          `timestamp=${notification.timestamp} must be in the future`,
        );
      }
      removeFromList('scheduledNotifications', notification.id);
      state.append('scheduledNotifications', notification);
    },
    listScheduledIds: async () =>
      state.get().scheduledNotifications.map(({ id }) => id),
    async cancel(id) {
      removeFromList('displayedNotifications', id);
      removeFromList('scheduledNotifications', id);
    },
    async cancelAll() {
      state.update({ displayedNotifications: [], scheduledNotifications: [] });
    },
    onPress(handler) {
      const { pendingPressData } = state.get();
      if (pendingPressData) {
        state.update({ pendingPressData: null });
        handler(pendingPressData);
      }
      return presses.subscribe(handler);
    },
    openSettings: async () =>
      state.append('openedUrls', 'app-settings:notifications'),
  };

  return { service, controls: { pressNotification, showDueNotifications } };
}
