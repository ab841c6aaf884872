import { millisecondsInHour } from 'date-fns/constants';

import type { Period } from '../period';
import { MAX_READING_INTERVAL_MS, type Observation, type ReadingGap } from './observation';
import { appendPeriod, sumPeriodsMs, truncatePeriods } from './periods';

// Converts missed miles to missed driving time, which the engine time caps.
const ASSUMED_SPEED_MPH = 30;

/** The recent periods in which the ELD could not record as required. */
export interface Outages {
  /** The recorder was disconnected while the vehicle was in use. */
  disconnected: Period[];
  /** Disconnects in which the odometer advanced without a status that accounts for it. */
  unloggedMotion: Period[];
  /** The engine ran, and the app was not monitoring it. */
  unpowered: Period[];
  /** The estimated part of `unpowered` in which the vehicle moved. */
  missedDriving: Period[];
  /** The vehicle moved without a valid position. */
  unpositioned: Period[];
}

export const NO_OUTAGES: Outages = {
  disconnected: [],
  unloggedMotion: [],
  unpowered: [],
  missedDriving: [],
  unpositioned: [],
};

/** The conditions since the previous observation. */
interface PrecedingInterval {
  startMs: number;
  isDisconnectedInUse: boolean;
  isMovingWithoutPosition: boolean;
  isMotionLogged: boolean;
}

/**
 * Replaces what was assumed during `gap` with what the engine's totals show. The periods end with
 * the gap, so that the driver sees their codes however long ago it began.
 */
function reconcileGap(outages: Outages, gap: ReadingGap, isMotionLogged: boolean): Outages {
  const { startMs, endMs, engineTimeMs, distanceMi } = gap;
  const appendDuration = (periods: Period[], durationMs: number): Period[] =>
    appendPeriod(periods, { startMs: endMs - durationMs, endMs });

  const disconnectedMs = Math.min(sumPeriodsMs(outages.disconnected, startMs, endMs), engineTimeMs);
  const unpoweredMs = engineTimeMs - disconnectedMs;
  const reconciled = {
    ...outages,
    disconnected: appendDuration(truncatePeriods(outages.disconnected, startMs), disconnectedMs),
  };
  if (unpoweredMs > MAX_READING_INTERVAL_MS) {
    const drivingMs = Math.min((distanceMi / ASSUMED_SPEED_MPH) * millisecondsInHour, unpoweredMs);
    return {
      ...reconciled,
      unpowered: appendDuration(outages.unpowered, unpoweredMs),
      missedDriving: appendDuration(outages.missedDriving, drivingMs),
    };
  }
  if (distanceMi === 0 || isMotionLogged) return reconciled;
  return { ...reconciled, unloggedMotion: appendDuration(outages.unloggedMotion, engineTimeMs) };
}

export function trackOutages(
  previous: Outages,
  { nowMs, gap }: Observation,
  interval: PrecedingInterval,
): Outages {
  const period = { startMs: interval.startMs, endMs: nowMs };
  const outages = interval.isDisconnectedInUse
    ? { ...previous, disconnected: appendPeriod(previous.disconnected, period) }
    : previous;
  if (gap) return reconcileGap(outages, gap, interval.isMotionLogged);
  if (!interval.isMovingWithoutPosition) return outages;
  return { ...outages, unpositioned: appendPeriod(outages.unpositioned, period) };
}
