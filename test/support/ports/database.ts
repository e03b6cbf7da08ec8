import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

/** Keeps prepared statements, since preparing them is most of the time that a short test spends. */
function openConnection(path) {
  const sqlite = new Database(path);
  const statements = new Map();
  // This build has no shared memory, so its write-ahead log needs the file to itself.
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF');

  function all(sql, params = []) {
    const statement = statements.get(sql) ?? sqlite.prepare(sql);
    statements.delete(sql);
    try {
      const rows = statement.all(params);
      statements.set(sql, statement);
      return rows;
    } finally {
      if (!statements.has(sql)) statement.finalize();
    }
  }

  function close() {
    for (const statement of statements.values()) statement.finalize();
    statements.clear();
    if (sqlite.isOpen) sqlite.close();
  }

  return { all, close, exec: (sql) => sqlite.exec(sql) };
}

/** A real SQLite file. `beforeStatement` may throw, to make any statement fail. */
export function createTestDatabase(folder) {
  let connection;
  const database = {
    path: join(folder, 'library.db'),
    beforeStatement: (_sql) => {},
    /** As when the app is killed: an open transaction is lost. */
    kill: () => connection?.close(),
    async open() {
      const { all, close, exec } = (connection = openConnection(database.path));
      const toAsync = (execute) => async (sql, params?) => {
        database.beforeStatement(sql);
        return execute(sql, params);
      };
      return {
        exec: toAsync(exec),
        run: toAsync(all),
        all: toAsync(all),
        close: async () => close(),
      };
    },
  };
  return database;
}
