import { inArray } from 'drizzle-orm';

import { shownNotifications } from './schema';

/** Records `id` and returns whether it was new. */
export async function insertShownId(database, id) {
  const insertedRows = await database.run(db =>
    db
      .insert(shownNotifications)
      .values({ id })
      .onConflictDoNothing()
      .returning(),
  );
  return insertedRows.length > 0;
}

/** Returns those of `ids` that are recorded. */
export async function filterShownIds(database, ids) {
  const rows = await database.run(db =>
    db
      .select()
      .from(shownNotifications)
      .where(inArray(shownNotifications.id, ids)),
  );
  return rows.map(row => row.id);
}
