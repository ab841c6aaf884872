import { millisecondsInHour } from 'date-fns/constants';

import type { TimelineEntry } from '../eld/timeline';
import type { LocationFix } from '../location';
import type { EngineReading } from './vehicle';

// One minute (Appendix A 4.6.1.1), plus the time by which a frame can be late.
export const MAX_READING_INTERVAL_MS = 65_000;

/**
 * What the monitor knows at one instant. Instants in this directory are on the recorder's clock,
 * so a change of the phone's clock moves no deadline.
 */
export interface Observation {
  nowMs: number;
  /** The phone's clock minus the recorder's. Log events are on the phone's clock. */
  clockOffsetMs: number;
  /** Null while the recorder is disconnected. */
  reading: EngineReading | null;
  /** Set on the first reading after a disconnect, or after the app was not running. */
  gap: ReadingGap | null;
  /** Null without a recent, accurate position. */
  fix: LocationFix | null;
  /** Null for the unidentified driver profile. */
  driverId: string | null;
  /** The profile's current status. */
  entry: TimelineEntry | undefined;
}

export interface TimedReading extends EngineReading {
  readAtMs: number;
}

/** What the vehicle did between two readings. */
export interface ReadingGap {
  startMs: number;
  engineTimeMs: number;
  distanceMi: number;
}

export function findReadingGap(previous: TimedReading, current: TimedReading): ReadingGap | null {
  const durationMs = current.readAtMs - previous.readAtMs;
  if (durationMs <= MAX_READING_INTERVAL_MS) return null;
  const engineTimeMs = Math.round(
    (current.engineHours - previous.engineHours) * millisecondsInHour,
  );
  return {
    startMs: previous.readAtMs,
    engineTimeMs: Math.min(Math.max(engineTimeMs, 0), durationMs),
    distanceMi: Math.max(current.odometerMi - previous.odometerMi, 0),
  };
}
