import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ACTIVE_LOANS, MAX_WAITING_HOLDS } from '../constants';

/** Returns a function that maps `error.code` to the sentence that users see. */
export function useErrorMessage() {
  const { t } = useTranslation('errors');

  return useCallback(
    error =>
      t([error.code ?? 'unknown', 'unknown'], {
        loanLimit: MAX_ACTIVE_LOANS,
        holdLimit: MAX_WAITING_HOLDS,
      }),
    [t],
  );
}
