import { Mutex } from 'async-mutex';
import { atom } from 'jotai';

import { listDownloads, updateDownload } from '../database/localDownloads';
import { describeFailure } from './downloadState';
import { transferTitle } from './transfer';

function needsTransfer(download, title) {
  return download.downloadedAt === null
    ? !download.isPaused
    : download.fileVersion !== title.fileVersion;
}

/** Runs at most one transfer for each title. Commands are serialised. */
export function createDownloadManager(context) {
  const { store, database, loans, downloadStorage } = context;
  const transferStatesAtom = atom({});
  const transfers = new Map();
  const mutex = new Mutex();
  let isClosed = false;

  function setTransferState(titleId, state) {
    store.set(transferStatesAtom, states => ({ ...states, [titleId]: state }));
  }

  function listTitleIds() {
    return Object.keys({
      ...store.get(downloadStorage.summariesAtom),
      ...store.get(transferStatesAtom),
    });
  }

  async function runTransfer(title, options) {
    const state = await transferTitle(context, title, options).then(
      () => null,
      describeFailure,
    );
    transfers.delete(title.id);
    setTransferState(title.id, state);
  }

  async function stopTransfer(titleId) {
    const transfer = transfers.get(titleId);
    transfer?.controller.abort();
    await transfer?.completion;
  }

  function startDownload(titleId, { allowCellular } = {}) {
    const loan = loans.findActiveLoan(titleId);
    if (isClosed || !loan || transfers.has(titleId)) {
      return;
    }
    const controller = new AbortController();
    const completion = runTransfer(loan.title, {
      allowCellular,
      signal: controller.signal,
    });
    transfers.set(titleId, { controller, completion });
    setTransferState(titleId, { status: 'downloading' });
  }

  async function pauseDownload(titleId) {
    await stopTransfer(titleId);
    for (const { id } of await listDownloads(database, titleId)) {
      await updateDownload(database, id, { isPaused: true });
    }
    setTransferState(titleId, null);
  }

  async function removeDownload(titleId) {
    await stopTransfer(titleId);
    await downloadStorage.removeTitle(titleId);
    setTransferState(titleId, null);
  }

  async function restartDownload(titleId) {
    await removeDownload(titleId);
    startDownload(titleId);
  }

  async function removeAllDownloads() {
    await Promise.all(listTitleIds().map(removeDownload));
  }

  async function removeEndedDownloads() {
    const endedTitleIds = listTitleIds().filter(
      titleId => !loans.findActiveLoan(titleId),
    );
    await Promise.all(endedTitleIds.map(removeDownload));
  }

  /** Continues interrupted downloads and fetches replaced files. */
  async function resumeDownloads() {
    for (const { title } of store.get(loans.activeAtom)) {
      const latestDownload = (await listDownloads(database, title.id)).at(-1);
      if (latestDownload && needsTransfer(latestDownload, title)) {
        startDownload(title.id);
      }
    }
  }

  async function close() {
    isClosed = true;
    await Promise.all([...transfers.keys()].map(stopTransfer));
  }

  function serializeCommand(command) {
    return (...parameters) => mutex.runExclusive(() => command(...parameters));
  }

  return {
    transferStatesAtom,
    startDownload: serializeCommand(startDownload),
    pauseDownload: serializeCommand(pauseDownload),
    restartDownload: serializeCommand(restartDownload),
    removeAllDownloads: serializeCommand(removeAllDownloads),
    removeEndedDownloads: serializeCommand(removeEndedDownloads),
    resumeDownloads: serializeCommand(resumeDownloads),
    close: serializeCommand(close),
  };
}
