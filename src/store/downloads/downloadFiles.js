import { createEncryptedFile } from './encryptedFile';

const BOOK_FILE_NAME = 'book';
const TEXT_FILE_NAME = 'text';

function openFile({ services, bookKey }, download, name, size) {
  return createEncryptedFile(services, {
    key: bookKey,
    path: `${download.localPath}/${name}`,
    identity: [name, download.titleId, download.fileVersion],
    size,
  });
}

export function openBookFile(context, download) {
  return openFile(context, download, BOOK_FILE_NAME, download.size);
}

/** Returns the plaintext length, which the caller stores as `textSize`. */
export async function writePageTexts(context, download, pageTexts) {
  const bytes = context.services.encoding.encodeUtf8(JSON.stringify(pageTexts));
  const file = openFile(context, download, TEXT_FILE_NAME, bytes.length);
  await file.prepareWrite();
  await file.writeRecords(0, bytes);
  return bytes.length;
}

export async function readPageTexts(context, download) {
  if (download.textSize === null) {
    return [];
  }
  const file = openFile(context, download, TEXT_FILE_NAME, download.textSize);
  const bytes = await file.readRange(0, download.textSize);
  return JSON.parse(context.services.encoding.decodeUtf8(bytes));
}

export async function measureFiles({ files }, { localPath }) {
  return {
    bookBytes: (await files.getSize(`${localPath}/${BOOK_FILE_NAME}`)) ?? 0,
    textBytes: (await files.getSize(`${localPath}/${TEXT_FILE_NAME}`)) ?? 0,
  };
}
