import type { Period } from '../../period';
import type { LogEvent } from '../events';
import type { ResolvedLog } from '../log';
import { findEntryAt } from '../timeline';
import type { ReportSource } from './logReport';

type OdometerSample = Pick<LogEvent, 'startAt' | 'odometer' | 'vehicle'>;

/**
 * Sums the odometer's advance while the status was Driving. A leg across a bound of the period is
 * split by time. Returns null when a leg lacks a reading, because the sum would be too low.
 */
export function calculateMilesDriven(
  log: ResolvedLog,
  { startMs, endMs }: Period,
  { nowMs, vehicleState }: Pick<ReportSource, 'nowMs' | 'vehicleState'>,
): number | null {
  const samples: OdometerSample[] = log.events.filter(
    ({ id, type, recordStatus }) =>
      (type === 'status' || type === 'intermediate') &&
      recordStatus === 'active' &&
      !log.conflictIds.has(id),
  );
  const { vehicle, reading } = vehicleState;
  const currentSample = { startAt: nowMs, odometer: reading?.odometer ?? null, vehicle };

  let miles = 0;
  for (const [index, start] of samples.entries()) {
    const end = samples[index + 1] ?? currentSample;
    const overlapMs = Math.min(end.startAt, endMs) - Math.max(start.startAt, startMs);
    if (overlapMs <= 0 || findEntryAt(log.timeline, start.startAt)?.status !== 'D') continue;
    if (start.odometer === null || end.odometer === null) return null;
    if (start.vehicle?.id !== end.vehicle?.id || end.odometer < start.odometer) return null;
    miles += ((end.odometer - start.odometer) * overlapMs) / (end.startAt - start.startAt);
  }
  return Math.round(miles);
}
