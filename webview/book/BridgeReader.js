import { sendRequest } from '../bridge';
import { cacheResults } from './cache';

const BLOCK_SIZE = 64 * 1024;
const CACHED_BLOCK_COUNT = 16;

/** Gives zip.js the book's bytes. Whole blocks are requested, so that its many small reads share a message. */
export class BridgeReader {
  #getBlock = cacheResults(
    offset => this.#requestBlock(offset),
    CACHED_BLOCK_COUNT,
  );

  constructor(size) {
    this.size = size;
  }

  async readUint8Array(offset, length) {
    const end = Math.min(offset + length, this.size);
    const bytes = new Uint8Array(Math.max(0, end - offset));
    const blockOffsets = [];
    for (
      let start = offset - (offset % BLOCK_SIZE);
      start < end;
      start += BLOCK_SIZE
    ) {
      blockOffsets.push(start);
    }
    await Promise.all(
      blockOffsets.map(async blockOffset => {
        const block = await this.#getBlock(blockOffset);
        const start = Math.max(offset, blockOffset);
        bytes.set(
          block.subarray(start - blockOffset, end - blockOffset),
          start - offset,
        );
      }),
    );
    return bytes;
  }

  async #requestBlock(offset) {
    const length = Math.min(BLOCK_SIZE, this.size - offset);
    const { base64 } = await sendRequest('bytesRequested', { offset, length });
    return Uint8Array.fromBase64(base64);
  }
}
