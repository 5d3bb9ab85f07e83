import { createStore } from 'jotai';

import { isOfflineAtom } from '../../../../src/store/atoms';
import { createBackgroundTasks } from '../../../../src/store/runtime/backgroundTasks';
import { createConnectionMonitor } from '../../../../src/store/runtime/connectionMonitor';
import { createEmitter } from '../../../../src/utils/emitter';
import { createTestDevice } from '../../../support/createTestDevice';
import {
  buildJsonResponse,
  CAPTIVE_PORTAL_RESPONSE,
} from '../../../support/store/responses';

function createMonitor(handleRequest) {
  const device = createTestDevice();
  const store = createStore();
  const events = createEmitter();
  const onResume = jest.fn();
  events.subscribe('resume', onResume);
  device.interceptRequests(handleRequest);
  const tasks = createBackgroundTasks(events);
  return {
    store,
    onResume,
    monitor: createConnectionMonitor({
      services: device.services,
      store,
      events,
      tasks,
    }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stays offline while a captive portal answers the probe', async () => {
  const { monitor, store } = createMonitor(() => CAPTIVE_PORTAL_RESPONSE);

  monitor.recordReachability(false);
  await jest.advanceTimersByTimeAsync(25_000);

  expect(store.get(isOfflineAtom)).toBe(true);
});

it('resumes once when the server answers again', async () => {
  const handleRequest = jest
    .fn(() => buildJsonResponse(200, {}))
    .mockReturnValueOnce(CAPTIVE_PORTAL_RESPONSE);
  const { monitor, store, onResume } = createMonitor(handleRequest);

  monitor.recordReachability(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(store.get(isOfflineAtom)).toBe(false);
  expect(onResume).toHaveBeenCalledTimes(1);
});

it('resumes when the network returns', () => {
  const { monitor, onResume } = createMonitor(() => null);

  monitor.recordNetwork({ isConnected: false, isWifi: false });
  monitor.recordNetwork({ isConnected: true, isWifi: false });

  expect(onResume).toHaveBeenCalledTimes(1);
});
