import { createStableAtom } from '../atoms';

const DEFAULT_STATE = {
  status: 'none',
  progress: 0,
  megabytesToFree: null,
  errorCode: null,
};

/** Converts the error that ended a transfer; null means that the user stopped it. */
export function describeFailure({ code = 'unknown', megabytesToFree }) {
  switch (code) {
    case 'cancelled':
      return null;
    case 'offline':
      return { status: 'waitingForNetwork' };
    case 'wifi_required':
      return { status: 'waitingForWifi' };
    case 'insufficient_space':
      return { status: 'insufficientSpace', megabytesToFree };
    default:
      return { status: 'failed', errorCode: code };
  }
}

/** Combines a title's loan, stored files and transfer into the state that screens show. */
export function createDownloadStateAtom(
  { loans, downloadStorage, downloads },
  titleId,
) {
  return createStableAtom(get => {
    if (get(loans.expiredAtom).some(loan => loan.titleId === titleId)) {
      return { ...DEFAULT_STATE, status: 'expired' };
    }
    const summary = get(downloadStorage.summariesAtom)[titleId];
    if (summary?.isComplete) {
      return { ...DEFAULT_STATE, status: 'complete', progress: 1 };
    }
    return {
      ...DEFAULT_STATE,
      ...(summary && { status: 'paused', progress: summary.progress }),
      ...get(downloads.transferStatesAtom)[titleId],
    };
  });
}
