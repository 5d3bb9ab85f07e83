import { atom, useAtomValue, useStore } from 'jotai';

import { timeAtom } from './atoms';

const RENDER_INTERVAL_MS = 30_000;

const intervalIndexAtom = atom(get =>
  Math.floor(get(timeAtom) / RENDER_INTERVAL_MS),
);

/** Returns the trusted time in epoch milliseconds, and re-renders every 30 seconds. */
export function useNow() {
  useAtomValue(intervalIndexAtom);
  return useStore().get(timeAtom);
}
