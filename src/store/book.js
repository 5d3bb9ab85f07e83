import { useEffect, useMemo, useReducer, useState } from 'react';
import { atom, useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { isLoanExpired } from './account/loanList';
import { createStableAtom, timeAtom } from './atoms';
import { createDownloadStateAtom } from './downloads/downloadState';
import { openBook } from './downloads/openBook';
import { useLoans } from './loans';
import { useAccount } from './StoreContext';

const LOADING_STATE = { status: 'loading', book: null, megabytesToFree: null };

function createAccessAtom(account, titleId) {
  const downloadAtom = createDownloadStateAtom(account, titleId);
  const listedLoanAtom = atom(get =>
    get(account.loans.valueAtom)?.find(loan => loan.titleId === titleId),
  );
  // The server stops listing a loan when it expires, but the Reader must still say so.
  const lastLoanAtom = selectAtom(
    listedLoanAtom,
    (loan, previous) => loan ?? previous ?? null,
  );

  function getStatus(get, loan) {
    if (loan && isLoanExpired(loan, get(timeAtom))) {
      return 'expired';
    }
    if (!get(listedLoanAtom)) {
      return 'noLoan';
    }
    return get(downloadAtom).status === 'complete'
      ? 'downloaded'
      : 'downloading';
  }

  return createStableAtom(get => ({
    loan: get(lastLoanAtom),
    status: getStatus(get, get(lastLoanAtom)),
    hasDownload: get(downloadAtom).status !== 'none',
  }));
}

function describeOpenFailure({ code, megabytesToFree = null }) {
  return {
    status: code === 'insufficient_space' ? 'insufficientSpace' : 'corrupt',
    book: null,
    megabytesToFree,
  };
}

/** A damaged record is detected when it is read, which can be long after opening. */
function watchReadFailures(book, onFailure) {
  function reportFailure(error) {
    onFailure(error);
    throw error;
  }

  return {
    ...book,
    readRange: (position, length) =>
      book.readRange(position, length).catch(reportFailure),
    readPageTexts: () => book.readPageTexts().catch(reportFailure),
  };
}

function useOpenedBook(account, titleId, isDownloaded) {
  const [state, setState] = useState(LOADING_STATE);
  const [attemptCount, reopen] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isDownloaded) {
      return undefined;
    }
    const controller = new AbortController();
    const updateState = nextState => {
      if (!controller.signal.aborted) {
        setState(nextState);
      }
    };
    const handleFailure = error => updateState(describeOpenFailure(error));
    const handleOpen = book => {
      updateState({
        status: 'ready',
        book: watchReadFailures(book, handleFailure),
        megabytesToFree: null,
      });
      return book;
    };

    const bookPromise = openBook(account, titleId, controller.signal).then(
      handleOpen,
      handleFailure,
    );
    return () => {
      controller.abort();
      setState(LOADING_STATE);
      account.tasks.run(async () => (await bookPromise)?.close());
    };
  }, [account, titleId, isDownloaded, attemptCount]);

  return { ...state, reopen };
}

/**
 * Downloads and opens a borrowed book. `status` is 'loading', 'noLoan', 'expired',
 * 'downloading', 'insufficientSpace', 'corrupt' or 'ready'.
 */
export function useBook(titleId) {
  const account = useAccount();
  const { isLoading } = useLoans();
  const { loan, status, hasDownload } = useAtomValue(
    useMemo(() => createAccessAtom(account, titleId), [account, titleId]),
  );
  const openedBook = useOpenedBook(account, titleId, status === 'downloaded');

  useEffect(() => {
    if (status === 'downloading' && !hasDownload) {
      account.downloads.startDownload(titleId);
    }
  }, [account, titleId, status, hasDownload]);

  const result = { ...openedBook, loan, title: loan?.title ?? null };
  if (status === 'downloaded') {
    return result;
  }
  return { ...result, book: null, status: isLoading ? 'loading' : status };
}
