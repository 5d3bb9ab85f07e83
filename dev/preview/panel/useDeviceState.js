import { useSyncExternalStore } from 'react';

export function useDeviceState({ state }) {
  return useSyncExternalStore(state.subscribe, state.get);
}
