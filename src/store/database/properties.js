import { eq } from 'drizzle-orm';

import { properties } from './schema';

/** Returns the stored JSON value, or null. */
export async function readProperty(database, name) {
  const row = await database.run(db =>
    db.select().from(properties).where(eq(properties.name, name)).get(),
  );
  return row?.value ?? null;
}

export async function writeProperty(database, name, value) {
  await database.run(db =>
    db
      .insert(properties)
      .values({ name, value })
      .onConflictDoUpdate({ target: properties.name, set: { value } }),
  );
}

export async function deleteProperty(database, name) {
  await database.run(db =>
    db.delete(properties).where(eq(properties.name, name)),
  );
}
