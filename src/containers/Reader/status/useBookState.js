import { useRef, useState } from 'react';

import { useBook } from '../../../store/book';
import { useDownloadActions } from '../../../store/bookDownloads';

const STATUS_BY_FAILURE_CODE = {
  unreadable_book: 'corrupt',
  outdated_webview: 'outdatedWebView',
};

/** Extends useBook with the failures that only a viewer can detect. */
export function useBookState(titleId) {
  const bookState = useBook(titleId);
  const { restartDownload } = useDownloadActions();
  const [failure, setFailure] = useState(null);
  const hasReopenedRef = useRef(false);
  const { status, book, reopen } = bookState;

  function reportFailure(code) {
    // The system may have purged the temporary PDF, so it is decrypted again once.
    const isUnreadablePdf = book.format === 'pdf' && code === 'unreadable_book';
    if (isUnreadablePdf && !hasReopenedRef.current) {
      hasReopenedRef.current = true;
      reopen();
    } else {
      setFailure({ book, code });
    }
  }

  const hasFailed = status === 'ready' && failure?.book === book;
  return {
    ...bookState,
    status: hasFailed ? STATUS_BY_FAILURE_CODE[failure.code] : status,
    reportFailure,
    redownload: () => restartDownload(titleId),
  };
}
