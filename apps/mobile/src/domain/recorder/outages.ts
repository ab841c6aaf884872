import { millisecondsInHour } from 'date-fns/constants';

import { MAX_READING_INTERVAL_MS, type Observation, type ReadingGap } from './observation';
import { appendPeriod, type Period } from './periods';

// Converts missed miles to missed driving time, which the engine time caps.
const ASSUMED_SPEED_MPH = 30;

/** The recent periods in which the ELD could not record as required. */
export interface Outages {
  /** The recorder was disconnected while the vehicle was in use. */
  disconnected: Period[];
  /** The engine ran, and the app was not monitoring it. */
  unpowered: Period[];
  /** The estimated part of `unpowered` in which the vehicle moved. */
  missedDriving: Period[];
  /** The vehicle moved without a valid position. */
  unpositioned: Period[];
}

export const NO_OUTAGES: Outages = {
  disconnected: [],
  unpowered: [],
  missedDriving: [],
  unpositioned: [],
};

/** What held since the previous observation. */
interface Interval {
  startMs: number;
  isDisconnectedInUse: boolean;
  isMovingWithoutPosition: boolean;
}

function addPowerGap(outages: Outages, { startMs, engineTimeMs, distanceMi }: ReadingGap): Outages {
  if (engineTimeMs <= MAX_READING_INTERVAL_MS) return outages;
  const drivingMs = Math.min((distanceMi / ASSUMED_SPEED_MPH) * millisecondsInHour, engineTimeMs);
  return {
    ...outages,
    unpowered: appendPeriod(outages.unpowered, { startMs, endMs: startMs + engineTimeMs }),
    missedDriving: appendPeriod(outages.missedDriving, { startMs, endMs: startMs + drivingMs }),
  };
}

export function trackOutages(
  outages: Outages,
  { nowMs, gap }: Observation,
  interval: Interval,
): Outages {
  const period = { startMs: interval.startMs, endMs: nowMs };
  if (interval.isDisconnectedInUse) {
    return { ...outages, disconnected: appendPeriod(outages.disconnected, period) };
  }
  if (gap) return addPowerGap(outages, gap);
  if (!interval.isMovingWithoutPosition) return outages;
  return { ...outages, unpositioned: appendPeriod(outages.unpositioned, period) };
}
