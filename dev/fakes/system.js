import { useDeviceValue } from './deviceState';
import { createEventChannel } from './eventChannel';

function createConnectivity(state) {
  const selectState = ({ isConnected, isWifi }) => ({
    isConnected,
    isWifi: isConnected && isWifi,
  });
  return {
    getState: async () => selectState(state.get()),
    onChange(handler) {
      const notifyHandler = () => handler(selectState(state.get()));
      // NetInfo also reports the current state to a new subscriber.
      notifyHandler();
      return state.subscribeToKeys(['isConnected', 'isWifi'], notifyHandler);
    },
  };
}

function createSubscriber(state, key) {
  return handler =>
    state.subscribeToKeys([key], values => handler(values[key]));
}

function createAccessibility(state, moveFocus) {
  return {
    isScreenReaderEnabled: async () => state.get().isScreenReaderEnabled,
    onScreenReaderChange: createSubscriber(state, 'isScreenReaderEnabled'),
    announce: text => state.append('announcements', text),
    moveFocus,
    useFontScale: () => useDeviceValue(state, 'fontScale'),
  };
}

function createCalendar(state) {
  return {
    async addEvent(event) {
      const { calendarResult } = state.get();
      if (calendarResult === 'added') {
        state.append('calendarEvents', event);
      }
      return calendarResult;
    },
  };
}

/** Creates the services that only read or record device state. */
export function createFakeSystem({ state, moveFocus }) {
  const incomingUrls = createEventChannel();
  const webViewTerminations = createEventChannel();
  let backgroundTask = null;

  const services = {
    accessibility: createAccessibility(state, moveFocus),
    appState: {
      isActive: () => state.get().isAppActive,
      onChange: createSubscriber(state, 'isAppActive'),
    },
    backgroundFetch: {
      async configure(task) {
        backgroundTask = task;
      },
    },
    calendar: createCalendar(state),
    connectivity: createConnectivity(state),
    device: {
      getFreeBytes: async () => state.get().freeBytes,
      setAppearance: nativeAppearance => state.update({ nativeAppearance }),
      setScreenAwake: isScreenAwake => state.update({ isScreenAwake }),
    },
    imageCache: { clear: async () => state.update({ cachedImageUris: [] }) },
    links: {
      openUrl: async url => state.append('openedUrls', url),
      openAppSettings: async () => state.append('openedUrls', 'app-settings:'),
      getInitialUrl: async () => state.get().initialUrl,
      onUrl: incomingUrls.subscribe,
    },
    share: { shareText: async content => state.append('sharedTexts', content) },
    splash: { hide: async () => state.update({ isSplashVisible: false }) },
  };
  const controls = {
    openDeepLink: incomingUrls.emit,
    runBackgroundFetch: () => backgroundTask(),
    terminateWebViewProcess: webViewTerminations.emit,
    onWebViewTermination: webViewTerminations.subscribe,
  };

  return { services, controls };
}
