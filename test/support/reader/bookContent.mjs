import { buildEpub } from '../buildEpub.mjs';

const BITMAP_HEADER_SIZE = 54;

export function listNumbers(count) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Paragraph N has the id `pN` and two sentences; the first is "Paragraph N of chapter C." */
export function buildChapter(chapterNumber, paragraphCount = 60) {
  const paragraphs = listNumbers(paragraphCount).map(
    number =>
      `<p id="p${number}">Paragraph ${number} of chapter ${chapterNumber}. Every ballot is counted in public, and anyone may check the result.</p>`,
  );
  return {
    body: `<h1>Chapter ${chapterNumber}</h1>\n${paragraphs.join('\n')}`,
  };
}

/** Three chapters of 60 paragraphs, unless `options` for `buildEpub` name others. */
export function buildBook(options) {
  return buildEpub({
    chapters: listNumbers(3).map(number => buildChapter(number)),
    ...options,
  });
}

export function buildSingleChapterBook(body, options) {
  return buildEpub({ chapters: [{ body }], ...options });
}

/** Returns a grey, uncompressed square image of about `byteCount` bytes. */
export function buildBitmap(byteCount) {
  const sideLength = Math.round(Math.sqrt(byteCount / 4));
  const bitmap = Buffer.alloc(BITMAP_HEADER_SIZE + sideLength ** 2 * 4, 0x99);
  bitmap.fill(0, 0, BITMAP_HEADER_SIZE).write('BM');
  bitmap.writeUInt32LE(bitmap.length, 2);
  bitmap.writeUInt32LE(BITMAP_HEADER_SIZE, 10); // pixel offset
  bitmap.writeUInt32LE(40, 14); // information header size
  bitmap.writeUInt32LE(sideLength, 18);
  bitmap.writeUInt32LE(sideLength, 22);
  bitmap.writeUInt16LE(1, 26); // plane count
  bitmap.writeUInt16LE(32, 28); // bits per pixel
  return bitmap;
}
