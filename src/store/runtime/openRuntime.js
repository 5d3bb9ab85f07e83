import { createClient } from '../../api/client';
import { createSessionManager } from '../account/sessionManager';
import {
  networkAtom,
  notificationPermissionAtom,
  pendingPressAtom,
  settingsAtom,
} from '../atoms';
import { openDatabase } from '../database/openDatabase';
import { readProperty, writeProperty } from '../database/properties';
import { createBackgroundTasks } from './backgroundTasks';
import { createConnectionMonitor } from './connectionMonitor';
import { loadTrustedClock } from './trustedClock';

const CLOCK_INTERVAL_MS = 1000;

async function readNotificationPermission({ services, store }) {
  store.set(
    notificationPermissionAtom,
    await services.notifications.getPermission(),
  );
}

async function loadDeviceState(context) {
  const { services, store, deviceDatabase } = context;
  const savedSettings = await readProperty(deviceDatabase, 'settings');
  store.set(settingsAtom, defaults => ({ ...defaults, ...savedSettings }));
  store.set(networkAtom, await services.connectivity.getState());
  await readNotificationPermission(context);
}

async function updateSettings({ store, deviceDatabase }, changes) {
  store.set(settingsAtom, settings => ({ ...settings, ...changes }));
  await writeProperty(deviceDatabase, 'settings', store.get(settingsAtom));
}

/** Returns the functions that end the subscriptions. */
function subscribeToDevice(context) {
  const { services, store, events, tasks, clock, connection } = context;

  function handleAppState(isActive) {
    clock.publishTime();
    if (isActive) {
      tasks.run(() => readNotificationPermission(context));
    }
    events.emit(isActive ? 'resume' : 'suspend');
  }

  function applyAppearance() {
    services.device.setAppearance(store.get(settingsAtom).appearance);
  }

  applyAppearance();
  const clockTimer = setInterval(clock.publishTime, CLOCK_INTERVAL_MS);
  return [
    () => clearInterval(clockTimer),
    store.sub(settingsAtom, applyAppearance),
    services.appState.onChange(handleAppState),
    services.connectivity.onChange(connection.recordNetwork),
    services.pushGateway.onOpen(data => store.set(pendingPressAtom, data)),
  ];
}

/**
 * Opens the device database and the saved account. Timers, listeners and
 * requests begin with `start`, which a headless refresh does not call.
 */
export async function openRuntime({ services, t, store, events }) {
  const tasks = createBackgroundTasks(events);
  const deviceDatabase = await openDatabase(services.sql, 'device');
  const clock = await loadTrustedClock({
    services,
    store,
    tasks,
    deviceDatabase,
  });
  const connection = createConnectionMonitor({
    services,
    store,
    events,
    tasks,
  });
  const publicClient = createClient(services, connection.recordReachability);
  const context = {
    services,
    t,
    store,
    events,
    tasks,
    deviceDatabase,
    clock,
    connection,
    publicClient,
  };
  const session = createSessionManager(context);
  let subscriptions = [];

  async function refreshInBackground() {
    clock.publishTime();
    await session.getAccount()?.refreshData();
  }

  function start() {
    subscriptions = subscribeToDevice(context);
    session.getAccount()?.start();
    tasks.run(() => services.backgroundFetch.configure(refreshInBackground));
  }

  async function close() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    publicClient.close();
    connection.close();
    await session.closeAccount();
    await tasks.waitUntilIdle();
    await deviceDatabase.close();
  }

  try {
    await loadDeviceState(context);
    await session.restoreSession();
  } catch (error) {
    await close();
    throw error;
  }

  return {
    session,
    publicClient,
    start,
    close,
    refreshInBackground,
    updateSettings: changes => updateSettings(context, changes),
  };
}
