import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { makeScratchFolder } from '@/test/support/scratch';

import { createCodedError, settleLater } from '../runtime/native-module';

/** expo-sqlite (`SQLiteModule`), over real SQLite files on the device's disk. */
export function createSqliteDouble({ disk, loop }) {
  const directoryUri = `${disk.documentDirectory}SQLite`;
  const openDatabases = new Set();

  function execute(sql, operation) {
    try {
      sqlite.beforeStatement(sql);
      return operation();
    } catch (error) {
      throw createCodedError('ERR_INTERNAL_SQLITE_ERROR', error.message);
    } finally {
      sqlite.afterStatement(sql);
    }
  }

  function closeDatabase(database) {
    openDatabases.delete(database);
    database.connection.close();
  }

  /** This build allows one connection per file, so a second one reads a copy of what is committed. */
  function copyCommittedState(path) {
    const copyPath = join(makeScratchFolder(), 'copy.db');
    for (const suffix of ['', '-wal']) {
      if (fs.existsSync(path + suffix)) fs.copyFileSync(path + suffix, copyPath + suffix);
    }
    return copyPath;
  }

  const databaseClass = {
    construct: (path) => ({ path: disk.toPath(path) }),
    asyncFunctions: {
      initAsync(database) {
        const isInUse = [...openDatabases].some(({ path }) => path === database.path);
        if (isInUse) database.path = copyCommittedState(database.path);
        database.connection = new Database(database.path);
        openDatabases.add(database);
        // This build has no shared memory, so its write-ahead log needs the file to itself.
        database.connection.exec('PRAGMA locking_mode = EXCLUSIVE');
        try {
          database.connection.exec('PRAGMA synchronous = OFF');
        } catch {
          // This pragma reads the schema. The app's own first statement reports a damaged file.
        }
      },
      closeAsync: closeDatabase,
      execAsync: ({ connection }, sql) => execute(sql, () => connection.exec(sql)),
      prepareAsync(_database, statement, sql) {
        statement.sql = sql;
        return settleLater((resolve) => loop.schedule(resolve, sqlite.latencyMs));
      },
    },
  };

  const statementClass = {
    construct: () => ({}),
    asyncFunctions: {
      runAsync(statement, { connection }, params, blobParams) {
        const values = Object.values({ ...params, ...blobParams });
        if (statement.sql === 'VACUUM INTO ?') values[0] = disk.toPath(values[0]);
        const rows = execute(statement.sql, () => connection.all(statement.sql, values));
        const [firstRowValues = [], ...remainingRows] = rows.map(Object.values);
        Object.assign(statement, { columnNames: Object.keys(rows[0] ?? {}), remainingRows });
        const counts = 'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId';
        return { ...connection.get(counts), firstRowValues };
      },
      getAllAsync: ({ remainingRows }) => remainingRows,
      getColumnNamesAsync: ({ columnNames }) => columnNames,
      finalizeAsync: (statement) => void (statement.remainingRows = []),
    },
  };

  const sqlite = {
    databaseUri: `${directoryUri}/countdown-memory.db`,
    /** How long each prepared statement takes. */
    latencyMs: 0,
    /** May throw, to make a statement fail. */
    beforeStatement: (_sql) => {},
    afterStatement: (_sql) => {},
    /** Queries the library through the running app's connection. */
    query(sql, params = []) {
      const libraryPath = disk.toPath(sqlite.databaseUri);
      return [...openDatabases]
        .find(({ path }) => path === libraryPath)
        .connection.all(sql, params);
    },
    install(runtime) {
      runtime.onExit(() => openDatabases.forEach(closeDatabase));
      runtime.defineExpoModule('ExpoSQLite', {
        constants: {
          defaultDatabaseDirectory: directoryUri.replace('file://', ''),
          bundledExtensions: {},
        },
        asyncFunctions: {
          ensureDatabasePathExistsAsync: (path) =>
            void fs.mkdirSync(dirname(disk.toPath(path)), { recursive: true }),
        },
        classes: { NativeDatabase: databaseClass, NativeStatement: statementClass },
      });
    },
  };
  return sqlite;
}
