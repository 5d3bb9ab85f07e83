import { borrowedTitles } from './schema';

export async function listBorrowedTitles(database) {
  const rows = await database.run(db => db.select().from(borrowedTitles));
  return rows.map(row => row.data);
}

export async function writeBorrowedTitle(database, title) {
  await database.run(db =>
    db
      .insert(borrowedTitles)
      .values({ id: title.id, data: title })
      .onConflictDoUpdate({ target: borrowedTitles.id, set: { data: title } }),
  );
}
