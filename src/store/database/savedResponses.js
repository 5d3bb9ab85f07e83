import { desc, eq, notInArray } from 'drizzle-orm';

import { savedResponses } from './schema';

const MAX_SAVED_RESPONSES = 500;

export async function readSavedResponse(database, queryHash) {
  const row = await database.run(db =>
    db
      .select()
      .from(savedResponses)
      .where(eq(savedResponses.queryHash, queryHash))
      .get(),
  );
  return row?.data;
}

export async function writeSavedResponse(database, row) {
  await database.run(db =>
    db
      .insert(savedResponses)
      .values(row)
      .onConflictDoUpdate({ target: savedResponses.queryHash, set: row }),
  );
}

export async function pruneSavedResponses(database) {
  await database.run(db => {
    const latestHashes = db
      .select({ queryHash: savedResponses.queryHash })
      .from(savedResponses)
      .orderBy(desc(savedResponses.savedAt))
      .limit(MAX_SAVED_RESPONSES);
    return db
      .delete(savedResponses)
      .where(notInArray(savedResponses.queryHash, latestHashes));
  });
}
