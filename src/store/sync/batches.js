import { COLLECTION_NAMES } from '../database/syncedRows';

const MAX_BATCH_ROWS = 500;
// A UTF-16 code unit takes up to 3 bytes in UTF-8, and the server accepts 2 MB.
const MAX_BATCH_LENGTH = 500_000;

/** Splits the sync queue into batches that each fit one request. */
export function splitIntoBatches(entries) {
  const batches = [];
  let batchLength = Infinity;
  for (const entry of entries) {
    const rowLength = JSON.stringify(entry.row).length;
    if (
      batchLength + rowLength > MAX_BATCH_LENGTH ||
      batches.at(-1).length === MAX_BATCH_ROWS
    ) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1).push(entry);
    batchLength += rowLength;
  }
  return batches;
}

export function buildRequest(cursor, batch) {
  const lists = Object.fromEntries(COLLECTION_NAMES.map(name => [name, []]));
  for (const { collection, row } of batch) {
    lists[collection].push({ ...row, pendingChangeCount: undefined });
  }
  return { cursor, ...lists };
}
