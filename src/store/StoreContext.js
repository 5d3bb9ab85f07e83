import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useAtomValue } from 'jotai';

import { accountAtom } from './atoms';

export const StoreContext = createContext(null);

export function useAppStore() {
  return useContext(StoreContext);
}

export function useAccount() {
  return useAtomValue(accountAtom);
}

/** Returns the signed-in account's client, for the functions in src/api. */
export function useClient() {
  return useAccount().client;
}

export function useStoreEvent(type, handler) {
  const { events } = useAppStore();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => events.subscribe(type, payload => handleEvent(payload)),
    [events, type],
  );
}
