import { atom } from 'jotai';

import { coalesceCalls } from '../../utils/coalesceCalls';
import {
  getBooksDirectory,
  TEMPORARY_DIRECTORY,
} from '../account/accountStorage';
import {
  deleteDownload,
  insertDownload,
  listDownloads,
  updateDownload,
} from '../database/localDownloads';
import { measureFiles } from './downloadFiles';
import { getEncryptedSize } from './encryptedFile';

const isComplete = download => download.downloadedAt !== null;

async function summarizeDownloads({ services, database }) {
  const summaries = {};
  for (const download of await listDownloads(database)) {
    const { bookBytes, textBytes } = await measureFiles(services, download);
    const olderVersion = summaries[download.titleId] ?? {
      isComplete: false,
      byteCount: 0,
    };
    summaries[download.titleId] = {
      isComplete: olderVersion.isComplete || isComplete(download),
      byteCount: olderVersion.byteCount + bookBytes + textBytes,
      progress: bookBytes / getEncryptedSize(download.size),
    };
  }
  return summaries;
}

/**
 * Keeps the download rows and their directories consistent. A title has two
 * rows while its replaced file downloads, so the previous version stays readable.
 */
export async function loadDownloadStorage(context) {
  const { services, store, database, clock, userId } = context;
  const { files, cipher } = services;
  const summariesAtom = atom(await summarizeDownloads(context));
  const openDownloads = new Set();

  const publishSummaries = coalesceCalls(async () => {
    store.set(summariesAtom, await summarizeDownloads(context));
  });

  // The row outlives its directory, so a crash leaves no untracked file.
  async function removeVersions(downloads) {
    for (const download of downloads) {
      await files.remove(download.localPath);
      await deleteDownload(database, download.id);
    }
    await publishSummaries();
  }

  async function removeSupersededVersions(titleId) {
    const openIds = [...openDownloads].map(download => download.id);
    const downloads = await listDownloads(database, titleId);
    await removeVersions(
      downloads
        .filter(isComplete)
        .slice(0, -1)
        .filter(({ id }) => !openIds.includes(id)),
    );
  }

  /** Returns the row for the title's current file and drops outdated partial files. */
  async function prepareVersion({
    id: titleId,
    format,
    fileVersion,
    fileSizeBytes,
  }) {
    const downloads = await listDownloads(database, titleId);
    const download =
      downloads.find(row => row.fileVersion === fileVersion) ??
      (await insertDownload(database, {
        titleId,
        format,
        fileVersion,
        size: fileSizeBytes,
        localPath: `${getBooksDirectory(userId)}/${cipher.createUuid()}`,
      }));
    await removeVersions(
      downloads.filter(row => row !== download && !isComplete(row)),
    );
    return download;
  }

  async function completeVersion({ id, titleId }) {
    await updateDownload(database, id, {
      downloadedAt: new Date(clock.getNow()).toISOString(),
    });
    await removeSupersededVersions(titleId);
  }

  /** Returns the latest complete row, which is kept until `releaseVersion`. */
  async function acquireVersion(titleId) {
    const download = (await listDownloads(database, titleId)).findLast(
      isComplete,
    );
    if (!download) {
      throw new Error(`titleId=${titleId} has no complete download`);
    }
    openDownloads.add(download);
    return download;
  }

  async function releaseVersion(download) {
    openDownloads.delete(download);
    await removeSupersededVersions(download.titleId);
  }

  async function removeTitle(titleId) {
    await files.remove(`${TEMPORARY_DIRECTORY}/${titleId}`);
    await removeVersions(await listDownloads(database, titleId));
  }

  // A crash leaves the decrypted copy of an open PDF behind.
  await files.remove(TEMPORARY_DIRECTORY);

  return {
    summariesAtom,
    publishSummaries,
    prepareVersion,
    completeVersion,
    acquireVersion,
    releaseVersion,
    removeTitle,
  };
}
