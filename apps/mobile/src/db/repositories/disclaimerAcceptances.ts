import type { SqlSession } from '../database';

export async function hasAcceptance(
  session: SqlSession,
  driverId: string,
  version: string,
): Promise<boolean> {
  const rows = await session.getAll(
    'SELECT 1 FROM disclaimer_acceptance WHERE driver_id = ? AND version = ?',
    [driverId, version],
  );
  return rows.length > 0;
}

export function insertAcceptance(
  session: SqlSession,
  driverId: string,
  version: string,
  acceptedAtMs: number,
): Promise<void> {
  return session.run(
    'INSERT INTO disclaimer_acceptance (driver_id, version, accepted_at_ms) VALUES (?, ?, ?)',
    [driverId, version, acceptedAtMs],
  );
}

export function deleteAcceptances(session: SqlSession, driverId: string): Promise<void> {
  return session.run('DELETE FROM disclaimer_acceptance WHERE driver_id = ?', [driverId]);
}
