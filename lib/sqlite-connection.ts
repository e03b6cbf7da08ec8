import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '@/services/ports/database';

export async function openConnection(
  ...args: Parameters<typeof openDatabaseAsync>
): Promise<Connection> {
  const database = await openDatabaseAsync(...args);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params = []) => void (await database.runAsync(sql, [...params])),
    all: (sql, params = []) => database.getAllAsync(sql, [...params]),
    close: () => database.closeAsync(),
  };
}
