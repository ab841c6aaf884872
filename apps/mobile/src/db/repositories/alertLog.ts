import type { FiredAlert } from '../../domain/hazards/alertDetection';
import type { SqlSession } from '../database';

export function insertAlert(
  session: SqlSession,
  alert: FiredAlert & { id: string; driverId: string },
): Promise<void> {
  return session.run(
    'INSERT INTO alert_log (id, driver_id, hazard_id, fired_at_ms) VALUES (?, ?, ?, ?)',
    [alert.id, alert.driverId, alert.hazardId, alert.firedAtMs],
  );
}

export function listAlerts(session: SqlSession, driverId: string): Promise<FiredAlert[]> {
  return session.getAll(
    'SELECT hazard_id AS hazardId, fired_at_ms AS firedAtMs FROM alert_log WHERE driver_id = ?',
    [driverId],
  );
}

export function deleteAlert(session: SqlSession, id: string): Promise<void> {
  return session.run('DELETE FROM alert_log WHERE id = ?', [id]);
}

export function deleteAlertsBefore(session: SqlSession, beforeMs: number): Promise<void> {
  return session.run('DELETE FROM alert_log WHERE fired_at_ms < ?', [beforeMs]);
}

export function deleteDriverAlerts(session: SqlSession, driverId: string): Promise<void> {
  return session.run('DELETE FROM alert_log WHERE driver_id = ?', [driverId]);
}
