import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrations';

export type SqlValue = string | number | null;

/** What a repository function receives: the database, or a transaction on it. */
export interface SqlSession {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlSession {
  runScript(sql: string): Promise<void>;
}

export interface Database extends SqlSession {
  /** `operation` must use its `transaction` argument only: a call on the database would deadlock. */
  runTransaction<Result>(operation: (transaction: SqlSession) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each `runTransaction`, not after `run`. Returns the unsubscriber. */
  onCommit(listener: () => void): () => void;
}

/**
 * Opens and migrates one connection on first use, and serializes all access to it. expo-sqlite has
 * no lock of its own: an unrelated query would join an open transaction, or roll it back.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  let connection: SqlConnection | undefined;
  let isMigrated = false;

  function runExclusive<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection ??= await openConnection();
      if (!isMigrated) await prepareConnection(connection);
      isMigrated = true;
      return operation(connection);
    });
  }

  return {
    run: (sql, parameters) => runExclusive((session) => session.run(sql, parameters)),
    getAll: (sql, parameters) => runExclusive((session) => session.getAll(sql, parameters)),
    async runTransaction(operation) {
      const result = await runExclusive((session) => runInTransaction(session, operation));
      commitListeners.forEach((listener) => listener());
      return result;
    },
    onCommit(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  // With synchronous = FULL, a committed record survives a power loss.
  await connection.runScript(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
  `);
  await runInTransaction(connection, migrateDatabase);
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already; that failure must not hide `error`.
    await Promise.allSettled([connection.runScript('ROLLBACK')]);
    throw error;
  }
}
