import type { EventComment } from '../../domain/check-in/events';
import type { SqlSession } from '../database';

interface ViewedMark {
  eventId: string;
  viewedAt: string;
}

interface DeferredNotice {
  eventId: string;
  title: string;
  body: string;
}

/** Returns false when the event already has a mark. */
export async function insertViewedMark(
  session: SqlSession,
  driverId: string,
  { eventId, viewedAt }: ViewedMark,
): Promise<boolean> {
  const insertedRows = await session.getAll(
    `INSERT INTO viewed_mark (event_id, driver_id, viewed_at) VALUES (?, ?, ?)
     ON CONFLICT DO NOTHING RETURNING event_id`,
    [eventId, driverId, viewedAt],
  );
  return insertedRows.length > 0;
}

/** Maps event IDs to `viewedAt`. */
export async function getViewedMarks(
  session: SqlSession,
  driverId: string,
): Promise<Record<string, string>> {
  const marks = await session.getAll<ViewedMark>(
    'SELECT event_id AS eventId, viewed_at AS viewedAt FROM viewed_mark WHERE driver_id = ?',
    [driverId],
  );
  return Object.fromEntries(marks.map(({ eventId, viewedAt }) => [eventId, viewedAt]));
}

export function insertEventComment(
  session: SqlSession,
  driverId: string,
  { id, eventId, text, createdAt }: EventComment & { eventId: string },
): Promise<void> {
  return session.run(
    'INSERT INTO event_comment (id, driver_id, event_id, text, created_at) VALUES (?, ?, ?, ?, ?)',
    [id, driverId, eventId, text, createdAt],
  );
}

export function listEventComments(session: SqlSession, eventId: string): Promise<EventComment[]> {
  return session.getAll(
    'SELECT id, text, created_at AS createdAt FROM event_comment WHERE event_id = ?',
    [eventId],
  );
}

export function insertDeferredNotice(
  session: SqlSession,
  driverId: string,
  { eventId, title, body }: DeferredNotice,
): Promise<void> {
  return session.run(
    `INSERT INTO deferred_notice (event_id, driver_id, title, body) VALUES (?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [eventId, driverId, title, body],
  );
}

/** In order of arrival. */
export function listDeferredNotices(
  session: SqlSession,
  driverId: string,
): Promise<DeferredNotice[]> {
  return session.getAll(
    'SELECT event_id AS eventId, title, body FROM deferred_notice WHERE driver_id = ? ORDER BY rowid',
    [driverId],
  );
}

export function deleteDeferredNotice(session: SqlSession, eventId: string): Promise<void> {
  return session.run('DELETE FROM deferred_notice WHERE event_id = ?', [eventId]);
}

export async function deleteSyncedCheckInRows(
  session: SqlSession,
  driverId: string,
): Promise<void> {
  await session.run('DELETE FROM deferred_notice WHERE driver_id = ?', [driverId]);
  await session.run(
    'DELETE FROM viewed_mark WHERE driver_id = ? AND event_id NOT IN (SELECT id FROM outbox)',
    [driverId],
  );
  await session.run(
    'DELETE FROM event_comment WHERE driver_id = ? AND id NOT IN (SELECT id FROM outbox)',
    [driverId],
  );
}
