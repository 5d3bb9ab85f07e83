import { readProperty, writeProperty } from '../database/properties';
import {
  acknowledgeRow,
  COLLECTION_NAMES,
  findRow,
  markAllRowsPending,
  upsertRow,
} from '../database/syncedRows';
import { mergeRows } from './mergeRows';

const CHECKPOINT_PROPERTY = 'syncCheckpoint';
const TIMESTAMP_NAMES = ['createdAt', 'updatedAt', 'settingsUpdatedAt'];

export async function readCheckpoint(database) {
  return (
    (await readProperty(database, CHECKPOINT_PROPERTY)) ?? {
      cursor: 0,
      databaseId: null,
    }
  );
}

/** A restored server has lost rows and reuses revisions, so both directions start again. */
export function resetCheckpoint(database, databaseId) {
  return database.runTransaction(async transaction => {
    await markAllRowsPending(transaction);
    await writeProperty(transaction, CHECKPOINT_PROPERTY, {
      cursor: 0,
      databaseId,
    });
  });
}

// A rejected row stays pending, so sign-out warns before it is discarded.
async function acknowledgeBatch(transaction, batch, rejectedRows) {
  const rejectedIds = new Set(rejectedRows.map(row => row.id));
  for (const { collection, row } of batch) {
    if (!rejectedIds.has(row.id ?? row.titleId)) {
      await acknowledgeRow(transaction, collection, row);
    }
  }
}

// The server returns this device's own rows too, at most with adjusted timestamps.
function hasNewContent(previousRow, row) {
  return Object.keys(row).some(
    name =>
      !TIMESTAMP_NAMES.includes(name) && row[name] !== previousRow?.[name],
  );
}

/**
 * Stores a response and its cursor atomically. Returns the changes that other
 * devices made, as `{collection, previousRow, row}` entries.
 */
export function applyResponse(database, batch, response) {
  const { cursor, databaseId, rejectedRows } = response;
  return database.runTransaction(async transaction => {
    await acknowledgeBatch(transaction, batch, rejectedRows);

    const changes = [];
    for (const collection of COLLECTION_NAMES) {
      for (const serverRow of response[collection]) {
        const previousRow = await findRow(transaction, collection, serverRow);
        const row = await upsertRow(
          transaction,
          collection,
          mergeRows(collection, previousRow, serverRow),
        );
        if (hasNewContent(previousRow, row)) {
          changes.push({ collection, previousRow, row });
        }
      }
    }
    await writeProperty(transaction, CHECKPOINT_PROPERTY, {
      cursor,
      databaseId,
    });
    return changes;
  });
}
