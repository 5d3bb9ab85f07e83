// Files are stored in blocks so that a write to a large book copies one block, not the book.
const BLOCK_SIZE = 256 * 1024;

/** Splits a byte range at block boundaries. */
function listSegments(path, position, length) {
  const segments = [];
  for (let rangeOffset = 0; rangeOffset < length;) {
    const blockIndex = Math.floor((position + rangeOffset) / BLOCK_SIZE);
    const blockOffset = (position + rangeOffset) % BLOCK_SIZE;
    const size = Math.min(BLOCK_SIZE - blockOffset, length - rangeOffset);
    const key = `block:${path}:${blockIndex}`;
    segments.push({ key, blockOffset, rangeOffset, size });
    rangeOffset += size;
  }
  return segments;
}

export function createBlockStorage(storage) {
  async function getBlock(key) {
    return (await storage.get(key)) ?? new Uint8Array(BLOCK_SIZE);
  }

  return {
    async read(path, position, length) {
      const bytes = new Uint8Array(length);
      for (const segment of listSegments(path, position, length)) {
        const { key, blockOffset, rangeOffset, size } = segment;
        const block = await getBlock(key);
        bytes.set(block.subarray(blockOffset, blockOffset + size), rangeOffset);
      }
      return bytes;
    },

    async write(path, position, bytes) {
      for (const segment of listSegments(path, position, bytes.length)) {
        const { key, blockOffset, rangeOffset, size } = segment;
        const block = await getBlock(key);
        block.set(bytes.subarray(rangeOffset, rangeOffset + size), blockOffset);
        await storage.set(key, block);
      }
    },

    async remove(path, length) {
      for (const { key } of listSegments(path, 0, length)) {
        await storage.delete(key);
      }
    },
  };
}
