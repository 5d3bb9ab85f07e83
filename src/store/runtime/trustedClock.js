import { timeAtom } from '../atoms';
import { readProperty, writeProperty } from '../database/properties';

const SAVE_INTERVAL_MS = 30_000;

/**
 * The device clock, corrected by the server's. Only server contact can move it
 * back, so setting the device clock back does not extend a loan.
 */
export async function loadTrustedClock({
  services,
  store,
  tasks,
  deviceDatabase,
}) {
  const saved = await readProperty(deviceDatabase, 'clock');
  let offset = saved?.offset ?? 0;
  let savedTime = saved?.latestTime ?? 0;

  function getNow() {
    return Math.max(store.get(timeAtom), services.clock.getNow() + offset);
  }

  function saveTime(latestTime) {
    savedTime = latestTime;
    tasks.run(() =>
      writeProperty(deviceDatabase, 'clock', { offset, latestTime }),
    );
  }

  store.set(timeAtom, Math.max(savedTime, services.clock.getNow() + offset));

  return {
    getNow,
    convertToDeviceTime: time => time - offset,
    publishTime() {
      const now = getNow();
      if (now - savedTime >= SAVE_INTERVAL_MS) {
        saveTime(now);
      }
      store.set(timeAtom, now);
    },
    setServerTime(serverTime) {
      offset = serverTime - services.clock.getNow();
      saveTime(serverTime);
      store.set(timeAtom, serverTime);
    },
  };
}
