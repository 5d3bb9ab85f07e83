const BEGIN_PATTERN = /^\s*begin\b/i;
const END_PATTERN = /^\s*(commit|end|rollback(?!\s+to))\b/i;
const READ_PATTERN = /^\s*select\b/i;
const ALLOCATION_PATTERN = /^\s*(insert|update|replace)\b/i;
const PRAGMA_ASSIGNMENT_PATTERN = /^\s*pragma\s+\w+\s*=/i;

/** Applies the binding rules of op-sqlite. */
function convertParameter(value = null) {
  if (value instanceof ArrayBuffer) {
    return new Uint8Array(value);
  }
  if (typeof value === 'object' && value && !ArrayBuffer.isView(value)) {
    throw new Error(`Cannot bind the object value=${JSON.stringify(value)}`);
  }
  return value;
}

function createConnection({ database, state, saveBytes }) {
  const pragmas = new Set();
  let isInTransaction = false;

  // export() reopens the database, which ends a transaction and resets the pragmas.
  async function saveDatabase() {
    const bytes = database.export();
    pragmas.forEach(pragma => database.run(pragma));
    await saveBytes(bytes);
  }

  async function execute(sql, parameters = []) {
    if (state.get().freeBytes === 0 && ALLOCATION_PATTERN.test(sql)) {
      throw new Error('database or disk is full');
    }
    const [result] = database.exec(sql, parameters.map(convertParameter));

    if (PRAGMA_ASSIGNMENT_PATTERN.test(sql)) {
      pragmas.add(sql);
    }
    isInTransaction = isInTransaction
      ? !END_PATTERN.test(sql)
      : BEGIN_PATTERN.test(sql);
    if (!isInTransaction && !READ_PATTERN.test(sql)) {
      await saveDatabase();
    }
    return result?.values ?? [];
  }

  return { execute, close: () => database.close(), handleCount: 0 };
}

/** Runs SQLite through sql.js and saves each database to `storage` after every commit. */
export function createFakeSql({ loadSqlJs, storage, state }) {
  // sql.js copies a database into memory, so all handles of one name share a connection.
  const connections = new Map();

  async function loadConnection(key) {
    const { Database } = await loadSqlJs();
    return createConnection({
      database: new Database((await storage.get(key))?.slice()),
      state,
      saveBytes: bytes => storage.set(key, bytes),
    });
  }

  async function openDatabase(name) {
    const key = `database:${name}`;
    if (!connections.has(key)) {
      connections.set(key, loadConnection(key));
    }
    const connection = await connections.get(key);
    connection.handleCount += 1;

    async function close() {
      connection.handleCount -= 1;
      if (connection.handleCount === 0) {
        connections.delete(key);
        connection.close();
      }
    }

    async function remove() {
      connections.delete(key);
      connection.close();
      await storage.delete(key);
    }

    return { execute: connection.execute, close, remove };
  }

  return { openDatabase };
}
