import { Mutex } from 'async-mutex';
import { migrate } from 'drizzle-orm/op-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { CodedError } from '../../api/errors';
import migrations from './migrations/migrations';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

function convertError(error) {
  return error.cause?.message?.includes(SQLITE_FULL_MESSAGE)
    ? new CodedError('device_storage_full', SQLITE_FULL_MESSAGE, {
        cause: error,
      })
    : error;
}

/**
 * Opens and migrates a database. All statements share one connection, so `run`
 * and `runTransaction` are serialised; inside a transaction, use only the
 * callback's argument, or the call deadlocks.
 */
export async function openDatabase(sql, name) {
  const connection = await sql.openDatabase(name);
  const mutex = new Mutex();
  let isClosed = false;
  const db = drizzle(async (statement, parameters, method) => {
    const rows = await connection.execute(statement, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });

  function run(query) {
    return mutex.runExclusive(async () => {
      if (isClosed) {
        throw new CodedError('cancelled', `database=${name} is closed`);
      }
      try {
        return await query(db);
      } catch (error) {
        throw convertError(error);
      }
    });
  }

  function runTransaction(callback) {
    return run(() =>
      db.transaction(transaction =>
        callback({ run: async query => query(transaction) }),
      ),
    );
  }

  function close() {
    return mutex.runExclusive(() => {
      isClosed = true;
      return connection.close();
    });
  }

  try {
    // Without this pragma, deleted values remain readable in the file's free pages.
    await connection.execute('PRAGMA secure_delete = ON', []);
    await run(() => migrate(db, migrations));
  } catch (error) {
    await connection.close();
    throw error;
  }

  return { run, runTransaction, close };
}

export async function removeDatabase(sql, name) {
  const connection = await sql.openDatabase(name);
  await connection.remove();
}
