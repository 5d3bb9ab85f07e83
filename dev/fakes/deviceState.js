import { useSyncExternalStore } from 'react';

const DEFAULT_STATE = {
  platform: 'ios',
  isConnected: true,
  isWifi: true,
  isAppActive: true,
  clockOffsetMs: 0,
  colorScheme: 'light',
  fontScale: 1,
  freeBytes: 8 * 1024 ** 3,
  isScreenReaderEnabled: false,
  isKeychainLocked: false,
  notificationPermission: 'undetermined',
  notificationPromptResult: 'granted',
  calendarResult: 'added',
  isSaveDialogCancelled: false,
  initialUrl: null,
  pendingPressData: null,
  requestInterceptor: null,

  // What the app has asked the operating system to do.
  isSplashVisible: true,
  isScreenAwake: false,
  nativeAppearance: 'system',
  pushAccessToken: null,
  utterance: null,
  displayedNotifications: [],
  scheduledNotifications: [],
  announcements: [],
  cachedImageUris: [],
  calendarEvents: [],
  openedUrls: [],
  savedFiles: [],
  sharedTexts: [],
};

/** Creates the observable state of a fake phone. It outlives a launch of the app. */
export function createDeviceState(initialValues) {
  const listeners = new Set();
  let values = DEFAULT_STATE;

  function update(changes) {
    const unknownKey = Object.keys(changes).find(key => !(key in values));
    if (unknownKey) {
      throw new Error(`Unknown device state key=${unknownKey}`);
    }
    const previousValues = values;
    values = { ...values, ...changes };
    const nextValues = values;
    [...listeners].forEach(listener => listener(nextValues, previousValues));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  function subscribeToKeys(keys, listener) {
    return subscribe((nextValues, previousValues) => {
      if (keys.some(key => nextValues[key] !== previousValues[key])) {
        listener(nextValues);
      }
    });
  }

  update(initialValues);
  return {
    get: () => values,
    update,
    append: (key, item) => update({ [key]: [...values[key], item] }),
    subscribe,
    subscribeToKeys,
  };
}

export function useDeviceValue(state, key) {
  return useSyncExternalStore(state.subscribe, () => state.get()[key]);
}
