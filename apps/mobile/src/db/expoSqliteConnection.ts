import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './database';

export async function openExpoSqliteConnection(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync('mileward.db');
  return {
    runScript: (sql) => sqlite.execAsync(sql),
    getAll: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
    async run(sql, parameters = []) {
      await sqlite.runAsync(sql, parameters);
    },
  };
}
