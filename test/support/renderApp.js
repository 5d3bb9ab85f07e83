import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import WebSocket from 'ws';

import { DeviceContext } from '../../dev/fakes/components/DeviceContext';
import { createServerPushGateway } from '../../dev/fakes/serverPushGateway';
import { signInDevice } from '../../dev/signInDevice';
import App from '../../src/App';
import { createTestDevice } from './createTestDevice';
import { testComponents } from './device/testComponents';
import { WINDOW_SIZE } from './jest/addLayout';
import './jest/configureTestingLibrary';

let runningDevice = null;

Dimensions.set({ window: { ...WINDOW_SIZE, scale: 3, fontScale: 1 } });

afterEach(() => {
  runningDevice?.terminateProcess();
  runningDevice = null;
});

/** `screen` queries one tree, so only one device runs at a time. */
function closeRunningApp() {
  if (runningDevice) {
    runningDevice.terminateProcess();
    screen.unmount();
    runningDevice = null;
  }
}

async function launchApp(device, hasServerPush) {
  closeRunningApp();
  device.restartProcess();
  const { state } = device;
  const services = { ...device.services, ...testComponents };
  if (hasServerPush) {
    services.pushGateway = createServerPushGateway({
      services: device.services,
      state,
      WebSocket,
    });
  }

  render(
    <DeviceContext value={{ state, controls: device }}>
      <App services={services} />
    </DeviceContext>,
  );
  runningDevice = device;
  await waitFor(() =>
    expect(state.get()).toHaveProperty('isSplashVisible', false),
  );
}

/**
 * Launches the real App on a new device and resolves when the splash screen has gone.
 * With `account` it starts signed in; with `hasServerPush` it opens the real WebSocket.
 * The other options are initial device state.
 */
export async function renderApp({
  library,
  account,
  hasServerPush = false,
  ...initialState
}) {
  const device = createTestDevice({
    apiUrl: library.apiUrl,
    platform: Platform.OS,
    ...initialState,
  });
  device.relaunch = () => launchApp(device, hasServerPush);
  device.pressBack = () =>
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  if (account) {
    await signInDevice(device.services, account);
  }
  await device.relaunch();
  return device;
}
