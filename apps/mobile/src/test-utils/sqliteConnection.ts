import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../db/database';

// Jest does not recognize an error that the native module created in another test file's realm.
async function rethrowAsError<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (cause) {
    throw new Error(String(cause), { cause });
  }
}

/** Real SQLite in memory. */
export function createMemoryConnection(sqlite = new Sqlite(':memory:')): SqlConnection {
  return {
    runScript: (sql) => rethrowAsError(() => void sqlite.exec(sql)),
    run: (sql, parameters = []) => rethrowAsError(() => void sqlite.prepare(sql).run(parameters)),
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      rethrowAsError(() => sqlite.prepare<SqlValue[], Row>(sql).all(...parameters)),
  };
}
