import { millisecondsInMinute } from 'date-fns/constants';

import { describePosition } from '../gazetteer/gazetteer';
import type { LocationFix, Position } from '../location';
import { METERS_PER_MILE } from '../units';
import type { EventLocation } from './events';
import type { VehicleState } from './vehicleState';

// 49 CFR 395 subpart B, appendix A, 4.3.1.6 and 4.6.1.4.
const MAX_FIX_ERROR_M = METERS_PER_MILE / 2;
export const MAX_MILES_SINCE_FIX = 5;
// Without an odometer: the time that 5 miles take at 75 mph.
const MAX_FIX_AGE_MS = 4 * millisecondsInMinute;

export const EMPTY_LOCATION: EventLocation = {
  lat: null,
  lon: null,
  locationText: '',
  locationSource: 'none',
  milesSinceFix: 0,
  isReducedPrecision: false,
};

export interface PositionContext {
  lastFix: LocationFix | null;
  vehicleState: VehicleState;
  nowMs: number;
}

export function isAccurateFix({ accuracyM }: LocationFix): boolean {
  return (accuracyM ?? 0) <= MAX_FIX_ERROR_M;
}

function getValidPosition({ lastFix, vehicleState, nowMs }: PositionContext): Position | null {
  if (!lastFix || !isAccurateFix(lastFix)) return null;
  const isRecent =
    vehicleState.milesSinceFix === null
      ? Math.abs(nowMs - lastFix.timestampMs) <= MAX_FIX_AGE_MS
      : vehicleState.milesSinceFix <= MAX_MILES_SINCE_FIX;
  return isRecent ? lastFix : null;
}

/** The location of an event that takes place now. `typedText` applies only without a position. */
export function getEventLocation(
  context: PositionContext,
  isReducedPrecision: boolean,
  typedText = '',
): EventLocation {
  const { malfunctionCodes, milesSinceFix } = context.vehicleState;
  const location = {
    ...EMPTY_LOCATION,
    locationText: typedText,
    isReducedPrecision,
    milesSinceFix: Math.min(Math.max(Math.round(milesSinceFix ?? 0), 0), MAX_MILES_SINCE_FIX + 1),
  };
  if (malfunctionCodes.includes('L')) return { ...location, locationSource: 'malfunction' };
  const position = getValidPosition(context);
  if (!position) return { ...location, locationSource: typedText ? 'manual' : 'none' };

  // The text is derived after rounding, so that it reveals no more than the coordinates do.
  const decimalCount = isReducedPrecision ? 1 : 2;
  const lat = Number(position.lat.toFixed(decimalCount));
  const lon = Number(position.lon.toFixed(decimalCount));
  const locationText = describePosition({ lat, lon });
  return { ...location, lat, lon, locationText, locationSource: 'gps' };
}
