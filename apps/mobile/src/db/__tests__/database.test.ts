import Sqlite from 'better-sqlite3';

import { createMemoryConnection } from '../../test-utils/sqliteConnection';
import { createDatabase } from '../database';
import { MIGRATIONS } from '../migrations';
import { defineStoredValue } from '../repositories/storedValues';

const storedText = defineStoredValue<string>('text');

function openDatabase(sqlite = new Sqlite(':memory:')) {
  return createDatabase(async () => createMemoryConnection(sqlite));
}

function runFailingTransaction(database: ReturnType<typeof openDatabase>) {
  return database.runTransaction(async (transaction) => {
    await storedText.write(transaction, 'failed', 'text');
    throw new Error('test failure');
  });
}

it('rolls a failed transaction back', async () => {
  const database = openDatabase();

  await expect(runFailingTransaction(database)).rejects.toThrow('test failure');

  expect(await storedText.read(database, 'failed')).toBeNull();
});

it('keeps a write that overlaps a failed transaction', async () => {
  const database = openDatabase();

  await Promise.allSettled([
    runFailingTransaction(database),
    storedText.write(database, 'other', 'kept'),
  ]);

  expect(await storedText.read(database, 'other')).toBe('kept');
});

it('opens one connection for concurrent first queries', async () => {
  const openConnection = jest.fn(async () => createMemoryConnection());
  const database = createDatabase(openConnection);

  await Promise.all([database.getAll('SELECT 1'), database.getAll('SELECT 2')]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

it.each(MIGRATIONS.map((_script, index) => index + 1))(
  'upgrades a database of version %d and keeps its data',
  async (version) => {
    const sqlite = new Sqlite(':memory:');
    sqlite.exec(`${MIGRATIONS.slice(0, version).join('')} PRAGMA user_version = ${version}`);
    await storedText.write(createMemoryConnection(sqlite), 'owner', 'kept');

    const text = await storedText.read(openDatabase(sqlite), 'owner');

    expect(text).toBe('kept');
    expect(sqlite.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length);
  },
);

it('refuses a database that a newer release wrote', async () => {
  const sqlite = new Sqlite(':memory:');
  sqlite.pragma('user_version = 999');

  await expect(openDatabase(sqlite).getAll('SELECT 1')).rejects.toThrow('version 999 is newer');
});
