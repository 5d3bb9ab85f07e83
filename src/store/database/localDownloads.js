import { eq } from 'drizzle-orm';

import { localDownloads } from './schema';

/** Returns the rows oldest first; `titleId` is optional. */
export function listDownloads(database, titleId) {
  return database.run(db =>
    db
      .select()
      .from(localDownloads)
      .where(titleId && eq(localDownloads.titleId, titleId))
      .orderBy(localDownloads.id),
  );
}

export function insertDownload(database, values) {
  return database.run(db =>
    db.insert(localDownloads).values(values).returning().get(),
  );
}

export function updateDownload(database, id, changes) {
  return database.run(db =>
    db
      .update(localDownloads)
      .set(changes)
      .where(eq(localDownloads.id, id))
      .returning()
      .get(),
  );
}

export async function deleteDownload(database, id) {
  await database.run(db =>
    db.delete(localDownloads).where(eq(localDownloads.id, id)),
  );
}
