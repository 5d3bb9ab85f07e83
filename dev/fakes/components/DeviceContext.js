import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Returns `{state, controls}` of the fake phone that a fake component runs on. */
export function useDevice() {
  return useContext(DeviceContext);
}
