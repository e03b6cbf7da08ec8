import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

/** A real SQLite file. `beforeStatement` may throw, to make any statement fail. */
export function createTestDatabase(folder) {
  let sqlite;
  const database = {
    path: join(folder, 'library.db'),
    beforeStatement: (_sql) => {},
    /** As when the app is killed: an open transaction is lost. */
    kill() {
      if (sqlite?.isOpen) sqlite.close();
    },
    async open() {
      const opened = (sqlite = new Database(database.path));
      // This build has no shared memory, so its write-ahead log needs the file to itself.
      opened.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF');
      const through = (method) => async (sql, params?) => {
        database.beforeStatement(sql);
        return opened[method](sql, params);
      };
      return {
        exec: through('exec'),
        run: through('run'),
        all: through('all'),
        close: async () => opened.close(),
      };
    },
  };
  return database;
}
