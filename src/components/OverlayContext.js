import { createContext } from 'react';

/** `{ recordPress, registerOverlay }`, from OverlayProvider. */
export const OverlayContext = createContext(null);
