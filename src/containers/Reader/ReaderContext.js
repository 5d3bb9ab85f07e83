import { createContext, useContext } from 'react';

export const ReaderContext = createContext(null);

/**
 * Returns the value of useReadingSession. The children of a Sheet render in a
 * portal, outside this context, and receive what they need as props.
 */
export function useReader() {
  return useContext(ReaderContext);
}
