import { createContext } from 'react';

/** True while the server cannot be reached; every Screen then shows a banner. */
export const OfflineContext = createContext(false);
