import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import { createDeviceState } from '../../fakes/deviceState';

/** Returns the state and storage of `deviceName`, both of which survive a reload. */
export function openBrowserStorage(deviceName) {
  const storageName = `civic-shelf-device-${deviceName}`;
  const store = createStore(storageName, 'storage');
  const state = createDeviceState(
    JSON.parse(localStorage.getItem(storageName)) ?? {},
  );
  const stopSavingState = state.subscribe(() =>
    localStorage.setItem(storageName, JSON.stringify(state.get())),
  );

  return {
    state,
    storage: {
      get: key => get(key, store),
      set: (key, value) => set(key, value, store),
      delete: key => del(key, store),
      keys: () => keys(store),
    },
    async eraseStorage() {
      stopSavingState();
      localStorage.removeItem(storageName);
      await clear(store);
    },
  };
}
