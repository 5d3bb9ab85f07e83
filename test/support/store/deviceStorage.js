import { createHash } from 'node:crypto';

/** Whether any file, database or secret of the device contains `text`. */
export function isTextStored(device, text) {
  return [...device.storage].some(([key, value]) => {
    const bytes = ArrayBuffer.isView(value) ? value : JSON.stringify(value);
    return key.includes(text) || Buffer.from(bytes).includes(text);
  });
}

/** Jest compares large arrays slowly, so tests compare checksums. */
export function getChecksum(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function readBookChecksum(book) {
  return getChecksum(await book.readRange(0, book.size));
}
