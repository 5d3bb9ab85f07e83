import { useRef, useState } from 'react';

import { useToast } from './useToast';

/**
 * Wraps an action that may return a promise. While the promise is pending,
 * `isBusy` is true and further calls are ignored. A rejection shows a toast.
 */
export function useAsyncAction(action) {
  const { showError } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that sets isBusy.
  const isPendingRef = useRef(false);

  async function run(...parameters) {
    if (isPendingRef.current) {
      return;
    }
    const result = action(...parameters);
    if (typeof result?.then !== 'function') {
      return;
    }

    isPendingRef.current = true;
    setIsBusy(true);
    try {
      await result;
    } catch (error) {
      showError(error);
    } finally {
      isPendingRef.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
