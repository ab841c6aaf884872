import { millisecondsInHour } from 'date-fns/constants';

import type { LocationFix } from '../location';
import type { Period } from '../period';
import type { CurrentRecord } from './currentRecord';
import type { EngineReading } from './vehicle';

// One minute (Appendix A 4.6.1.1), plus the time by which a frame can be late.
export const MAX_READING_INTERVAL_MS = 65_000;
const MIN_GAP_DISTANCE_MI = 0.1;

/**
 * The monitor's input at one instant. Instants in this directory are on the recorder's clock,
 * like those of the log, so a change of the phone's clock moves no deadline.
 */
export interface Observation {
  nowMs: number;
  /** The phone's clock minus the recorder's. */
  clockOffsetMs: number;
  /** Null while the recorder is disconnected. */
  reading: EngineReading | null;
  /** Set on the first reading after a disconnect, or after the app was not running. */
  gap: ReadingGap | null;
  /** Null without a recent, accurate position. */
  fix: LocationFix | null;
  /** Null for the unidentified driver profile. */
  driverId: string | null;
  record: CurrentRecord | undefined;
}

export interface TimedReading extends EngineReading {
  readAtMs: number;
}

/** The change in the vehicle's totals between two readings. */
export interface ReadingGap extends Period {
  engineTimeMs: number;
  /** 0 for less than a tenth of a mile. */
  distanceMi: number;
  hasEngineStart: boolean;
}

export function findReadingGap(previous: TimedReading, current: TimedReading): ReadingGap | null {
  const durationMs = current.readAtMs - previous.readAtMs;
  if (durationMs <= MAX_READING_INTERVAL_MS) return null;
  const engineTimeMs = Math.round(
    (current.engineHours - previous.engineHours) * millisecondsInHour,
  );
  const distanceMi = current.odometerMi - previous.odometerMi;
  return {
    startMs: previous.readAtMs,
    endMs: current.readAtMs,
    engineTimeMs: Math.min(Math.max(engineTimeMs, 0), durationMs),
    distanceMi: distanceMi < MIN_GAP_DISTANCE_MI ? 0 : distanceMi,
    hasEngineStart: current.engineStartCount !== previous.engineStartCount,
  };
}
