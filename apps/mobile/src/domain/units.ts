export type Units = 'imperial' | 'metric';

export interface Measurement {
  value: string;
  unit: string;
}

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
export const MPS_PER_MPH = METERS_PER_MILE / 3600;
const MPS_PER_KMH = 1000 / 3600;

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function formatSpeed(speedMps: number, units: Units): Measurement {
  return units === 'imperial'
    ? { value: String(Math.round(speedMps / MPS_PER_MPH)), unit: 'mph' }
    : { value: String(Math.round(speedMps / MPS_PER_KMH)), unit: 'km/h' };
}

export function formatDistance(distanceM: number, units: Units): Measurement {
  if (units === 'imperial') {
    const distanceMi = distanceM / METERS_PER_MILE;
    return distanceMi < 0.1
      ? { value: String(roundToStep(distanceM / METERS_PER_FOOT, 50)), unit: 'ft' }
      : { value: formatLongDistance(distanceMi), unit: 'mi' };
  }
  const roundedM = roundToStep(distanceM, 10);
  return roundedM < 1000
    ? { value: String(roundedM), unit: 'm' }
    : { value: formatLongDistance(distanceM / 1000), unit: 'km' };
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

function formatLongDistance(distance: number): string {
  return distance < 9.95 ? distance.toFixed(1) : Math.round(distance).toLocaleString('en-US');
}
