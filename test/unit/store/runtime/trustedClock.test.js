import { createStore } from 'jotai';

import { openDatabase } from '../../../../src/store/database/openDatabase';
import { createBackgroundTasks } from '../../../../src/store/runtime/backgroundTasks';
import { loadTrustedClock } from '../../../../src/store/runtime/trustedClock';
import { createEmitter } from '../../../../src/utils/emitter';
import { createTestDevice } from '../../../support/createTestDevice';

const HOUR = 3_600_000;

let deviceTime;
let deviceDatabase;

function loadClock() {
  return loadTrustedClock({
    services: { clock: { getNow: () => deviceTime } },
    store: createStore(),
    tasks: createBackgroundTasks(createEmitter()),
    deviceDatabase,
  });
}

beforeEach(async () => {
  deviceTime = 100 * HOUR;
  deviceDatabase = await openDatabase(
    createTestDevice().services.sql,
    'device',
  );
});

it('does not follow a device clock that is set back', async () => {
  const clock = await loadClock();

  deviceTime = 50 * HOUR;

  expect(clock.getNow()).toBe(100 * HOUR);
});

it('keeps the latest time across a relaunch', async () => {
  (await loadClock()).publishTime();

  deviceTime = 50 * HOUR;

  expect((await loadClock()).getNow()).toBe(100 * HOUR);
});

it('continues from the server time when the device clock is ahead', async () => {
  const clock = await loadClock();

  clock.setServerTime(20 * HOUR);
  deviceTime += HOUR;

  expect(clock.getNow()).toBe(21 * HOUR);
});

it('keeps the correction across a relaunch', async () => {
  (await loadClock()).setServerTime(20 * HOUR);

  deviceTime += HOUR;

  expect((await loadClock()).getNow()).toBe(21 * HOUR);
});
