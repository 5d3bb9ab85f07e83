import { CodedError } from '../../api/errors';

const FORMAT_VERSION = 1;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const RECORD_OVERHEAD = NONCE_LENGTH + TAG_LENGTH;

/** The plaintext length of every record but the last. */
export const RECORD_SIZE = 256 * 1024;
const STORED_RECORD_SIZE = RECORD_SIZE + RECORD_OVERHEAD;

export function getEncryptedSize(size) {
  return size + Math.ceil(size / RECORD_SIZE) * RECORD_OVERHEAD;
}

/**
 * Reads and writes `size` bytes as AES-256-GCM records at fixed offsets.
 * `identity` is authenticated with each record's index, so a record is valid
 * only at its own position in its own file.
 */
export function createEncryptedFile(
  { files, cipher, encoding },
  { key, path, identity, size },
) {
  const recordCount = Math.ceil(size / RECORD_SIZE);
  // ZIP readers request many small ranges of one record, often concurrently.
  let cachedRecord = null;

  function getAdditionalData(index) {
    return encoding.encodeUtf8(
      JSON.stringify([FORMAT_VERSION, ...identity, index, size]),
    );
  }

  async function writeRecord(index, plaintext) {
    const nonce = cipher.createRandomBytes(NONCE_LENGTH);
    const record = new Uint8Array(plaintext.length + RECORD_OVERHEAD);
    record.set(nonce);
    record.set(
      cipher.encrypt({
        key,
        nonce,
        additionalData: getAdditionalData(index),
        plaintext,
      }),
      NONCE_LENGTH,
    );
    await files.writeRange(path, index * STORED_RECORD_SIZE, record);
  }

  async function writeRecords(firstIndex, bytes) {
    for (let offset = 0; offset < bytes.length; offset += RECORD_SIZE) {
      await writeRecord(
        firstIndex + offset / RECORD_SIZE,
        bytes.subarray(offset, offset + RECORD_SIZE),
      );
    }
  }

  async function readRecord(index) {
    const length = Math.min(RECORD_SIZE, size - index * RECORD_SIZE);
    try {
      const record = await files.readRange(
        path,
        index * STORED_RECORD_SIZE,
        length + RECORD_OVERHEAD,
      );
      return cipher.decrypt({
        key,
        nonce: record.subarray(0, NONCE_LENGTH),
        additionalData: getAdditionalData(index),
        ciphertext: record.subarray(NONCE_LENGTH),
      });
    } catch (cause) {
      throw new CodedError(
        'corrupt_file',
        `Record index=${index} is missing or failed authentication`,
        { cause },
      );
    }
  }

  function readCachedRecord(index) {
    if (cachedRecord?.index !== index) {
      cachedRecord = { index, plaintextPromise: readRecord(index) };
    }
    return cachedRecord.plaintextPromise;
  }

  /** Returns fewer than `length` bytes when the range passes the end of the file. */
  async function readRange(position, length) {
    const end = Math.min(position + length, size);
    const bytes = new Uint8Array(Math.max(end - position, 0));
    let offset = position;
    while (offset < end) {
      const index = Math.floor(offset / RECORD_SIZE);
      const recordStart = index * RECORD_SIZE;
      const plaintext = await readCachedRecord(index);
      bytes.set(
        plaintext.subarray(offset - recordStart, end - recordStart),
        offset - position,
      );
      offset = recordStart + RECORD_SIZE;
    }
    return bytes;
  }

  /** Creates the file if needed and returns the index of the first record to write. */
  async function prepareWrite() {
    const storedSize = await files.getSize(path);
    if (storedSize === null) {
      await files.createFile(path);
      return 0;
    }
    const isValidRecord = index =>
      readRecord(index).then(
        () => true,
        () => false,
      );
    let index =
      storedSize >= getEncryptedSize(size)
        ? recordCount
        : Math.floor(storedSize / STORED_RECORD_SIZE);
    while (index > 0 && !(await isValidRecord(index - 1))) {
      index -= 1;
    }
    return index;
  }

  return { recordCount, prepareWrite, writeRecords, readRecord, readRange };
}
