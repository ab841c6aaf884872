import { millisecondsInHour } from 'date-fns/constants';

import type { LogEvent } from '../../domain/eld/events';
import type { SqlSession } from '../database';
import { listJsonRows } from '../jsonRows';
import { defineStoredValue, DEVICE_OWNER_ID } from './storedValues';

// An edit moves a record by less than this, unless it corrects a wrong clock.
const EDIT_MARGIN_MS = 48 * millisecondsInHour;

/** Owned by the device. `eventCount` is the source of the federal sequence ID. */
export const storedEldDevice = defineStoredValue<{ deviceId: string; eventCount: number }>(
  'eldDevice',
);

/** `isComplete` is set once a download has reached the end of the driver's log. */
export const storedLogDownload = defineStoredValue<{ serverSequence: number; isComplete: boolean }>(
  'logDownload',
);

/** Set while the log days before this instant are deleted from the phone. */
export const storedRetentionStartMs = defineStoredValue<number>('logRetentionStartMs');

/** A downloaded copy replaces the local one, from which it differs only in `serverSequence`. */
export function upsertLogEvents(
  session: SqlSession,
  fleetId: string,
  events: readonly LogEvent[],
): Promise<void> {
  return session.run(
    `INSERT OR REPLACE INTO log_event (id, fleet_id, driver_id, type, start_at_ms, edited_from, json)
     SELECT value ->> 'id', ?, value ->> 'driverId', value ->> 'type',
       CAST(value ->> 'startAt' AS INTEGER), value ->> 'editedFrom',
       json_replace(value, '$.signature', NULL)
     FROM json_each(?)`,
    [fleetId, JSON.stringify(events)],
  );
}

/** The earliest instant whose events are needed to know the driver's status at `fromMs`. */
async function findHistoryStartMs(
  session: SqlSession,
  driverId: string,
  fromMs: number,
): Promise<number> {
  const [row] = await session.getAll<{ startAtMs: number }>(
    `SELECT start_at_ms AS startAtMs FROM log_event
     WHERE driver_id = ? AND start_at_ms <= ? AND type = 'status' AND json ->> 'origin' <> 'fleet'
     ORDER BY start_at_ms DESC LIMIT 1`,
    [driverId, fromMs - EDIT_MARGIN_MS],
  );
  return row ? row.startAtMs - EDIT_MARGIN_MS : 0;
}

// The parameters are the driver's ID and an instant.
const LAST_TRIP_DETAILS_ID = `SELECT id FROM log_event
  WHERE driver_id = ? AND start_at_ms < ? AND type = 'tripDetails' AND json ->> 'durationMs' IS NULL
  ORDER BY start_at_ms DESC LIMIT 1`;

// The parameters are the driver's ID and an instant. Without its edit, a record would be active.
const EDIT_IDS_OF_LATER_RECORDS = `SELECT edit.id FROM log_event AS edit
  JOIN log_event AS parent ON parent.id = edit.edited_from
  WHERE edit.driver_id = ? AND parent.start_at_ms >= ?`;

/** Lists the events since `fromMs`, and enough earlier ones for the status and trip at `fromMs`. */
export async function listDriverEvents(
  session: SqlSession,
  driverId: string,
  fromMs: number,
): Promise<LogEvent[]> {
  const startMs = await findHistoryStartMs(session, driverId, fromMs);
  return listJsonRows(
    session,
    `SELECT json FROM log_event
       WHERE (driver_id = ? AND start_at_ms >= ?)
         OR id IN (${LAST_TRIP_DETAILS_ID}) OR id IN (${EDIT_IDS_OF_LATER_RECORDS})`,
    [driverId, startMs, driverId, startMs, driverId, startMs],
  );
}

/** Lists the unidentified profile's events, and this device's claims and malfunctions. */
export async function listDeviceEvents(
  session: SqlSession,
  fleetId: string,
  fromMs: number,
): Promise<LogEvent[]> {
  const device = await storedEldDevice.read(session, DEVICE_OWNER_ID);
  return listJsonRows(
    session,
    `SELECT json FROM log_event
       WHERE fleet_id = ? AND start_at_ms >= ?
         AND (driver_id IS NULL OR (type IN ('claim', 'malfunction') AND json ->> 'deviceId' = ?))`,
    [fleetId, fromMs, device?.deviceId ?? null],
  );
}

/** Keeps unsent events, the trip details in effect, and the events that `listDeviceEvents` reads. */
export function deleteSyncedEventsBefore(
  session: SqlSession,
  driverId: string,
  startMs: number,
): Promise<void> {
  return session.run(
    `DELETE FROM log_event
     WHERE driver_id = ? AND start_at_ms < ? AND type NOT IN ('claim', 'malfunction')
       AND id NOT IN (SELECT id FROM outbox) AND id NOT IN (${LAST_TRIP_DETAILS_ID})`,
    [driverId, startMs, driverId, startMs],
  );
}
