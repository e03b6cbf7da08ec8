import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/services/ports/database';

export function createDatabase(name = 'countdown-memory.db'): Database {
  return {
    async open() {
      const database = await openDatabaseAsync(name);
      return {
        exec: (sql) => database.execAsync(sql),
        run: async (sql, params = []) => void (await database.runAsync(sql, [...params])),
        all: (sql, params = []) => database.getAllAsync(sql, [...params]),
        close: () => database.closeAsync(),
      };
    },
  };
}
