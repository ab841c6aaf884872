import type { Driver } from '../../domain/driver';
import type { SyncState } from '../../domain/syncState';
import type { SqlSession } from '../database';

/** A record of the device, such as unidentified driving, uploads under any driver of the fleet. */
export type OutboxOwner = { driverId: string } | { fleetId: string };

export interface NewOutboxEntry<Payload> {
  id: string;
  owner: OutboxOwner;
  payload: Payload;
  /** The entry is not sent while the entry with this ID is in the outbox. */
  parentId?: string | null;
}

export interface OutboxEntry {
  id: string;
  /** Null for a record of the device. */
  driverId: string | null;
  payloadJson: string;
  attemptCount: number;
}

const STATE_COLUMN = `IIF(rejection_detail IS NULL, 'pending', 'rejected') AS state`;

// The parameter is the signed-in driver's fleet ID.
const IS_SENDABLE = `rejection_detail IS NULL
  AND (driver_id IS NOT NULL OR fleet_id = ?)
  AND NOT EXISTS (SELECT 1 FROM outbox AS parent WHERE parent.id = outbox.parent_id)`;

export function insertOutboxEntry(
  session: SqlSession,
  kind: string,
  { id, owner, payload, parentId = null }: NewOutboxEntry<unknown>,
  nowMs: number,
): Promise<void> {
  const driverId = 'driverId' in owner ? owner.driverId : null;
  const fleetId = 'fleetId' in owner ? owner.fleetId : null;
  return session.run(
    `INSERT INTO outbox (id, kind, driver_id, fleet_id, parent_id, payload_json, created_at_ms)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, kind, driverId, fleetId, parentId, JSON.stringify(payload), nowMs],
  );
}

export function listDueEntries(
  session: SqlSession,
  query: { kind: string; fleetId: string | null; nowMs: number; maxDelayMs: number; limit: number },
): Promise<OutboxEntry[]> {
  // A deadline more than `maxDelayMs` ahead means that the phone's clock was set back.
  return session.getAll(
    `SELECT id, driver_id AS driverId, payload_json AS payloadJson, attempt_count AS attemptCount
     FROM outbox
     WHERE ${IS_SENDABLE} AND kind = ? AND (next_attempt_at_ms <= ? OR next_attempt_at_ms > ?)
     ORDER BY sequence LIMIT ?`,
    [query.fleetId, query.kind, query.nowMs, query.nowMs + query.maxDelayMs, query.limit],
  );
}

export async function getNextAttemptAtMs(
  session: SqlSession,
  kind: string,
  fleetId: string | null,
): Promise<number | null> {
  const [row] = await session.getAll<{ atMs: number | null }>(
    `SELECT MIN(next_attempt_at_ms) AS atMs FROM outbox
     WHERE ${IS_SENDABLE} AND kind = ? AND attempt_count > 0`,
    [fleetId, kind],
  );
  return row?.atMs ?? null;
}

export interface UnsentGroup {
  kind: string;
  state: Exclude<SyncState, 'synced'>;
  recordCount: number;
  oldestCreatedAtMs: number;
  /** The server's reason for rejecting the oldest record. */
  rejectionDetail: string | null;
}

/** Counts the entries of `driver`, and those of the device for their fleet. Rejected come first. */
export function listUnsentGroups(
  session: SqlSession,
  driver: Pick<Driver, 'id' | 'fleetId'>,
): Promise<UnsentGroup[]> {
  // SQLite takes `rejection_detail` from the row that `MIN` selects.
  return session.getAll(
    `SELECT kind, ${STATE_COLUMN}, COUNT(*) AS recordCount,
       MIN(created_at_ms) AS oldestCreatedAtMs, rejection_detail AS rejectionDetail
     FROM outbox WHERE driver_id = ? OR fleet_id = ?
     GROUP BY kind, state ORDER BY state DESC, oldestCreatedAtMs`,
    [driver.id, driver.fleetId],
  );
}

export async function hasPendingEntries(session: SqlSession, driverId: string): Promise<boolean> {
  const rows = await session.getAll(
    'SELECT 1 FROM outbox WHERE driver_id = ? AND rejection_detail IS NULL LIMIT 1',
    [driverId],
  );
  return rows.length > 0;
}

/** Whether an entry of any driver is pending after a failed upload. */
export async function hasPostponedEntries(session: SqlSession): Promise<boolean> {
  const rows = await session.getAll(
    'SELECT 1 FROM outbox WHERE attempt_count > 0 AND rejection_detail IS NULL LIMIT 1',
  );
  return rows.length > 0;
}

/** Maps record IDs to their state. A record that is absent from the map is synced. */
export async function getUnsentStates(session: SqlSession): Promise<Map<string, SyncState>> {
  const rows = await session.getAll<{ id: string; state: SyncState }>(
    `SELECT id, ${STATE_COLUMN} FROM outbox`,
  );
  return new Map(rows.map(({ id, state }) => [id, state]));
}

export function deleteOutboxEntry(session: SqlSession, id: string): Promise<void> {
  return session.run('DELETE FROM outbox WHERE id = ?', [id]);
}

export function rejectOutboxEntry(session: SqlSession, id: string, detail: string): Promise<void> {
  return session.run('UPDATE outbox SET rejection_detail = ? WHERE id = ?', [detail, id]);
}

export function postponeOutboxEntry(
  session: SqlSession,
  id: string,
  untilMs: number,
): Promise<void> {
  return session.run(
    'UPDATE outbox SET attempt_count = attempt_count + 1, next_attempt_at_ms = ? WHERE id = ?',
    [untilMs, id],
  );
}

export function clearRetryDelays(session: SqlSession): Promise<void> {
  return session.run('UPDATE outbox SET next_attempt_at_ms = 0 WHERE next_attempt_at_ms > 0');
}

export function clearRejections(
  session: SqlSession,
  driver: Pick<Driver, 'id' | 'fleetId'>,
): Promise<void> {
  return session.run(
    'UPDATE outbox SET rejection_detail = NULL WHERE driver_id = ? OR fleet_id = ?',
    [driver.id, driver.fleetId],
  );
}
