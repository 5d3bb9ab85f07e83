import { and, eq, gt, sql } from 'drizzle-orm';

import { annotations, bookmarks, readingStates } from './schema';

// Each key is also the name of the list in the /sync request and response.
const COLLECTIONS = {
  readingStates: { table: readingStates, keyName: 'titleId' },
  bookmarks: { table: bookmarks, keyName: 'id' },
  annotations: { table: annotations, keyName: 'id' },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/** Returns the stored row that has the primary key of `row`, or undefined. */
export function findRow(database, collection, row) {
  const { table, keyName } = COLLECTIONS[collection];
  return database.run(db =>
    db.select().from(table).where(eq(table[keyName], row[keyName])).get(),
  );
}

export function upsertRow(database, collection, row) {
  const { table, keyName } = COLLECTIONS[collection];
  return database.run(db =>
    db
      .insert(table)
      .values(row)
      .onConflictDoUpdate({ target: table[keyName], set: row })
      .returning()
      .get(),
  );
}

/** Lists the bookmarks or annotations that are not deleted; `titleId` is optional. */
export function listVisibleRows(database, collection, titleId) {
  const { table } = COLLECTIONS[collection];
  return database.run(db =>
    db
      .select()
      .from(table)
      .where(
        and(eq(table.deleted, false), titleId && eq(table.titleId, titleId)),
      )
      .orderBy(table.progress, table.id),
  );
}

export function listReadingStates(database) {
  return database.run(db => db.select().from(readingStates));
}

/** Returns the sync queue as `{collection, row}` entries. */
export async function listPendingEntries(database) {
  const entries = [];
  for (const [collection, { table }] of Object.entries(COLLECTIONS)) {
    const rows = await database.run(db =>
      db.select().from(table).where(gt(table.pendingChangeCount, 0)),
    );
    entries.push(...rows.map(row => ({ collection, row })));
  }
  return entries;
}

/** Removes a row from the sync queue unless it changed after `sentRow` was read. */
export async function acknowledgeRow(database, collection, sentRow) {
  const { table, keyName } = COLLECTIONS[collection];
  await database.run(db =>
    db
      .update(table)
      .set({ pendingChangeCount: 0 })
      .where(
        and(
          eq(table[keyName], sentRow[keyName]),
          eq(table.pendingChangeCount, sentRow.pendingChangeCount),
        ),
      ),
  );
}

export async function markAllRowsPending(database) {
  for (const { table } of Object.values(COLLECTIONS)) {
    await database.run(db =>
      db
        .update(table)
        .set({ pendingChangeCount: sql`${table.pendingChangeCount} + 1` }),
    );
  }
}
