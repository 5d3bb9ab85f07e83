import { CodedError, throwIfAborted } from '../../api/errors';
import { TEMPORARY_DIRECTORY } from '../account/accountStorage';
import { openBookFile, readPageTexts } from './downloadFiles';
import { RECORD_SIZE } from './encryptedFile';
import { writeWithSpaceCheck } from './freeSpace';

// The PDF component accepts only a plaintext file.
async function decryptToFile(
  { files, device },
  bookFile,
  { path, size, signal },
) {
  await writeWithSpaceCheck(
    device,
    async () => size - ((await files.getSize(path)) ?? 0),
    async () => {
      await files.createFile(path);
      for (let index = 0; index < bookFile.recordCount; index += 1) {
        throwIfAborted(signal);
        await files.writeRange(
          path,
          index * RECORD_SIZE,
          await bookFile.readRecord(index),
        );
      }
    },
  );
}

/** Opens a title's complete download. The caller must call `close` on the result. */
export async function openBook(context, titleId, signal) {
  const { services, clock, loans, downloadStorage } = context;
  clock.publishTime();
  if (!loans.findActiveLoan(titleId)) {
    throw new CodedError(
      'loan_required',
      `titleId=${titleId} has no active loan`,
    );
  }

  const download = await downloadStorage.acquireVersion(titleId);
  const { format, size, fileVersion } = download;
  const bookFile = openBookFile(context, download);
  const pdfPath =
    format === 'pdf'
      ? `${TEMPORARY_DIRECTORY}/${titleId}/${services.cipher.createUuid()}.pdf`
      : null;

  async function close() {
    if (pdfPath) {
      await services.files.remove(pdfPath);
    }
    await downloadStorage.releaseVersion(download);
  }

  try {
    if (pdfPath) {
      await decryptToFile(services, bookFile, { path: pdfPath, size, signal });
    }
  } catch (error) {
    await close();
    throw error;
  }

  return {
    format,
    size,
    fileVersion,
    pdfUri: pdfPath && services.files.getUri(pdfPath),
    readRange: bookFile.readRange,
    readPageTexts: () => readPageTexts(context, download),
    close,
  };
}
