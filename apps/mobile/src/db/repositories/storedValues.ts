import type { SqlSession } from '../database';
import { listJsonRows } from '../jsonRows';

/** The `ownerId` of a value that belongs to the phone. Any other `ownerId` is a driver's ID. */
export const DEVICE_OWNER_ID = 'device';

interface StoredValue<Value> {
  read(session: SqlSession, ownerId: string): Promise<Value | null>;
  write(session: SqlSession, ownerId: string, value: Value): Promise<void>;
  delete(session: SqlSession, ownerId: string): Promise<void>;
}

/** Declares one JSON value per owner. Changing the shape of `Value` needs a migration. */
export function defineStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    async read(session, ownerId) {
      const [value] = await listJsonRows<Value>(
        session,
        'SELECT json FROM stored_value WHERE owner_id = ? AND key = ?',
        [ownerId, key],
      );
      return value ?? null;
    },
    write: (session, ownerId, value) =>
      session.run('INSERT OR REPLACE INTO stored_value (owner_id, key, json) VALUES (?, ?, ?)', [
        ownerId,
        key,
        JSON.stringify(value),
      ]),
    delete: (session, ownerId) =>
      session.run('DELETE FROM stored_value WHERE owner_id = ? AND key = ?', [ownerId, key]),
  };
}
