import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/** Returns a function that opens a ConfirmDialog with the given props. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
