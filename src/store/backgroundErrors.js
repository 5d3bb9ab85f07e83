import { useState } from 'react';

import { useStoreEvent } from './StoreContext';

/** Reports device failures that no action awaits, once for each `code`. */
export function useBackgroundError(handler) {
  const [reportedCodes] = useState(() => new Set());
  useStoreEvent('backgroundError', error => {
    if (!reportedCodes.has(error.code)) {
      reportedCodes.add(error.code);
      handler(error);
    }
  });
}
