import fs from 'node:fs';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

const FILE_SUFFIXES = ['', '-wal', '-journal'];

/** Keeps prepared statements, since preparing them is most of the time that a short test spends. */
function openConnection(path) {
  const sqlite = new Database(path);
  const statements = new Map();
  try {
    // This build has no shared memory, so its write-ahead log needs the file to itself.
    sqlite.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF');
  } catch (error) {
    sqlite.close();
    throw error;
  }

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

  return { all, close, isOpen: () => sqlite.isOpen, exec: (sql) => sqlite.exec(sql) };
}

/** Real SQLite files. `beforeStatement` may throw, to make any statement fail. */
export function createTestDatabase(folder) {
  const connections = new Map();
  const getPath = (file) => (file === 'library' ? database.path : join(folder, `${file}.db`));
  const database = {
    getPath,
    path: join(folder, 'library.db'),
    beforeStatement: (_sql) => {},
    /** As when the app is killed: an open transaction is lost. */
    kill: () => connections.forEach((connection) => connection.close()),
    exists: async (file) => fs.existsSync(getPath(file)),
    async remove(file) {
      for (const suffix of FILE_SUFFIXES) fs.rmSync(getPath(file) + suffix, { force: true });
    },
    async move(from, to) {
      await database.remove(to);
      for (const suffix of FILE_SUFFIXES) {
        const source = getPath(from) + suffix;
        if (fs.existsSync(source)) fs.renameSync(source, getPath(to) + suffix);
      }
    },
    async copy(from, to) {
      await database.remove(to);
      const isShared = connections.get(from)?.isOpen();
      const connection = isShared ? connections.get(from) : openConnection(getPath(from));
      try {
        connection.exec(`VACUUM INTO '${getPath(to)}'`);
      } finally {
        if (!isShared) connection.close();
      }
    },
    async open(file = 'library') {
      connections.set(file, openConnection(getPath(file)));
      const { all, close, exec } = connections.get(file);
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
