import { useMemo } from 'react';
import { useAtomValue } from 'jotai';

import { createDownloadStateAtom } from './downloads/downloadState';
import { useAccount } from './StoreContext';

export function useDownload(titleId) {
  const account = useAccount();
  return useAtomValue(
    useMemo(
      () => createDownloadStateAtom(account, titleId),
      [account, titleId],
    ),
  );
}

/** The actions do not wait for the transfer; `useDownload` reports its outcome. */
export function useDownloadActions() {
  const { startDownload, pauseDownload, restartDownload, removeAllDownloads } =
    useAccount().downloads;
  return { startDownload, pauseDownload, restartDownload, removeAllDownloads };
}

export function useStorageUsed() {
  const summaries = Object.values(
    useAtomValue(useAccount().downloadStorage.summariesAtom),
  );
  return {
    byteCount: summaries.reduce(
      (total, summary) => total + summary.byteCount,
      0,
    ),
    downloadCount: summaries.length,
  };
}
