import { METERS_PER_MILE, type Measurement, type Units } from '../units';

export interface OdometerInput {
  /** Null until the driver types. Until then the field shows `recordedMi`. */
  typedText: string | null;
  /** The recorder's reading of the inspected vehicle. */
  recordedMi: number | null;
  /** Those of the dashboard, which can differ from the driver's preference. */
  units: Units;
}

export const ODOMETER_UNITS = {
  imperial: { symbol: 'mi', name: 'miles', countPerMile: 1 },
  metric: { symbol: 'km', name: 'kilometers', countPerMile: METERS_PER_MILE / 1000 },
} as const;

// Above a week of team driving, and below the error of a wrong unit or an extra digit.
const MAX_PLAUSIBLE_INCREASE_MI = 7000;

export function formatOdometer(odometerMi: number, units: Units): Measurement {
  const { symbol, countPerMile } = ODOMETER_UNITS[units];
  const value = (odometerMi * countPerMile).toLocaleString('en-US', { maximumFractionDigits: 1 });
  return { value, unit: symbol };
}

export function getOdometerText({ typedText, recordedMi, units }: OdometerInput): string {
  if (typedText !== null) return typedText;
  if (recordedMi === null) return '';
  return Math.floor(recordedMi * ODOMETER_UNITS[units].countPerMile).toLocaleString('en-US');
}

/** Keeps two decimals, so that a reading in kilometers converts back to the same tenth. */
export function convertToMiles(reading: number, units: Units): number {
  return Number((reading / ODOMETER_UNITS[units].countPerMile).toFixed(2));
}

/** A reading without its tenths can be up to a mile below `lastKnownMi`. */
export function isPlausibleOdometer(odometerMi: number, lastKnownMi: number): boolean {
  return odometerMi > lastKnownMi - 1 && odometerMi <= lastKnownMi + MAX_PLAUSIBLE_INCREASE_MI;
}
