import { getFileRange, listPageTexts } from '../../api/bookFiles';
import { CodedError } from '../../api/errors';
import { fetchAllItems } from '../../api/pagination';
import { networkAtom, settingsAtom } from '../atoms';
import { updateDownload } from '../database/localDownloads';
import { measureFiles, openBookFile, writePageTexts } from './downloadFiles';
import { getEncryptedSize, RECORD_SIZE } from './encryptedFile';
import { writeWithSpaceCheck } from './freeSpace';

const MAX_RECORDS_PER_REQUEST = 8;
const TARGET_REQUEST_DURATION_MS = 3000;
const STALE_LOAN_CODES = ['file_changed', 'loan_required'];

// Android applies the timeout to the whole request, so the range adapts to throughput.
function getNextRecordCount(recordCount, durationMs) {
  const targetCount = Math.floor(
    (recordCount * TARGET_REQUEST_DURATION_MS) / Math.max(durationMs, 1),
  );
  return Math.max(
    1,
    Math.min(targetCount, recordCount * 2, MAX_RECORDS_PER_REQUEST),
  );
}

function requireAllowedNetwork({ store }, { allowCellular }) {
  const { isConnected, isWifi } = store.get(networkAtom);
  if (!isConnected) {
    throw new CodedError('offline', 'isConnected=false');
  }
  if (store.get(settingsAtom).wifiOnly && !isWifi && !allowCellular) {
    throw new CodedError('wifi_required', 'wifiOnly=true, isWifi=false');
  }
}

async function getRequiredBytes({ services }, download) {
  const { bookBytes } = await measureFiles(services, download);
  const temporaryFileBytes = download.format === 'pdf' ? download.size : 0;
  return getEncryptedSize(download.size) - bookBytes + temporaryFileBytes;
}

async function transferPageTexts(context, download, signal) {
  const pageTexts = await fetchAllItems(params => {
    requireAllowedNetwork(context, download);
    return listPageTexts(context.client, download.titleId, { params, signal });
  });
  const textSize = await writePageTexts(context, download, pageTexts);
  await updateDownload(context.database, download.id, { textSize });
}

async function transferRecords(context, download, signal) {
  const { services, client, downloadStorage } = context;
  const file = openBookFile(context, download);
  let index = await file.prepareWrite();
  let recordCount = 1;

  while (index < file.recordCount) {
    requireAllowedNetwork(context, download);
    const position = index * RECORD_SIZE;
    const length = Math.min(
      recordCount * RECORD_SIZE,
      download.size - position,
    );
    const startTime = services.clock.getNow();
    const bytes = await getFileRange(client, download, {
      position,
      length,
      signal,
    });
    const durationMs = services.clock.getNow() - startTime;

    await file.writeRecords(index, bytes);
    await downloadStorage.publishSummaries();
    index += recordCount;
    recordCount = getNextRecordCount(recordCount, durationMs);
  }
}

async function transferVersion(context, title, { allowCellular, signal }) {
  const { services, database, downloadStorage } = context;
  const savedRow = await downloadStorage.prepareVersion(title);
  if (savedRow.downloadedAt !== null) {
    return;
  }
  const download = await updateDownload(database, savedRow.id, {
    isPaused: false,
    allowCellular: allowCellular ?? savedRow.allowCellular,
  });

  await writeWithSpaceCheck(
    services.device,
    () => getRequiredBytes(context, download),
    async () => {
      // The text has no ETag; fetching it first lets the ranges confirm its version.
      if (
        title.format === 'pdf' &&
        title.hasText &&
        download.textSize === null
      ) {
        await transferPageTexts(context, download, signal);
      }
      await transferRecords(context, download, signal);
    },
  );
  await downloadStorage.completeVersion(download);
}

/** Fetches whatever is missing of the title's current file. */
export async function transferTitle(context, title, options) {
  try {
    await transferVersion(context, title, options);
  } catch (error) {
    if (!STALE_LOAN_CODES.includes(error.code)) {
      throw error;
    }
    await context.loans.refresh();
    const loan = context.loans.findActiveLoan(title.id);
    if (!loan || loan.title.fileVersion === title.fileVersion) {
      throw error;
    }
    await transferTitle(context, loan.title, options);
  }
}
